import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useLocale } from '@/locales';

import { useColors } from '../appearance';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the label. "Back" and "forward" icons mirror in Arabic. */
export function Icon({ name, size = 20, color = 'accent' }: Props): ReactElement {
  const colors = useColors();
  const mirrored = useLocale().direction === 'rtl' && /-(back|forward|undo)/.test(name);
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={mirrored && styles.mirrored} />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
