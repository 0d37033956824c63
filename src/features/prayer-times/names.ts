export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

/** The rows of a timetable, in order. Sunrise ends the time of Fajr and is not a prayer. */
export const MOMENTS = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Moment = (typeof MOMENTS)[number];

/** The names are those of the adhan library's `CalculationMethod`. */
export const METHODS = [
  'MuslimWorldLeague',
  'UmmAlQura',
  'Egyptian',
  'Karachi',
  'NorthAmerica',
  'MoonsightingCommittee',
  'Dubai',
  'Kuwait',
  'Qatar',
  'Singapore',
  'Turkey',
  'Tehran',
] as const;
export type Method = (typeof METHODS)[number];

export const ASR_METHODS = ['standard', 'hanafi'] as const;
export const SHORT_NIGHT_RULES = ['seventh', 'angle'] as const;

export function recordOf<Key extends string, Value>(
  keys: readonly Key[],
  valueOf: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<Key, Value>;
}
