import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { Radius, Space } from '@/constants/tokens';

import { useColors } from './appearance';
import { TappableCard } from './ui/card';
import { Icon, type IconName } from './ui/icon';
import { Text } from './ui/text';

interface Props {
  title: string;
  detail?: string;
  /** The badge holds an icon, or else a short text such as a number. */
  icon?: IconName;
  badge?: string;
  /** Replaces the chevron. */
  end?: ReactNode;
  fill?: ColorName;
  onPress: () => void;
  testID?: string;
}

export function NavRow({ title, detail, icon, badge, end, fill = 'card', ...rest }: Props): ReactElement {
  const colors = useColors();
  return (
    <TappableCard label={detail ? `${title}, ${detail}` : title} fill={fill} {...rest} style={styles.row}>
      {icon || badge ? (
        <View style={[styles.badge, { backgroundColor: fill === 'card' ? colors.selected : colors.card }]}>
          {icon ? (
            <Icon name={icon} size={18} />
          ) : (
            <Text variant="label" color="accent">
              {badge}
            </Text>
          )}
        </View>
      ) : null}
      <View style={styles.words}>
        <Text>{title}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {end ?? <Icon name="chevron-forward" size={18} color="muted" />}
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 40,
    height: 40,
    paddingHorizontal: Space.xs,
    borderRadius: Radius.badge,
  },
  words: { flex: 1 },
});
