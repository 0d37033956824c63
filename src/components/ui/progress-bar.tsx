import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius } from '@/constants/tokens';
import { clamp } from '@/lib/numbers';

import { useColors } from '../appearance';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const colors = useColors();
  const percent = Math.floor(clamp(fraction, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors.gold }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 6, borderRadius: Radius.pill, overflow: 'hidden' },
});
