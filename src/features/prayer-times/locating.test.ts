import { withDeviceZone } from '@/testing/device-zone';
import { gps } from '@/testing/fake-expo-location';

import { zoneOffset } from '@/lib/zoned-time';
import { query } from '@/platform/database';
import { loadSaved } from '@/platform/saved';
import { CAIRO } from '@/testing/places';

import { searchCities } from './cities';
import { locateMe, placeAt, refreshAutomaticPlace } from './locating';
import { usePrayerSettings } from './store';

const KAABA = { latitude: 21.4225, longitude: 39.8262 };
const saved = () => usePrayerSettings.getState().place;
const moveDevice = withDeviceZone('Asia/Riyadh');

beforeAll(loadSaved);
beforeEach(() => usePrayerSettings.update({ place: null }));
afterEach(() => jest.useRealTimers());

describe('city search', () => {
  test.each([
    ['Mecca', 'Makkah SA'],
    [' MAKK', 'Makkah SA'],
    ['مكه', 'Makkah SA'],
    ['مَكَّة المكرمة', 'Makkah SA'],
    ['medina', 'Madinah SA'],
    ['اسكندرية', 'Alexandria EG'],
    ['القاهره', 'Cairo EG'],
    ['عمان', 'Amman JO'],
    ['طرابلس لبنان', 'Tripoli LB'],
    ['london', 'London GB'],
    ['london, canada', 'London CA'],
    ['hyderabad pak', 'Hyderabad PK'],
    ['sao paulo', 'Sao Paulo BR'],
    ['İstanbul', 'Istanbul TR'],
  ])('%s finds %s first', async (typed, expected) => {
    const [first] = await searchCities(typed);
    expect(`${first.name_en} ${first.country}`).toBe(expected);
  });

  test.each(['', 'm', '%%', '__', "'; DROP TABLE city --", 'x'.repeat(10_000)])(
    'nothing for text %#',
    async (typed) => {
      expect(await searchCities(typed)).toEqual([]);
    },
  );

  test('every zone in the table has an offset', async () => {
    const zones = await query('catalog', 'SELECT DISTINCT zone FROM city');
    expect(zones.length).toBeGreaterThan(300);
    expect(zones.filter(({ zone }) => Number.isNaN(zoneOffset(zone, Date.now())))).toEqual([]);
  });
});

describe('the place at a position', () => {
  test("has its own zone, whatever the device's", async () => {
    moveDevice('America/Los_Angeles');
    expect(await placeAt(KAABA, 'typed')).toEqual({
      ...KAABA,
      timeZone: 'Asia/Riyadh',
      country: 'SA',
      name: { en: 'Makkah', ar: 'مكة المكرمة' },
      automatic: false,
    });
  });

  test("near a border, keeps the device's side", async () => {
    const elvas = { latitude: 38.881, longitude: -7.163 };
    moveDevice('Europe/Lisbon');
    expect(await placeAt(elvas, 'device')).toMatchObject({ timeZone: 'Europe/Lisbon', country: 'PT' });
    expect(await placeAt(elvas, 'typed')).toMatchObject({ timeZone: 'Europe/Lisbon' });
    expect(await placeAt({ latitude: 38.88, longitude: -6.97 }, 'typed')).toMatchObject({
      timeZone: 'Europe/Madrid',
    });
  });

  test('far from any city has no name, and is found across the date line', async () => {
    const place = await placeAt({ latitude: -16.8, longitude: -179.9 }, 'typed');
    expect(place).toMatchObject({ name: null, timeZone: 'Pacific/Fiji' });
  });
});

describe('following the device', () => {
  test('a tap asks once and saves the place; opening the app later moves it without asking', async () => {
    gps.reset({ position: KAABA });
    expect(await locateMe()).toBeNull();
    expect(saved()).toMatchObject({ name: { en: 'Makkah' }, automatic: true });

    moveDevice('Africa/Cairo');
    gps.position = CAIRO;
    await refreshAutomaticPlace();
    expect(saved()).toMatchObject({ name: { en: 'Cairo' }, timeZone: 'Africa/Cairo', automatic: true });
    expect(gps.questions).toBe(1);
  });

  test('a permission that has lapsed is not asked for on opening, and the place stays', async () => {
    const place = { ...CAIRO, automatic: true };
    usePrayerSettings.update({ place });
    gps.reset({ position: KAABA });
    await refreshAutomaticPlace();
    expect([saved(), gps.questions]).toEqual([place, 0]);
  });

  test('a chosen city stays, also if it was chosen while the device was being found', async () => {
    let arrive;
    gps.reset({ position: new Promise((resolve) => (arrive = resolve)) });
    const finding = locateMe();
    usePrayerSettings.update({ place: CAIRO });
    arrive(KAABA);
    await finding;
    await refreshAutomaticPlace();
    expect(saved()).toBe(CAIRO);
  });

  test("yesterday's fix is not taken for today's", async () => {
    gps.reset({ position: KAABA, lastKnown: { coords: CAIRO, timestamp: Date.now() - 86_400_000 } });
    await locateMe();
    expect(saved().country).toBe('SA');
  });

  test.each([
    ['denied', { answer: 'denied' }],
    ['off', { enabled: false }],
    ['notFound', {}],
  ])('%s sets no place', async (fault, state) => {
    jest.useFakeTimers();
    gps.reset(state);
    const finding = locateMe();
    await jest.advanceTimersByTimeAsync(15_000);
    expect([await finding, saved()]).toEqual([fault, null]);
  });
});
