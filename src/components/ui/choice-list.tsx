import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Size, Space } from '@/constants/tokens';

import { useColors } from '../appearance';
import type { Choice } from './chips';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props<Value> {
  label: string;
  choices: readonly (Choice<Value> & { hint?: string })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among many, as rows with a tick. */
export function ChoiceList<Value>({ label, choices, value, onChange }: Props<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={chosen}
            label={choice.label}
            onPress={() => onChange(choice.value)}
            style={[styles.row, chosen && { backgroundColor: colors.currentRow }]}
          >
            <View style={styles.words}>
              <Text color={chosen ? 'accent' : 'text'}>{choice.label}</Text>
              {choice.hint ? (
                <Text variant="small" color="muted">
                  {choice.hint}
                </Text>
              ) : null}
            </View>
            {chosen && <Icon name="checkmark" />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.sm,
    minHeight: Size.touch,
    padding: Space.sm,
    borderRadius: Radius.row,
  },
  words: { flex: 1 },
});
