import fc from 'fast-check';

import { METHODS, PRAYERS, recordOf } from '@/features/prayer-times/names';

export function place(latitude, longitude, timeZone, country = '') {
  return { latitude, longitude, timeZone, country, name: null, automatic: false };
}

export const MAKKAH = place(21.4225, 39.8262, 'Asia/Riyadh', 'SA');
export const CAIRO = place(30.0444, 31.2357, 'Africa/Cairo', 'EG');
export const AMSTERDAM = place(52.3676, 4.9041, 'Europe/Amsterdam', 'NL');
export const REYKJAVIK = place(64.1466, -21.9426, 'Atlantic/Reykjavik', 'IS');

export function calculation({ offsets, ...rest } = {}) {
  const none = recordOf(PRAYERS, () => 0);
  return {
    method: null,
    asrMethod: 'standard',
    shortNightRule: 'seventh',
    ...rest,
    offsets: { ...none, ...offsets },
  };
}

const MERIDIANS = [
  ['Pacific/Apia', -172],
  ['Pacific/Kiritimati', -157],
  ['America/Nome', -165],
  ['America/Santiago', -71],
  ['America/St_Johns', -53],
  ['Europe/London', 0],
  ['Europe/Oslo', 19],
  ['Africa/Cairo', 31],
  ['Asia/Shanghai', 76],
  ['Asia/Katmandu', 85],
  ['Australia/Lord_Howe', 159],
  ['Pacific/Fiji', 179],
];

const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);

/** Any latitude, and often one near a polar circle, on a meridian that fits its zone. */
export const anyPlace = fc
  .tuple(
    fc.oneof(between(-90, 90), between(59, 70), between(-70, -59)),
    fc.constantFrom(...MERIDIANS),
    between(-1, 1),
  )
  .map(([latitude, [zone, longitude], shift]) => place(latitude, longitude + shift, zone));

export const anyCalculation = fc.record({
  method: fc.constantFrom(...METHODS),
  asrMethod: fc.constantFrom('standard', 'hanafi'),
  shortNightRule: fc.constantFrom('seventh', 'angle'),
  offsets: fc.record(recordOf(PRAYERS, () => fc.integer({ min: -30, max: 30 }))),
});

export const anyInstant = fc.noBias(fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2040, 0) }));
