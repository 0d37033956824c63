import { CalculationMethod, HighLatitudeRule, Madhab, type CalculationParameters } from 'adhan';

import { sequence } from '@/lib/numbers';
import { DAY, HOUR, MINUTE, wallClock, zoneOffset, type Day } from '@/lib/zoned-time';

import { isRamadan } from './hijri';
import { METHODS, PRAYERS, type Method, type Prayer } from './names';
import { solarOffset, solarTimes, type Times } from './solar';
import type { Calculation, Place } from './store';

export interface DayTimes extends Times {
  day: Day;
}

export interface PrayerTime {
  prayer: Prayer;
  at: number;
  /** The day whose timetable lists it. A late Isha falls after that day's midnight. */
  day: Day;
}

const SHORT_NIGHTS_BEYOND = 48;
const RAMADAN_ISHA_MINUTES = 120;

const COUNTRIES: Partial<Record<Method, string[]>> = {
  UmmAlQura: ['SA', 'YE'],
  Egyptian: ['EG', 'SD', 'LY', 'SY', 'LB', 'PS'],
  Karachi: ['PK', 'IN', 'BD', 'AF'],
  NorthAmerica: ['US', 'CA'],
  MoonsightingCommittee: ['GB'],
  Dubai: ['AE'],
  Kuwait: ['KW'],
  Qatar: ['QA'],
  Singapore: ['SG', 'MY', 'ID', 'BN'],
  Turkey: ['TR'],
  Tehran: ['IR'],
};

export function defaultMethod({ country }: Place): Method {
  return METHODS.find((method) => COUNTRIES[method]?.includes(country)) ?? 'MuslimWorldLeague';
}

export function hasShortNights({ latitude }: Place): boolean {
  return Math.abs(latitude) > SHORT_NIGHTS_BEYOND;
}

function parametersFor(place: Place, calculation: Calculation, day: Day): CalculationParameters {
  const method = calculation.method ?? defaultMethod(place);
  const parameters = CalculationMethod[method]();
  parameters.madhab = calculation.asrMethod === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  if (hasShortNights(place)) {
    parameters.highLatitudeRule =
      calculation.shortNightRule === 'seventh'
        ? HighLatitudeRule.SeventhOfTheNight
        : HighLatitudeRule.TwilightAngle;
  }
  if (method === 'UmmAlQura' && isRamadan(day)) parameters.ishaInterval = RAMADAN_ISHA_MINUTES;
  return parameters;
}

/** An offset stops a minute short of changing the order of the day. */
function withOffsets(at: Times['at'], offsets: Calculation['offsets']): Times['at'] {
  const moved = (prayer: Prayer): number => at[prayer] + offsets[prayer] * MINUTE;
  const fajr = Math.min(moved('fajr'), at.sunrise - MINUTE);
  const dhuhr = Math.max(moved('dhuhr'), at.sunrise + MINUTE);
  const asr = Math.max(moved('asr'), dhuhr + MINUTE);
  const maghrib = Math.max(moved('maghrib'), asr + MINUTE);
  const isha = Math.max(moved('isha'), maghrib + MINUTE);
  return { fajr, sunrise: at.sunrise, dhuhr, asr, maghrib, isha };
}

/** The times of one day of the place's own calendar. */
export function timesOn(place: Place, calculation: Calculation, day: Day): DayTimes {
  // Samoa, Tonga and Kiribati keep a calendar a day ahead of their longitude.
  const clockLead = zoneOffset(place.timeZone, day * DAY + 12 * HOUR) - solarOffset(place.longitude);
  const solarDay = day - Math.round(clockLead / DAY);
  const { at, estimated } = solarTimes(place, solarDay, parametersFor(place, calculation, day));
  return { day, at: withOffsets(at, calculation.offsets), estimated };
}

/** The prayers after `now`, up to and including `days` later, soonest first. */
export function prayersAhead(
  place: Place,
  calculation: Calculation,
  now: number,
  days: number,
): PrayerTime[] {
  const today = wallClock(place.timeZone, now).day;
  return sequence(today - 1, today + days + 1)
    .flatMap((day) => {
      const { at } = timesOn(place, calculation, day);
      return PRAYERS.map((prayer) => ({ prayer, at: at[prayer], day }));
    })
    .filter(({ at }) => at > now && at <= now + days * DAY)
    .sort((a, b) => a.at - b.at);
}

export function nextPrayer(place: Place, calculation: Calculation, now: number): PrayerTime | undefined {
  return prayersAhead(place, calculation, now, 1)[0];
}
