import { dateOf, wallClock, weekdayOf, type Day } from '@/lib/zoned-time';
import type { Locale } from '@/locales';
import type { Position } from '@/platform/location';

import { hijriDate } from './hijri';
import type { Place } from './store';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Writes times in a language and in the 12- or 24-hour habit. `minute` counts from midnight. */
export interface ClockFormat {
  /** "16:05" or "4:05 PM" */
  time(minute: number): string;
  /** "16:05" or "4:05", where a heading tells the part of the day. */
  bare(minute: number): string;
  /** "16" or "4 PM" */
  hour(hour: number): string;
  at(zone: string, instant: number): string;
}

export function clockFormat(t: Locale, hours24: boolean): ClockFormat {
  const hourDigits = (hour: number): string => (hours24 ? twoDigits(hour) : String(hour % 12 || 12));
  const withPeriod = (text: string, hour: number): string =>
    hours24 ? text : `${text} ${hour < 12 ? t.prayer.am : t.prayer.pm}`;
  const bare = (minute: number): string =>
    t.n(`${hourDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`);
  const time = (minute: number): string => withPeriod(bare(minute), minute / 60);
  return {
    time,
    bare,
    hour: (hour) => withPeriod(t.n(hourDigits(hour)), hour),
    at: (zone, instant) => time(wallClock(zone, instant).minute),
  };
}

/** "2:04:09" */
export function durationLabel(t: Locale, seconds: number): string {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return t.n(`${hours}:${twoDigits(minutes)}:${twoDigits(seconds % 60)}`);
}

/** "Friday 8 January" */
export function dayLabel(t: Locale, day: Day): string {
  const date = dateOf(day);
  return `${t.prayer.weekdays[weekdayOf(day)]} ${t.n(date.day)} ${t.prayer.months[date.month - 1]}`;
}

/** "28 Rajab 1448 AH" */
export function hijriLabel(t: Locale, day: Day): string {
  const date = hijriDate(day);
  if (!date) return '';
  return `${t.n(date.day)} ${t.prayer.hijriMonths[date.month - 1]} ${t.prayer.hijriYear(date.year)}`;
}

/** "21.42° N, 39.83° E" */
export function positionLabel(t: Locale, { latitude, longitude }: Position): string {
  const { north, south, east, west, pair } = t.prayer.compass;
  const degrees = (value: number, side: string): string => `${t.n(Math.abs(value).toFixed(2))}° ${side}`;
  return pair(
    degrees(latitude, latitude < 0 ? south : north),
    degrees(longitude, longitude < 0 ? west : east),
  );
}

export function placeLabel(t: Locale, place: Place): string {
  return place.name?.[t.language] ?? positionLabel(t, place);
}
