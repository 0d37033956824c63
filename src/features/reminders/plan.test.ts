import fc from 'fast-check';

import { PRAYERS, recordOf } from '@/features/prayer-times/names';
import { prayersAhead } from '@/features/prayer-times/timetable';
import { DAY, MINUTE } from '@/lib/zoned-time';
import { DEVICE_ZONES } from '@/testing/device-zone';
import { anyCalculation, anyInstant, anyPlace, calculation, MAKKAH } from '@/testing/places';

import { idOf, planReminders } from './plan';
import { MESSAGE_HOURS, timeOf, useReminderSettings } from './store';

const defaults = useReminderSettings.getState();
const EVERY_ADHAN = recordOf(PRAYERS, () => true);

function plan(
  settings,
  { now = '2027-01-06T12:10Z', deviceZone = 'UTC', capacity = 500, place = MAKKAH } = {},
) {
  return planReminders({
    settings: { ...defaults, ...settings },
    prayer: { ...calculation(), place },
    now: Date.parse(now),
    deviceZone,
    capacity,
  });
}

const ofKind = (items, kind) => items.filter((item) => item.kind === kind);
const clocks = (items, timeZone = 'UTC') =>
  ofKind(items, 'message').map(({ at }) => new Date(at).toLocaleString('sv', { timeZone }).slice(8, 16));

test('nothing is planned by default, nor an adhan without a place', () => {
  expect(plan({})).toEqual([]);
  expect(plan({ adhan: EVERY_ADHAN }, { place: null })).toEqual([]);
});

describe.each(DEVICE_ZONES)('on a device in %s', (deviceZone) => {
  test('a window from 22:00 to 02:00 crosses midnight, also when opened inside it', () => {
    const window = { messageEveryHours: 2, activeFrom: '22:00', activeTo: '02:00' };
    const times = clocks(plan(window, { deviceZone }), deviceZone).map((text) => text.slice(3));
    expect(times).toHaveLength(21);
    expect(new Set(times)).toEqual(new Set(['22:00', '00:00', '02:00']));

    const atMidnight = ofKind(plan(window, { deviceZone }), 'message')[times.indexOf('00:00')].at;
    const now = new Date(atMidnight + MINUTE).toISOString();
    expect(ofKind(plan(window, { deviceZone, now }), 'message')[0].at).toBe(atMidnight + 120 * MINUTE);
  });

  test("the adhan does not depend on the device's zone", () => {
    expect(plan({ adhan: EVERY_ADHAN }, { deviceZone })).toEqual(plan({ adhan: EVERY_ADHAN }));
  });
});

test('equal ends mean the whole day, and a change of clocks doubles no message', () => {
  const allDay = { messageEveryHours: 1, activeFrom: '00:00', activeTo: '00:00' };
  const times = clocks(
    plan(allDay, { now: '2027-03-27T23:30Z', deviceZone: 'Europe/London' }),
    'Europe/London',
  );
  expect(times.slice(0, 3)).toEqual(['28 00:00', '28 02:00', '28 03:00']);
  expect(times).toHaveLength(7 * 24);
});

test('on Friday after its time, the Friday reminder is a week off', () => {
  const due = (now) => new Date(plan({ fridayOn: true }, { now })[0].at).toISOString();
  expect(due('2027-01-08T08:59Z')).toBe('2027-01-08T09:00:00.000Z');
  expect(due('2027-01-08T09:00Z')).toBe('2027-01-15T09:00:00.000Z');
});

test('within 64, a week of adhans stays, the nearest messages fill the rest, and each run ends in a request', () => {
  const everything = {
    adhan: EVERY_ADHAN,
    fridayOn: true,
    morningOn: true,
    eveningOn: true,
    messageEveryHours: 1,
  };
  const items = plan(everything, { capacity: 64 });
  const all = ofKind(plan(everything), 'message');
  expect(items).toHaveLength(64);
  expect(ofKind(items, 'adhan')).toHaveLength(35);
  expect(ofKind(items, 'message')).toEqual(all.slice(0, 24));
  expect(ofKind(items, 'renewal')).toEqual([
    { kind: 'renewal', of: 'messages', at: all[24].at },
    { kind: 'renewal', of: 'all', at: ofKind(items, 'adhan').at(-1).at + MINUTE },
  ]);
});

test('any plan has every chosen adhan, no duplicate, nothing past and nothing over the cap', () => {
  const time = fc.integer({ min: 0, max: 1439 }).map(timeOf);
  const circumstances = fc.record({
    settings: fc.record({
      adhan: fc.record(recordOf(PRAYERS, () => fc.boolean())),
      ...recordOf(['morningOn', 'eveningOn', 'fridayOn'], () => fc.boolean()),
      ...recordOf(['morningTime', 'eveningTime', 'fridayTime', 'activeFrom', 'activeTo'], () => time),
      messageEveryHours: fc.constantFrom(...MESSAGE_HOURS),
    }),
    prayer: fc.tuple(anyPlace, anyCalculation).map(([place, choices]) => ({ ...choices, place })),
    now: anyInstant,
    deviceZone: fc.constantFrom(...DEVICE_ZONES),
    capacity: fc.constantFrom(64, 500),
  });
  fc.assert(
    fc.property(circumstances, (given) => {
      const { settings, prayer, now, capacity } = given;
      const items = planReminders(given);
      const ids = items.map(idOf);
      expect(new Set(ids).size).toBe(ids.length);
      expect(ids.length).toBeLessThanOrEqual(capacity);
      expect(items.filter(({ at }) => !(at > now && at < now + 8 * DAY))).toEqual([]);
      expect(ofKind(items, 'adhan').map(({ at }) => at)).toEqual(
        prayersAhead(prayer.place, prayer, now, 7).flatMap((each) =>
          settings.adhan[each.prayer] ? [each.at] : [],
        ),
      );
      const once = items.filter(({ kind }) => kind !== 'routine');
      expect(once.at(-1)?.of).toBe(once.length > 0 ? 'all' : undefined);
    }),
    { numRuns: 200 },
  );
});
