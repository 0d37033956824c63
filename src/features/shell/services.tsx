import { useEffect, type ReactElement } from 'react';

import { resumePageDownload } from '@/features/mushaf/page-files';
import { restoreDrill } from '@/features/recitation/controls';
import { ReminderService } from '@/features/reminders/reminder-service';

/** Work that belongs to no screen: it takes up what a kill cut short, and keeps reminders scheduled. */
export function Services(): ReactElement {
  useEffect(() => {
    void restoreDrill();
    void resumePageDownload();
  }, []);
  return <ReminderService />;
}
