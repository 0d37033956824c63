import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View, type TextProps } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';

import { useColors } from '@/components/appearance';
import { directed } from '@/components/ui/direction';
import { Script } from '@/constants/tokens';
import { surahByNumber } from '@/lib/quran';

import type { PageCell } from './page-content';

/** Half of the space between two words, in ems. As padding it also keeps Android from clipping their strokes. */
const HALF_SPACE = 0.11;
/** The font leaves more room above its letters than below, so they are raised to the middle of a band. */
const LIFT = 0.16;
/** In ems. The font sets a pause sign so high that it would touch the line above, so it is drawn apart and lower. */
const Sign = { drop: 0.28, reach: 0.92, room: 0.2 } as const;
const RTL = directed('rtl');

/** Quranic script at an exact size: the page has already taken the user's font size into account. */
export function Ink({
  size,
  accent,
  style,
  ...rest
}: TextProps & { size: number; accent?: boolean }): ReactElement {
  const colors = useColors();
  const font = {
    fontSize: size,
    lineHeight: size * (Script.quran.leading + 0.4),
    paddingHorizontal: size * HALF_SPACE,
    transform: [{ translateY: -size * LIFT }],
    color: accent ? colors.accent : colors.text,
  };
  return <Text {...RTL.props} allowFontScaling={false} {...rest} style={[styles.ink, font, style]} />;
}

export function Words({ cells, size }: { cells: PageCell[]; size: number }): ReactNode {
  return cells.map(({ text, sign, word }, index) => {
    const ink = (
      <Ink key={index} size={size} accent={word === null}>
        {text}
      </Ink>
    );
    if (!sign) return ink;
    const place = { top: size * Sign.drop, left: -size * Sign.reach, width: 2 * size };
    return (
      <View key={index} style={{ paddingLeft: size * Sign.room }}>
        {ink}
        <Ink size={size} accent style={[styles.placed, place]}>
          {`\u00A0${sign}\u00A0`}
        </Ink>
      </View>
    );
  });
}

interface TitleProps {
  surah: number;
  width: number;
  height: number;
  size: number;
}

/** A surah's name in a cartouche between two eight-pointed stars. */
export function SurahTitle({ surah, width, height, size }: TitleProps): ReactElement {
  const { gold, selected, page } = useColors();
  const inset = height * 0.07;
  const middle = height / 2;
  const star = height * 0.17;
  const plate = { width: Math.min(width * 0.62, size * 9), height: height * 0.68 };
  const plateLeft = (width - plate.width) / 2;
  return (
    <View style={[styles.title, { width, height }]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <G stroke={gold} strokeWidth={Math.max(1, height / 44)}>
          <Rect x={1} y={inset} width={width - 2} height={height - 2 * inset} rx={inset} fill={selected} />
          <Line x1={star} x2={width - star} y1={middle} y2={middle} />
          <Rect {...plate} x={plateLeft} y={middle - plate.height / 2} rx={plate.height / 2} fill={page} />
          {[plateLeft / 2, width - plateLeft / 2].map((x) => (
            <G key={x} transform={`translate(${x} ${middle})`} fill={page}>
              <Rect x={-star} y={-star} width={2 * star} height={2 * star} transform="rotate(45)" />
              <Rect x={-star} y={-star} width={2 * star} height={2 * star} />
              <Circle r={star * 0.42} fill={gold} />
            </G>
          ))}
        </G>
      </Svg>
      <Ink size={size * 0.85} accent style={[styles.placed, { top: (height - size * 2.25) / 2 }]}>
        {`سورة ${surahByNumber(surah).name.ar}`}
      </Ink>
    </View>
  );
}

const styles = StyleSheet.create({
  ink: { fontFamily: Script.quran.fontFamily, flexShrink: 0, writingDirection: 'rtl', textAlign: 'center' },
  title: { alignItems: 'center' },
  placed: { position: 'absolute' },
});
