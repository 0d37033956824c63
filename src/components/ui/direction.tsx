import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import type { Direction } from '@/locales';

/** A browser takes direction from an attribute, and a phone from a style. */
export function directed(direction: Direction): { props: object; style: { direction?: Direction } } {
  return Platform.OS === 'web'
    ? { props: { dir: direction }, style: {} }
    : { props: {}, style: { direction } };
}

/** Lays out its children in one direction, whatever the language around it. */
export function DirectedView({
  direction,
  style,
  ...rest
}: ViewProps & { direction: Direction }): ReactElement {
  const { props, style: directionStyle } = directed(direction);
  return <View {...props} {...rest} style={[directionStyle, style]} />;
}
