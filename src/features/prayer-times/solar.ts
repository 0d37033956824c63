import {
  CalculationMethod,
  Coordinates,
  HighLatitudeRule,
  PrayerTimes,
  type CalculationParameters,
} from 'adhan';

import { DAY, dateOf, HOUR, MINUTE, type Day } from '@/lib/zoned-time';
import type { Position } from '@/platform/location';

import { MOMENTS, recordOf, type Moment } from './names';

export interface Times {
  /** Instants, on whole minutes. */
  at: Record<Moment, number>;
  /** True where the sun gives no usable time here, and a rule stands in for it. */
  estimated: boolean;
}

/** Up to this latitude the sun rises and sets on every day, with hours between. */
const ALWAYS_USABLE = 60;
const LATITUDE_STEP = 0.5;
/** Isha and the next Fajr keep this far from solar midnight, so that no two days overlap. */
const MIDNIGHT_MARGIN = 10 * MINUTE;

/** How far the sun's time at a longitude is ahead of UTC. */
export function solarOffset(longitude: number): number {
  return (longitude / 360) * DAY;
}

function compute({ latitude, longitude }: Position, day: Day, parameters: CalculationParameters): Times {
  const date = dateOf(day);
  // adhan reads the date through the device's zone, in which only noon is sure to exist.
  const noon = new Date(date.year, date.month - 1, date.day, 12);
  const times = new PrayerTimes(new Coordinates(latitude, longitude), noon, parameters);
  // Its rounding leaves milliseconds on a time that comes from a part of the night.
  const at = recordOf(MOMENTS, (moment) => Math.floor(times[moment].getTime() / MINUTE) * MINUTE);

  const night = at.sunrise + DAY - at.maghrib;
  const intervalOverruns = parameters.ishaInterval * MINUTE > night / 2 - 2 * MIDNIGHT_MARGIN;
  if (parameters.ishaInterval === 0 || !intervalOverruns) return { at, estimated: false };
  return { at: { ...at, isha: at.maghrib + Math.round(night / 7 / MINUTE) * MINUTE }, estimated: true };
}

/** A time that adhan could not compute is NaN, and so fails its comparison. */
function isUsable({ fajr, sunrise, dhuhr, asr, maghrib, isha }: Times['at']): boolean {
  const reach = 12 * HOUR - MIDNIGHT_MARGIN;
  const chain = [dhuhr - reach, fajr, sunrise, dhuhr, asr, maghrib, isha, dhuhr + reach];
  return chain.every((time, index) => time > (chain[index - 1] ?? -Infinity));
}

/**
 * The times of one day by the sun. Where they are missing or out of order, they are those of the nearest
 * latitude that has them in order. adhan's own polar rules stop sooner, with Isha and Fajr on one minute.
 */
export function solarTimes(position: Position, day: Day, parameters: CalculationParameters): Times {
  let { latitude } = position;
  let times = compute(position, day, parameters);
  while (Math.abs(latitude) > ALWAYS_USABLE && !isUsable(times.at)) {
    latitude -= Math.sign(latitude) * LATITUDE_STEP;
    times = { ...compute({ ...position, latitude }, day, parameters), estimated: true };
  }
  return times;
}

export function isSunDown(position: Position, now: number): boolean {
  const day = Math.floor((now + solarOffset(position.longitude)) / DAY);
  // This method's Maghrib is plain sunset.
  const parameters = CalculationMethod.MuslimWorldLeague();
  parameters.highLatitudeRule = HighLatitudeRule.SeventhOfTheNight;
  const { sunrise, maghrib } = solarTimes(position, day, parameters).at;
  return now < sunrise || now >= maghrib;
}
