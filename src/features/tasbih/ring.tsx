import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/components/appearance';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { useLocale } from '@/locales';

import { useCounterField } from './store';

const SIZE = 220;
const STROKE = 6;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

interface Props {
  counterKey: string;
}

function Arc({ counterKey, target }: Props & { target: number }): ReactElement {
  const count = useCounterField(counterKey, 'count');
  return (
    <Circle
      {...CIRCLE}
      stroke={useColors().gold}
      strokeLinecap={count > 0 ? 'round' : 'butt'}
      strokeDasharray={CIRCUMFERENCE}
      strokeDashoffset={CIRCUMFERENCE * (1 - count / target)}
    />
  );
}

function Count({ counterKey }: Props): ReactElement {
  return (
    <Text testID="tasbih-count" variant="title" centered maxFontSizeMultiplier={1} style={styles.count}>
      {useLocale().n(useCounterField(counterKey, 'count'))}
    </Text>
  );
}

/** The count within its ring, and the rounds below. A tap draws only `Arc` and `Count` again. */
export function Ring({ counterKey }: Props): ReactElement {
  const t = useLocale();
  const colors = useColors();
  const target = useCounterField(counterKey, 'target');
  const rounds = useCounterField(counterKey, 'rounds');
  return (
    <View style={styles.whole}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE} style={styles.drawing}>
          <Circle {...CIRCLE} stroke={colors.ringTrack} />
          <Arc counterKey={counterKey} target={target} />
        </Svg>
        <Count counterKey={counterKey} />
        <Text color="muted" centered maxFontSizeMultiplier={1.5}>
          {t.tasbih.outOf(target)}
        </Text>
      </View>
      <Text testID="tasbih-rounds" variant="label" color="muted" centered>
        {t.tasbih.rounds(rounds)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { alignItems: 'center', gap: Space.md },
  ring: { justifyContent: 'center', width: SIZE, height: SIZE },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  count: { fontSize: 72, lineHeight: 84, fontVariant: ['tabular-nums'] },
});
