import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Radius, Size, Space, Type } from '@/constants/tokens';
import { useLocale } from '@/locales';

import { useColors } from '../appearance';
import { IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface InputProps extends TextInputProps {
  label: string;
}

function Input({ label, style, ...rest }: InputProps): ReactElement {
  const colors = useColors();
  // Unlike text, an input on a phone aligns to the physical side that it is given.
  const textAlign = useLocale().direction === 'rtl' ? 'right' : 'left';
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      selectionColor={colors.gold}
      {...rest}
      style={[styles.input, { color: colors.text, textAlign }, style]}
    />
  );
}

/** A labelled input with its error, or else its hint, beneath. */
export function Field({
  error,
  hint,
  style,
  ...input
}: InputProps & { error?: string | null; hint?: string }): ReactElement {
  const colors = useColors();
  const note = error ?? hint;
  const look = { backgroundColor: colors.card, borderColor: error ? colors.danger : colors.divider };
  return (
    <View style={styles.field}>
      <Text variant="label" color="muted">
        {input.label}
      </Text>
      <Input {...input} style={[styles.boxed, look, style]} />
      {note ? (
        <Text variant="small" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** The search pill. Its label is also its placeholder. */
export function SearchField(
  props: InputProps & { value: string; onChangeText: (text: string) => void },
): ReactElement {
  const colors = useColors();
  const t = useLocale();
  return (
    <View style={[styles.pill, { backgroundColor: colors.card, borderColor: colors.outline }]}>
      <Icon name="search" size={18} color="muted" />
      <Input
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        style={styles.inPill}
      />
      {props.value !== '' && (
        <IconButton
          kind="plain"
          color="muted"
          icon="close-circle"
          label={t.common.clear}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: Size.touch, fontSize: Type.body.fontSize },
  field: { gap: Space.xs },
  boxed: {
    paddingHorizontal: Space.md,
    paddingVertical: Space.sm,
    borderRadius: Radius.badge,
    borderWidth: 1,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.sm,
    paddingStart: Space.md,
    borderRadius: Radius.pill,
    borderWidth: 1,
  },
  // The caret shows the focus; a browser's square outline would cut across the pill.
  inPill: { flex: 1, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
