import type { ReactElement } from 'react';

import { Group } from '@/components/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { PRAYERS } from '@/features/prayer-times/names';
import { useLocale } from '@/locales';

import { DeliveryNotice } from './delivery-notice';
import { setReminder } from './status';
import { useReminderSettings } from './store';

export function AdhanSwitches(): ReactElement {
  const t = useLocale();
  const adhan = useReminderSettings((settings) => settings.adhan);
  return (
    <Group label={t.reminders.channels.adhan}>
      {PRAYERS.map((prayer) => (
        <SwitchRow
          key={prayer}
          label={t.prayer.names[prayer]}
          value={adhan[prayer]}
          onChange={(on) => setReminder({ adhan: { ...adhan, [prayer]: on } }, on)}
        />
      ))}
      <Text variant="small" color="muted">
        {t.reminders.adhanHint}
      </Text>
    </Group>
  );
}

/** For the prayer times screen. */
export function AdhanSettings(): ReactElement {
  return (
    <>
      <DeliveryNotice />
      <AdhanSwitches />
    </>
  );
}
