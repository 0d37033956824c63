import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/appearance';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Radius, Space } from '@/constants/tokens';

import type { Description } from './describe';

const BADGE = 32;

/** A number or an icon in a circle. */
export function Badge({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.selected }]}>
      {typeof children === 'string' ? (
        <Text variant="caption" color="accent">
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

interface Props extends Description {
  badge: ReactNode;
  /** Opposite the title. */
  aside?: ReactNode;
  /** Under the detail. */
  below?: ReactNode;
  /** A second control, at the far end. */
  action?: ReactNode;
  /** Where the reader is, or what Enter opens. */
  current?: boolean | null;
  onPress: () => void;
  testID?: string;
}

export function IndexRow({
  title,
  detail,
  badge,
  aside,
  below,
  action,
  current,
  ...press
}: Props): ReactElement {
  const colors = useColors();
  const look = current
    ? { backgroundColor: colors.currentRow, borderColor: colors.gold }
    : { backgroundColor: colors.card, borderColor: colors.card };
  return (
    <View style={[styles.row, look]}>
      <Touchable label={detail ? `${title}, ${detail}` : title} {...press} style={styles.body}>
        {badge}
        <View style={styles.fill}>
          <View style={styles.heading}>
            <Text numberOfLines={2} style={styles.fill}>
              {title}
            </Text>
            {aside}
          </View>
          {detail ? (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          ) : null}
          {below}
        </View>
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: Radius.card, borderWidth: 1 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.sm + Space.xs,
    minHeight: 62,
    paddingVertical: Space.sm,
    paddingHorizontal: Space.sm + Space.xs,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: BADGE,
    minHeight: BADGE,
    borderRadius: Radius.pill,
  },
});
