import { gregorianToHijri } from '@tabby_ai/hijri-converter';

import { dateOf, type CalendarDate, type Day } from '@/lib/zoned-time';

const RAMADAN = 9;

/** By the Umm al-Qura calendar. Null outside the years that it covers, which a wrong clock can reach. */
export function hijriDate(day: Day): CalendarDate | null {
  const date = dateOf(day);
  return date.year > 1924 && date.year < 2077 ? gregorianToHijri(date) : null;
}

export function isRamadan(day: Day): boolean {
  return hijriDate(day)?.month === RAMADAN;
}
