import { tzOffset } from '@date-fns/tz/tzOffset';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A calendar day, counted from 1 January 1970. It belongs to no time zone. */
export type Day = number;

export interface CalendarDate {
  year: number;
  /** From 1. */
  month: number;
  day: number;
}

/** Months and days outside their range carry over. */
export function dayOf({ year, month, day }: CalendarDate): Day {
  return Date.UTC(year, month - 1, day) / DAY;
}

export function dateOf(day: Day): CalendarDate {
  const date = new Date(day * DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

export const FRIDAY = 5;

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day * DAY).getUTCDay();
}

/** How far the zone's clocks are ahead of UTC, in milliseconds. */
export function zoneOffset(zone: string, instant: number): number {
  return tzOffset(zone, new Date(instant)) * MINUTE;
}

/** What the zone's calendar and clock show at an instant. `minute` counts from midnight. */
export function wallClock(zone: string, instant: number): { day: Day; minute: number } {
  const wall = instant + zoneOffset(zone, instant);
  const day = Math.floor(wall / DAY);
  return { day, minute: Math.floor((wall - day * DAY) / MINUTE) };
}

/** When the zone's clocks show a time: the first of a time that they repeat, an hour on for one that they skip. */
export function instantAt(zone: string, day: Day, minute: number): number {
  const wall = day * DAY + minute * MINUTE;
  const byEarlierOffset = wall - zoneOffset(zone, wall - DAY);
  const byLaterOffset = wall - zoneOffset(zone, wall + DAY);
  if (byEarlierOffset === byLaterOffset) return byEarlierOffset;
  const showsIt = (instant: number): boolean => instant + zoneOffset(zone, instant) === wall;
  return [byEarlierOffset, byLaterOffset].find(showsIt) ?? byEarlierOffset;
}
