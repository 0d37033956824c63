import fc from 'fast-check';

import { DAY, instantAt, MINUTE, wallClock } from './zoned-time';

const day = (date) => Date.parse(date) / DAY;
const iso = (instant) => new Date(instant).toISOString().slice(0, 16);

test('a skipped time falls an hour on, and a repeated one is its first', () => {
  expect(iso(instantAt('Europe/London', day('2027-03-28'), 90))).toBe('2027-03-28T01:30');
  expect(iso(instantAt('Europe/London', day('2027-10-31'), 90))).toBe('2027-10-31T00:30');
  expect(iso(instantAt('Africa/Cairo', day('2027-04-30'), 9 * 60))).toBe('2027-04-30T06:00');
});

test('the wall clock is the one that Intl shows, and leads back to its instant', () => {
  const zones = [
    'UTC',
    'America/St_Johns',
    'Asia/Katmandu',
    'Africa/Casablanca',
    'Australia/Lord_Howe',
    'Pacific/Apia',
  ];
  const minutes = fc.noBias(fc.integer({ min: Date.UTC(2025, 0) / MINUTE, max: Date.UTC(2035, 0) / MINUTE }));
  fc.assert(
    fc.property(fc.constantFrom(...zones), minutes, (timeZone, minute) => {
      const wall = wallClock(timeZone, minute * MINUTE);
      const shown = new Date(minute * MINUTE).toLocaleString('sv', { timeZone }).slice(0, 16);
      expect(iso(wall.day * DAY + wall.minute * MINUTE).replace('T', ' ')).toBe(shown);
      expect(wallClock(timeZone, instantAt(timeZone, wall.day, wall.minute))).toEqual(wall);
    }),
  );
});
