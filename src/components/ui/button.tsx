import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { Radius, Size, Space } from '@/constants/tokens';

import { useColors } from '../appearance';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const KINDS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'selected', ink: 'accent' },
  danger: { fill: 'selected', ink: 'danger' },
  quiet: { fill: 'card', ink: 'accent' },
  plain: { fill: null, ink: 'accent' },
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  kind?: keyof typeof KINDS;
  icon?: IconName;
}

export function Button({ label, kind = 'primary', icon, style, ...rest }: Props): ReactElement {
  const colors = useColors();
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable
      label={label}
      {...rest}
      style={[styles.pill, fill && { backgroundColor: colors[fill] }, style]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="strong" color={ink} centered style={styles.text}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A round 44-point button. */
export function IconButton({
  icon,
  kind = 'quiet',
  color,
  style,
  ...rest
}: Props & { icon: IconName; color?: ColorName }): ReactElement {
  const colors = useColors();
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable {...rest} style={[styles.round, fill && { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} color={color ?? ink} />
    </Touchable>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center', borderRadius: Radius.pill } as const;

const styles = StyleSheet.create({
  pill: {
    ...centered,
    flexDirection: 'row',
    gap: Space.sm,
    minHeight: Size.touch,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.sm,
  },
  text: { flexShrink: 1 },
  round: { ...centered, width: Size.touch, height: Size.touch },
});
