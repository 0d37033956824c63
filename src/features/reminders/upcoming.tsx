import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Group } from '@/components/section';
import { Text } from '@/components/ui/text';
import { useMinute } from '@/components/use-clock';
import { Space } from '@/constants/tokens';
import { dayLabel } from '@/features/prayer-times/labels';
import { useClockFormat } from '@/features/prayer-times/use-clock-format';
import { wallClock } from '@/lib/zoned-time';
import { useLocale } from '@/locales';
import { deviceTimeZone } from '@/platform/device-clock';

import { titleOf } from './notices';
import { idOf } from './plan';
import { useScheduleStatus } from './status';

const SHOWN = 5;

/** The next few notifications, and the next of each routine, by the device's clock. A browser shows the plan. */
export function Upcoming(): ReactElement {
  const t = useLocale();
  const words = t.reminders.upcoming;
  const clock = useClockFormat();
  const now = useMinute();
  const { access, plan, scheduled } = useScheduleStatus();
  const preview = access?.permission === 'unsupported';
  const items = (preview ? plan : scheduled)
    .filter(({ at }) => at > now)
    .filter(({ kind }, index) => index < SHOWN || kind === 'routine');

  return (
    <Group label={preview ? words.preview : words.title}>
      {items.length === 0 && (
        <Text variant="small" color="muted">
          {words.none}
        </Text>
      )}
      {items.map((item) => {
        const { day, minute } = wallClock(deviceTimeZone(), item.at);
        return (
          <View key={idOf(item)} accessible testID="upcoming-reminder" style={styles.row}>
            <View style={styles.words}>
              <Text>{titleOf(t, item)}</Text>
              <Text variant="small" color="muted">
                {dayLabel(t, day)}
              </Text>
            </View>
            <Text color="accent">{clock.time(minute)}</Text>
          </View>
        );
      })}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  words: { flex: 1 },
});
