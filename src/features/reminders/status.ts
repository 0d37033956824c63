import { create } from 'zustand';

import { notifier } from '@/platform/notifications';
import type { Access, Channel } from '@/platform/notifications/types';

import type { Planned } from './plan';
import { useReminderSettings, type ReminderSettings } from './store';

interface ScheduleStatus {
  /** Null until the system has been asked. */
  access: Access | null;
  muted: Channel[];
  plan: Planned[];
  /** The part of the plan that the system holds. */
  scheduled: Planned[];
  failed: boolean;
  /** The service reconciles whenever this grows. */
  rechecks: number;
}

export const useScheduleStatus = create<ScheduleStatus>(() => ({
  access: null,
  muted: [],
  plan: [],
  scheduled: [],
  failed: false,
  rechecks: 0,
}));

export function recheck(): void {
  useScheduleStatus.setState(({ rechecks }) => ({ rechecks: rechecks + 1 }));
}

/** Runs a step in the system's own screens, and then looks at what came of it. */
export function askSystem(step: () => Promise<void>): void {
  step().then(recheck, () => useScheduleStatus.setState({ failed: true }));
}

/** Saves a switch. Switching one on is the moment to ask for permission. */
export function setReminder(change: Partial<ReminderSettings>, on: boolean): void {
  useReminderSettings.update(change);
  if (!on) return;
  askSystem(async () => {
    if ((await notifier.access()).permission === 'askable') await notifier.askPermission();
  });
}
