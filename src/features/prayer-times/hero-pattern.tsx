import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/components/appearance';
import { sequence } from '@/lib/numbers';
import { useLocale } from '@/locales';

const TILE = 76;
const MIDDLE = TILE / 2;
/** The inner radius of the star that two overlaid squares make, as a part of the outer. */
const WAIST = Math.SQRT1_2 / Math.cos(Math.PI / 8);

function star(x: number, y: number, radius: number): string {
  const points = sequence(0, 15).map((corner) => {
    const reach = corner % 2 ? radius * WAIST : radius;
    const angle = (corner * Math.PI) / 8;
    return `${(x + reach * Math.cos(angle)).toFixed(2)} ${(y + reach * Math.sin(angle)).toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}

/** Eight-pointed stars that touch at their tips, which leaves a cross between every four. */
const STARS = [MIDDLE, MIDDLE * 0.62, MIDDLE * 0.24].map((radius) => star(MIDDLE, MIDDLE, radius)).join('');

/** Fills its parent, and fades towards the side where text begins. */
export function HeroPattern(): ReactElement {
  const { gold, ink } = useColors();
  const rtl = useLocale().direction === 'rtl';
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={`stars${id}`} width={TILE} height={TILE} patternUnits="userSpaceOnUse">
            <Path d={STARS} fill={gold} fillOpacity={0.1} fillRule="evenodd" stroke={gold} strokeWidth={1} />
          </Pattern>
          <LinearGradient id={`fade${id}`} x1={rtl ? 1 : 0} y1={0.7} x2={rtl ? 0 : 1} y2={0.3}>
            <Stop offset={0.3} stopColor={ink} stopOpacity={0.92} />
            <Stop offset={1} stopColor={ink} stopOpacity={0.4} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#stars${id})`} />
        <Rect width="100%" height="100%" fill={`url(#fade${id})`} />
      </Svg>
    </View>
  );
}
