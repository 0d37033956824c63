import { existsSync, readdirSync, readFileSync } from 'node:fs';

import fc from 'fast-check';

import { DAY, HOUR, MINUTE, wallClock } from '@/lib/zoned-time';
import { DEVICE_ZONES, withDeviceZone } from '@/testing/device-zone';
import {
  AMSTERDAM,
  anyCalculation,
  anyInstant,
  anyPlace,
  CAIRO,
  calculation,
  MAKKAH,
  place,
  REYKJAVIK,
} from '@/testing/places';

import { hijriDate } from './hijri';
import { MOMENTS } from './names';
import { isSunDown } from './solar';
import { defaultMethod, nextPrayer, timesOn } from './timetable';

const day = (date) => Date.parse(date) / DAY;
const clock = (where, instant) =>
  new Date(instant).toLocaleTimeString('en-GB', { timeZone: where.timeZone, timeStyle: 'short' });

function shown(where, date, choices) {
  const { at } = timesOn(where, calculation(choices), day(date));
  return Object.fromEntries(MOMENTS.map((moment) => [moment, clock(where, at[moment])]));
}

const inOrder = (times) => times.every((time, index) => time > (times[index - 1] ?? 0));

const REFERENCE = '../shared/reference/prayer-times';
const tables = existsSync(REFERENCE) ? readdirSync(REFERENCE).filter((file) => file.endsWith('.json')) : [];

describe.each(DEVICE_ZONES)('on a device in %s', (zone) => {
  withDeviceZone(zone);

  test('the device is there', () => {
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
  });

  (tables.length > 0 ? test : test.skip)('every row of the published timetables is met', () => {
    for (const file of tables) {
      const { params, times, variance = 2 } = JSON.parse(readFileSync(`${REFERENCE}/${file}`, 'utf8'));
      const where = place(params.latitude, params.longitude, params.timezone);
      const choices = calculation({
        method: params.method,
        asrMethod: params.madhab === 'Hanafi' ? 'hanafi' : 'standard',
      });
      expect(times.length).toBeGreaterThan(0);
      const misses = times.flatMap((row) => {
        const { at } = timesOn(where, choices, day(row.date));
        return MOMENTS.flatMap((moment) => {
          const published = Date.parse(`${row.date} ${row[moment]} UTC`);
          const ours = wallClock(where.timeZone, at[moment]);
          const error = (ours.day * DAY - published) / MINUTE + ours.minute;
          return Math.abs(error) <= variance ? [] : [`${file} ${row.date} ${moment}: ${error} minutes`];
        });
      });
      expect(misses).toEqual([]);
    }
  });

  test('Umm al-Qura waits two hours for Isha in Ramadan, and an offset adds to that', () => {
    expect(shown(MAKKAH, '2027-02-20')).toMatchObject({ maghrib: '18:21', isha: '20:21' });
    expect(shown(MAKKAH, '2027-02-20', { offsets: { isha: 2 } }).isha).toBe('20:23');
  });

  test('Cairo follows its change of clocks, and keeps its true Fajr in June', () => {
    expect(shown(CAIRO, '2027-04-29').fajr).toBe('03:40');
    expect(shown(CAIRO, '2027-04-30').fajr).toBe('04:39');
    expect(shown(CAIRO, '2027-06-21').fajr).toBe('04:08');
  });

  test('Amsterdam takes a seventh of the night in June', () => {
    expect(shown(AMSTERDAM, '2027-06-21')).toMatchObject({ fajr: '04:16', isha: '23:08' });
  });

  test("after midnight in Reykjavik, the next prayer is the day before's Isha", () => {
    const next = nextPrayer(REYKJAVIK, calculation(), Date.parse('2027-06-22T00:10Z'));
    expect([next.prayer, clock(REYKJAVIK, next.at), next.day]).toEqual(['isha', '00:28', day('2027-06-21')]);
  });

  test.each(['2027-06-21', '2027-12-21'])('inside the polar circle, %s has ordered estimates', (date) => {
    const { at, estimated } = timesOn(place(66.72, 17.72, 'Europe/Stockholm'), calculation(), day(date));
    expect(inOrder(MOMENTS.map((moment) => at[moment]))).toBe(true);
    expect(estimated).toBe(true);
  });
});

