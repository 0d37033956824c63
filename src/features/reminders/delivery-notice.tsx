import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/appearance';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { usePrayerSettings } from '@/features/prayer-times/store';
import { useLocale } from '@/locales';
import { notifier } from '@/platform/notifications';

import { CHANNELS } from './notices';
import { askSystem, recheck, useScheduleStatus } from './status';
import { useReminderSettings } from './store';

interface Props {
  text: string;
  action?: { label: string; onPress: () => void };
}

function Obstacle({ text, action }: Props): ReactElement {
  const colors = useColors();
  return (
    <Card fill="selected" style={[styles.card, { borderColor: colors.gold }]}>
      <View style={styles.words}>
        <Icon name={action ? 'notifications-off-outline' : 'phone-portrait-outline'} />
        <Text variant="label" role={action ? 'alert' : undefined} style={styles.text}>
          {text}
        </Text>
      </View>
      {action && <Button {...action} />}
    </Card>
  );
}

/** The first thing that keeps reminders from arriving, with the way to remove it. */
export function DeliveryNotice(): ReactNode {
  const t = useLocale();
  const words = t.reminders.obstacles;
  const { access, muted, plan, failed } = useScheduleStatus();
  const wantsAdhan = useReminderSettings(({ adhan }) => Object.values(adhan).includes(true));
  const hasPlace = usePrayerSettings(({ place }) => place !== null);
  const openSettings = { label: words.openSettings, onPress: () => askSystem(notifier.openSettings) };
  const mutedInUse = muted.find((channel) => plan.some(({ kind }) => CHANNELS[kind] === channel));

  if (access?.permission === 'unsupported') return <Obstacle text={words.browser} />;
  if (access?.permission === 'denied') return <Obstacle text={words.denied} action={openSettings} />;
  if (access?.permission === 'askable' && plan.length > 0) {
    return (
      <Obstacle
        text={words.denied}
        action={{ label: words.allow, onPress: () => askSystem(notifier.askPermission) }}
      />
    );
  }
  if (wantsAdhan && !hasPlace) {
    return (
      <Obstacle
        text={words.noPlace}
        action={{ label: t.prayer.setLocation, onPress: () => router.push('/location') }}
      />
    );
  }
  if (mutedInUse)
    return <Obstacle text={words.muted(t.reminders.channels[mutedInUse])} action={openSettings} />;
  if (failed) return <Obstacle text={words.failed} action={{ label: t.common.retry, onPress: recheck }} />;
  if (access?.exact === false && plan.length > 0) {
    return (
      <Obstacle
        text={words.inexact}
        action={{ label: words.allowExact, onPress: () => askSystem(notifier.askExactTiming) }}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  card: { gap: Space.md, borderWidth: 1 },
  words: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  text: { flex: 1 },
});
