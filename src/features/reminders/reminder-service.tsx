import { router } from 'expo-router';
import { useEffect } from 'react';

import { useClock } from '@/components/use-clock';
import { refreshAutomaticPlace } from '@/features/prayer-times/locating';
import { usePrayerSettings } from '@/features/prayer-times/store';
import { useShowTranslation } from '@/features/settings/store';
import { HOUR } from '@/lib/zoned-time';
import { useLocale } from '@/locales';
import { deviceTimeZone } from '@/platform/device-clock';
import { onForeground } from '@/platform/foreground';
import { notifier } from '@/platform/notifications';

import { syncReminders } from './reconcile';
import { recheck, useScheduleStatus } from './status';
import { useReminderSettings } from './store';

/** Keeps the automatic place and the system's notifications up to date, and opens those that are tapped. */
export function ReminderService(): null {
  const settings = useReminderSettings();
  const prayer = usePrayerSettings();
  const { language } = useLocale();
  const translated = useShowTranslation();
  const rechecks = useScheduleStatus((status) => status.rechecks);
  const zone = useClock('minute', deviceTimeZone);
  // An app that stays in view for days, as on a wall, never returns from the background.
  const hour = useClock('minute', (now) => Math.floor(now / HOUR));

  useEffect(
    () => void syncReminders({ translated }),
    [settings, prayer, language, translated, rechecks, zone, hour],
  );
  useEffect(() => void refreshAutomaticPlace(), [zone]);
  useEffect(
    () =>
      onForeground(() => {
        recheck();
        void refreshAutomaticPlace();
      }),
    [],
  );
  useEffect(() => notifier.onTap((href) => router.push(href)), []);
  return null;
}
