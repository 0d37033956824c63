import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { Motion } from '@/constants/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. Required, so that no control lacks it. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A plain control: it fades while pressed. */
export function Touchable({ label, style, disabled, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: Motion.pressedOpacity },
  disabled: { opacity: 0.4 },
});
