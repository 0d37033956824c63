import { PRAYERS, type Prayer } from '@/features/prayer-times/names';
import type { PrayerSettings } from '@/features/prayer-times/store';
import { prayersAhead } from '@/features/prayer-times/timetable';
import { sequence } from '@/lib/numbers';
import { DAY, FRIDAY, instantAt, MINUTE, wallClock, weekdayOf } from '@/lib/zoned-time';

import { minuteOf, ROUTINES, type ReminderSettings, type Routine } from './store';

const DAYS_AHEAD = 7;
const RENEWALS = 2;
const MINUTES_A_DAY = DAY / MINUTE;

/** `at` is when it is due; for a routine, when it is next due. */
export type Planned = { at: number } & (
  | { kind: 'routine'; routine: Routine; minute: number; weekday?: number }
  | { kind: 'adhan'; prayer: Prayer }
  | { kind: 'message' }
  /** Asks the user to open the app, since the rest would otherwise just stop. */
  | { kind: 'renewal'; of: 'messages' | 'all' }
);

export interface Circumstances {
  settings: ReminderSettings;
  prayer: PrayerSettings;
  now: number;
  deviceZone: string;
  /** How many notifications the system keeps. */
  capacity: number;
}

function planRoutines({ settings, now, deviceZone }: Circumstances): Planned[] {
  const today = wallClock(deviceZone, now).day;
  return ROUTINES.filter((routine) => settings[`${routine}On`]).map((routine) => {
    const minute = minuteOf(settings[`${routine}Time`]);
    const weekday = routine === 'friday' ? FRIDAY : undefined;
    const times = sequence(today, today + 7)
      .filter((day) => weekday === undefined || weekdayOf(day) === weekday)
      .map((day) => instantAt(deviceZone, day, minute));
    return { kind: 'routine', routine, minute, weekday, at: Math.min(...times.filter((at) => at > now)) };
  });
}

function planAdhans({ settings, prayer: { place, ...calculation }, now }: Circumstances): Planned[] {
  if (!place) return [];
  return prayersAhead(place, calculation, now, DAYS_AHEAD)
    .filter(({ prayer }) => settings.adhan[prayer])
    .map(({ prayer, at }) => ({ kind: 'adhan', prayer, at }));
}

/** Both ends of the window count. It may cross midnight, and equal ends mean the whole day. */
function planMessages({ settings, now, deviceZone }: Circumstances): Planned[] {
  const step = settings.messageEveryHours * 60;
  if (step === 0) return [];
  const from = minuteOf(settings.activeFrom);
  const length = (minuteOf(settings.activeTo) - from + MINUTES_A_DAY) % MINUTES_A_DAY || MINUTES_A_DAY - 1;
  const today = wallClock(deviceZone, now).day;
  const times = sequence(today - 1, today + DAYS_AHEAD + 1).flatMap((day) =>
    sequence(0, Math.floor(length / step)).map((slot) => instantAt(deviceZone, day, from + slot * step)),
  );
  // When clocks go forward, the skipped hour lands on the next.
  return [...new Set(times)]
    .filter((at) => at > now && at <= now + DAYS_AHEAD * DAY)
    .map((at) => ({ kind: 'message', at }));
}

/** Everything that should be pending, soonest first. Routines and adhans come before messages in the capacity. */
export function planReminders(circumstances: Circumstances): Planned[] {
  const routines = planRoutines(circumstances);
  const adhans = planAdhans(circumstances);
  const wanted = planMessages(circumstances);
  const messages = wanted.slice(
    0,
    Math.max(0, circumstances.capacity - routines.length - adhans.length - RENEWALS),
  );

  const once = [...adhans, ...messages];
  const end = Math.max(...once.map(({ at }) => at));
  const firstLeftOut = wanted[messages.length];
  if (firstLeftOut && firstLeftOut.at < end)
    once.push({ kind: 'renewal', of: 'messages', at: firstLeftOut.at });
  if (once.length > 0) once.push({ kind: 'renewal', of: 'all', at: end + MINUTE });
  return [...routines, ...once].sort((a, b) => a.at - b.at);
}

/** The same for as long as the plan keeps the item. One that is sent once carries its time. */
export function idOf(item: Planned): string {
  if (item.kind === 'routine') return item.routine;
  const name = item.kind === 'adhan' ? item.prayer : item.kind === 'renewal' ? `renew-${item.of}` : item.kind;
  return `${name}@${item.at}`;
}

/** When the adhan with this id is due; null for any other id. */
export function adhanTimeOf(id: string): number | null {
  const [name, at] = id.split('@');
  return PRAYERS.some((prayer) => prayer === name) ? Number(at) : null;
}