test('the interval to Isha is 120 minutes on the days of Ramadan only, and only for Umm al-Qura', () => {
  const interval = (date, method) => {
    const { at } = timesOn(MAKKAH, calculation({ method }), day(date));
    return (at.isha - at.maghrib) / MINUTE;
  };
  expect(hijriDate(day('2027-02-08'))).toEqual({ year: 1448, month: 9, day: 1 });
  expect(['2027-02-07', '2027-02-08', '2027-03-08', '2027-03-09'].map((date) => interval(date))).toEqual([
    90, 120, 120, 90,
  ]);
  expect(interval('2027-02-20', 'Qatar')).toBe(90);
});

test('a clock set outside the Hijri table still gets times', () => {
  expect(hijriDate(day('2090-01-01'))).toBeNull();
  expect(shown(MAKKAH, '2090-01-01').dhuhr).toMatch(/^12:2/);
});

test('the one-seventh rule holds in the south too, and can be exchanged for the angle rule', () => {
  const { at } = timesOn(place(-54.8, -68.3, 'America/Argentina/Ushuaia'), calculation(), day('2027-12-21'));
  const night = at.sunrise + DAY - at.maghrib;
  expect(Math.abs(at.sunrise - at.fajr - night / 7)).toBeLessThan(2 * MINUTE);
  expect(shown(AMSTERDAM, '2027-06-21', { shortNightRule: 'angle' }).fajr).toBe('03:08');
});

test('where a fixed interval would pass midnight, Isha is estimated and Maghrib stays at sunset', () => {
  const times = timesOn(REYKJAVIK, calculation({ method: 'UmmAlQura' }), day('2027-06-21'));
  expect(times.estimated).toBe(true);
  expect(clock(REYKJAVIK, times.at.maghrib)).toBe(shown(REYKJAVIK, '2027-06-21').maghrib);
});

test('the default method follows the country', () => {
  const methods = ['SA', 'EG', 'PK', 'US', 'GB', 'ID', 'TR', 'FR', ''].map((country) =>
    defaultMethod({ country }),
  );
  expect(methods.join(' ')).toBe(
    'UmmAlQura Egyptian Karachi NorthAmerica MoonsightingCommittee Singapore Turkey MuslimWorldLeague MuslimWorldLeague',
  );
});

test('the sun is down from sunset to sunrise', () => {
  const { sunrise, maghrib } = timesOn(MAKKAH, calculation(), day('2027-02-20')).at;
  const instants = [sunrise - 5 * HOUR, sunrise - 1, sunrise, maghrib - 1, maghrib, maghrib + 7 * HOUR];
  expect(instants.map((instant) => isSunDown(MAKKAH, instant))).toEqual([
    true,
    true,
    false,
    false,
    true,
    true,
  ]);
});

describe('anywhere, on any day', () => {
  const always = (check) =>
    fc.assert(fc.property(anyPlace, anyCalculation, anyInstant, check), { numRuns: 400 });

  test('times are whole minutes in order, with Dhuhr on the day asked for', () => {
    always((where, choices, now) => {
      const today = Math.floor(now / DAY);
      const { at } = timesOn(where, choices, today);
      const times = MOMENTS.map((moment) => at[moment]);
      return (
        inOrder(times) &&
        times.every((time) => time % MINUTE === 0) &&
        wallClock(where.timeZone, at.dhuhr).day === today
      );
    });
  });

  test('without offsets, Isha comes before the next Fajr, and no time up to 60 degrees is an estimate', () => {
    always((where, choices, now) => {
      const [first, second] = [0, 1].map((ahead) =>
        timesOn(where, calculation({ ...choices, offsets: {} }), Math.floor(now / DAY) + ahead),
      );
      return first.at.isha < second.at.fajr && !(first.estimated && Math.abs(where.latitude) <= 60);
    });
  });

  test('there is always a next prayer', () => {
    always((where, choices, now) => nextPrayer(where, choices, now).at > now);
  });
});
