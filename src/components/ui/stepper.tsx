import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Size, Space } from '@/constants/tokens';
import { clamp } from '@/lib/numbers';
import { useLocale } from '@/locales';

import { IconButton } from './button';
import { Text } from './text';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

/** A labelled number with minus and plus buttons. */
export function Stepper({ label, value, min, max, step = 1, format, onChange }: Props): ReactElement {
  const t = useLocale();
  const move = (by: number): void => onChange(clamp(value + by, min, max));
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <IconButton
        kind="secondary"
        icon="remove"
        label={t.common.decrease(label)}
        disabled={value <= min}
        onPress={() => move(-step)}
      />
      <Text variant="strong" centered aria-live="polite" style={styles.value}>
        {(format ?? t.n)(value)}
      </Text>
      <IconButton
        kind="secondary"
        icon="add"
        label={t.common.increase(label)}
        disabled={value >= max}
        onPress={() => move(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.xs },
  label: { flex: 1 },
  value: { minWidth: Size.touch },
});
