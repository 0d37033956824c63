import type { ReactElement } from 'react';

import { PrayerTimesScreen } from '@/features/prayer-times/prayer-times-screen';
import { AdhanSettings } from '@/features/reminders/adhan-settings';

export default function Route(): ReactElement {
  return <PrayerTimesScreen adhan={<AdhanSettings />} />;
}
