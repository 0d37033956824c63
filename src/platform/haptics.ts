import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Marks a completed count. The screen shows it too, so a device that cannot vibrate is no error. */
export function vibrate(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
