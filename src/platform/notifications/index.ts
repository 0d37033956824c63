import { openSettings } from 'expo-linking';
import * as System from 'expo-notifications';
import { Platform } from 'react-native';

import type { Channel, Notice, Notifier } from './types';

const { DATE, DAILY, WEEKLY } = System.SchedulableTriggerInputTypes;

const IMPORTANCE: Record<Channel, System.AndroidImportance> = {
  adhan: System.AndroidImportance.HIGH,
  reminders: System.AndroidImportance.DEFAULT,
  messages: System.AndroidImportance.DEFAULT,
};

function triggerOf({ channel, timing }: Notice): System.SchedulableNotificationTriggerInput {
  // Battery savers on some Android phones hold back even exact alarms, but not an alarm clock's.
  const common = { channelId: channel, delivery: channel === 'adhan' ? 'alarmClock' : 'bestEffort' } as const;
  if ('at' in timing) return { ...common, type: DATE, date: timing.at };
  const time = { ...common, hour: Math.floor(timing.minute / 60), minute: timing.minute % 60 };
  // The library counts weekdays from 1.
  return timing.weekday === undefined
    ? { ...time, type: DAILY }
    : { ...time, type: WEEKLY, weekday: timing.weekday + 1 };
}

export const notifier: Notifier = {
  capacity: () => (Platform.OS === 'ios' ? 64 : 500),

  async access() {
    const [{ status, canAskAgain }, exact] = await Promise.all([
      System.getPermissionsAsync(),
      System.getExactAlarmPermissionsAsync(),
    ]);
    // Android's `granted` can stay true with notifications switched off; `status` does not.
    const permission = status === 'granted' ? 'granted' : canAskAgain ? 'askable' : 'denied';
    return { permission, exact: exact.granted };
  },

  async askPermission() {
    await System.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async askExactTiming() {
    await System.requestExactAlarmPermissionsAsync();
  },

  openSettings,

  async declareChannels(names) {
    const muted: Channel[] = [];
    if (Platform.OS !== 'android') return muted;
    for (const id of Object.keys(IMPORTANCE) as Channel[]) {
      const kept = await System.setNotificationChannelAsync(id, {
        name: names[id],
        importance: IMPORTANCE[id],
      });
      if (kept?.importance === System.AndroidImportance.NONE) muted.push(id);
    }
    return muted;
  },

  async pendingIds() {
    return (await System.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  },

  async schedule(notice) {
    const { id, title, body, href } = notice;
    await System.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { href } },
      trigger: triggerOf(notice),
    });
  },

  cancel: System.cancelScheduledNotificationAsync,

  onTap(open) {
    const take = (response: System.NotificationResponse | null): void => {
      const href = response?.notification.request.content.data?.href;
      if (typeof href !== 'string') return;
      System.clearLastNotificationResponse();
      open(href);
    };
    const subscription = System.addNotificationResponseReceivedListener(take);
    take(System.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
