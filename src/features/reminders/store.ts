import * as z from 'zod/mini';

import { PRAYERS, recordOf } from '@/features/prayer-times/names';
import { createSavedStore } from '@/platform/saved';

export const MESSAGE_HOURS = [0, 1, 2, 4, 6] as const;
export const MESSAGE_TYPES = ['remembrance', 'supplication', 'hadith', 'verse'] as const;
export type MessageType = (typeof MESSAGE_TYPES)[number];

/** The reminders that repeat by the device's clock. Each has the entries `NAMEOn` and `NAMETime`. */
export const ROUTINES = ['morning', 'evening', 'friday'] as const;
export type Routine = (typeof ROUTINES)[number];

const off = z._default(z.boolean(), false);
const clockTime = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

export const useReminderSettings = createSavedStore({
  name: 'reminders',
  version: 1,
  fields: {
    adhan: z._default(
      z.record(z.enum(PRAYERS), z.boolean()),
      recordOf(PRAYERS, () => false),
    ),
    morningOn: off,
    morningTime: z._default(clockTime, '06:30'),
    eveningOn: off,
    eveningTime: z._default(clockTime, '17:00'),
    fridayOn: off,
    fridayTime: z._default(clockTime, '09:00'),
    messageEveryHours: z._default(z.literal(MESSAGE_HOURS), 0),
    activeFrom: z._default(clockTime, '08:00'),
    activeTo: z._default(clockTime, '21:00'),
    types: z._default(z.array(z.enum(MESSAGE_TYPES)).check(z.minLength(1)), [...MESSAGE_TYPES]),
  },
});

export type ReminderSettings = ReturnType<typeof useReminderSettings.getState>;

/** "09:30" is minute 570 of the day. */
export function minuteOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function timeOf(minute: number): string {
  return [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
}
