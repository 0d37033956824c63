import { clockFormat } from '@/features/prayer-times/labels';
import { usePrayerSettings } from '@/features/prayer-times/store';
import { MINUTE } from '@/lib/zoned-time';
import { currentLocale } from '@/locales';
import { deviceTimeZone, uses24HourClock } from '@/platform/device-clock';
import { notifier } from '@/platform/notifications';
import type { Notice } from '@/platform/notifications/types';
import { useSavedStatus } from '@/platform/saved';

import { noticeOf, wordsOf } from './notices';
import { adhanTimeOf, idOf, planReminders } from './plan';
import { useScheduleStatus } from './status';
import { useReminderSettings } from './store';

/** Without exact alarms Android delivers late. An adhan this recent may still be on its way. */
const LATE_DELIVERY = 30 * MINUTE;

/**
 * What this run of the app has handed to the system, by id. A force-stop or a change of the exact-alarm
 * permission drops Android's alarms and leaves the library's list, so that list alone proves nothing.
 */
const handedOver = new Map<string, string>();

function isOnItsWay(id: string, now: number): boolean {
  const at = adhanTimeOf(id);
  return at !== null && at <= now && at > now - LATE_DELIVERY;
}

/** Returns false if the system refused. One refusal must not cost the notifications after it. */
async function handOver(notice: Notice, pending: Set<string>, conditions: unknown): Promise<boolean> {
  const terms = JSON.stringify([notice, conditions]);
  if (pending.has(notice.id) && handedOver.get(notice.id) === terms) return true;
  try {
    await notifier.schedule(notice);
    handedOver.set(notice.id, terms);
    return true;
  } catch {
    // iOS refuses a time that passed while earlier ones were being scheduled.
    return 'at' in notice.timing && notice.timing.at <= Date.now();
  }
}

async function reconcile(translated: boolean): Promise<void> {
  // Settings that could not be read look like defaults, which would cancel every adhan.
  if (useSavedStatus.getState().trouble?.kind === 'unreadable') return;
  const access = await notifier.access();
  const t = currentLocale();
  const settings = useReminderSettings.getState();
  const prayer = usePrayerSettings.getState();
  const deviceZone = deviceTimeZone();
  const now = Date.now();
  const plan = planReminders({ settings, prayer, now, deviceZone, capacity: notifier.capacity() });
  useScheduleStatus.setState({ access, plan });

  // Cancelling comes first, to make room.
  const wanted = new Set(plan.map(idOf));
  const pending = new Set(await notifier.pendingIds());
  for (const id of pending) if (!wanted.has(id) && !isOnItsWay(id, now)) await notifier.cancel(id);
  if (plan.length === 0 || access.permission !== 'granted') {
    return useScheduleStatus.setState({ scheduled: [], muted: [], failed: false });
  }

  const muted = await notifier.declareChannels(t.reminders.channels);
  const clock = clockFormat(t, uses24HourClock());
  const conditions = [deviceZone, access.exact];
  const outcomes: boolean[] = [];
  for (const item of plan.filter(({ kind }) => kind !== 'message')) {
    outcomes.push(await handOver(noticeOf(item, wordsOf(t, clock, prayer.place, item)), pending, conditions));
  }

  // Messages wait for the database, so they come last, and trouble there cannot cost an adhan.
  const slots = plan.filter(({ kind }) => kind === 'message');
  if (slots.length > 0) {
    const { drawMessage, loadMessages } = await import('./messages');
    const lists = await loadMessages(t, settings.types, translated);
    for (const item of slots) {
      const message = drawMessage(lists, item.at);
      if (message) outcomes.push(await handOver(noticeOf(item, message), pending, conditions));
      else await notifier.cancel(idOf(item));
    }
  }

  const held = new Set(await notifier.pendingIds());
  const scheduled = plan.filter((item) => held.has(idOf(item)));
  useScheduleStatus.setState({ scheduled, muted, failed: outcomes.includes(false) });
}

let queue = Promise.resolve();
let lastCall = 0;

/** Makes the system's list match the plan. Runs never overlap, and of calls that wait only the last runs. */
export function syncReminders({ translated }: { translated: boolean }): Promise<void> {
  const call = ++lastCall;
  queue = queue
    .then(() => (call === lastCall ? reconcile(translated) : undefined))
    .catch(() => useScheduleStatus.setState({ failed: true }));
  return queue;
}
