import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Size, Space } from '@/constants/tokens';

import { useColors } from '../appearance';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  active?: boolean;
  /** A radio is one of a set, a checkbox stands alone, and a button only acts. */
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({ label, active = false, role = 'button', style, ...rest }: ChipProps): ReactElement {
  const colors = useColors();
  const look = {
    backgroundColor: active ? colors.selected : colors.card,
    borderColor: active ? colors.gold : colors.outline,
  };
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : active}
      {...rest}
      style={[styles.chip, look, style]}
    >
      <Text variant={active ? 'label' : 'small'} color={active ? 'accent' : 'text'} centered>
        {label}
      </Text>
    </Touchable>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface SegmentsProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few, as pills that wrap. */
export function Segments<Value>({ label, choices, value, onChange }: SegmentsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          label={choice.label}
          active={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.sm },
  chip: {
    justifyContent: 'center',
    minHeight: Size.touch,
    minWidth: Size.touch,
    maxWidth: '100%',
    paddingHorizontal: Space.md - Space.xxs,
    borderRadius: Radius.pill,
    borderWidth: 1,
  },
});
