import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Space } from '@/constants/tokens';

import { Chip, type Choice } from './chips';

interface Props<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among more than fit, as pills on one line that scrolls under the screen's gutters. */
export function ChipRow<Value>({ label, choices, value, onChange }: Props<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      // A mouse has no other way to scroll sideways.
      showsHorizontalScrollIndicator={process.env.EXPO_OS === 'web'}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {choices.map((choice) => (
          <Chip
            key={String(choice.value)}
            role="radio"
            label={choice.label}
            active={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -Space.md },
  row: { flexDirection: 'row', gap: Space.sm, paddingHorizontal: Space.md },
});
