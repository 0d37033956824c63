import { useState, type ReactElement } from 'react';
import { Animated, Platform, Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { CardShadow, type ColorName } from '@/constants/colors';
import { Motion, Radius, Space } from '@/constants/tokens';

import { useColors, useReducedMotion } from '../appearance';
import type { TouchableProps } from './touchable';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface Fill {
  fill?: ColorName;
}

export function Card({ fill = 'card', style, ...rest }: ViewProps & Fill): ReactElement {
  const colors = useColors();
  return <View {...rest} style={[styles.card, { backgroundColor: colors[fill] }, style]} />;
}

/** A card that is one button: it shrinks a little while pressed. */
export function TappableCard({ label, fill = 'card', style, ...rest }: TouchableProps & Fill): ReactElement {
  const colors = useColors();
  const still = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const scaleTo = (toValue: number, duration: number): void => {
    if (!still) Animated.timing(scale, { toValue, duration, useNativeDriver: Platform.OS !== 'web' }).start();
  };
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      {...rest}
      onPressIn={() => scaleTo(Motion.pressedScale, Motion.pressInMs)}
      onPressOut={() => scaleTo(1, Motion.pressOutMs)}
      style={[styles.card, styles.tappable, { backgroundColor: colors[fill], transform: [{ scale }] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: Space.md, borderRadius: Radius.card, boxShadow: CardShadow },
  tappable: { borderRadius: Radius.tappable },
});
