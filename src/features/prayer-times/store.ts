import * as z from 'zod/mini';

import { createSavedStore } from '@/platform/saved';

import { ASR_METHODS, METHODS, PRAYERS, recordOf, SHORT_NIGHT_RULES } from './names';

export const LIMITS = { latitude: 90, longitude: 180, offset: 30, placeName: 40 } as const;

const within = (limit: number): z.core.$ZodCheck<number>[] => [z.gte(-limit), z.lte(limit)];

const place = z.object({
  latitude: z.number().check(...within(LIMITS.latitude)),
  longitude: z.number().check(...within(LIMITS.longitude)),
  timeZone: z.string(),
  /** ISO 3166 code, which chooses the default method. */
  country: z.string(),
  /** Null where no listed city is near and the user gave no name. */
  name: z.nullable(z.object({ en: z.string(), ar: z.string() })),
  /** True if it came from the device, and so follows the device. */
  automatic: z.boolean(),
});

export type Place = z.output<typeof place>;

export const usePrayerSettings = createSavedStore({
  name: 'prayer',
  version: 1,
  fields: {
    place: z._default(z.nullable(place), null),
    /** Null follows the place's country. */
    method: z._default(z.nullable(z.enum(METHODS)), null),
    asrMethod: z._default(z.enum(ASR_METHODS), 'standard'),
    shortNightRule: z._default(z.enum(SHORT_NIGHT_RULES), 'seventh'),
    offsets: z._default(
      z.record(z.enum(PRAYERS), z.int().check(...within(LIMITS.offset))),
      recordOf(PRAYERS, () => 0),
    ),
  },
});

export type PrayerSettings = ReturnType<typeof usePrayerSettings.getState>;
export type Calculation = Omit<PrayerSettings, 'place'>;
