import fc from 'fast-check';

import { loadSaved } from '@/platform/saved';
import { disk } from '@/testing/fake-async-storage';

import { BUILT_IN_PHRASES } from './phrases';
import { addPhrase, removeCounter, resetCounter, setTarget, tap, useCounters } from './store';

// HapticsModule.swift and .kt: notificationAsync takes one of three names, and is asynchronous.
const mockMotor = { felt: [], broken: false };
jest.mock('../../../node_modules/expo-haptics/build/ExpoHaptics', () => ({
  __esModule: true,
  default: {
    async notificationAsync(type) {
      if (mockMotor.broken || !['success', 'warning', 'error'].includes(type))
        throw new Error('No vibration');
      mockMotor.felt.push(type);
    },
  },
}));

const KEY = BUILT_IN_PHRASES[0].key;
const counter = (key = KEY) => useCounters.getState()[key];
const saved = (path) => JSON.parse(disk.values.get(`saved/${path}`)).data;
const tapTimes = (times, key = KEY) => Array.from({ length: times }, () => tap(key));

beforeAll(loadSaved);
beforeEach(() => {
  Object.keys(useCounters.getState()).forEach(removeCounter);
  Object.assign(mockMotor, { felt: [], broken: false });
});

test('check 4: the 33rd tap, and no earlier one, ends the round and vibrates', () => {
  tapTimes(32);
  expect(saved(`tasbih-counters/${KEY}`)).toMatchObject({ count: 32, rounds: 0 });
  expect(mockMotor.felt).toEqual([]);
  tap(KEY);
  expect(saved(`tasbih-counters/${KEY}`)).toMatchObject({ count: 0, rounds: 1 });
  expect(mockMotor.felt).toEqual(['success']);
});

test('a device that cannot vibrate still counts', async () => {
  mockMotor.broken = true;
  tapTimes(34);
  await new Promise((resolve) => setTimeout(resolve));
  expect(counter()).toMatchObject({ count: 1, rounds: 1 });
});

test('rounds times target plus count is the number of taps, with one vibration a round', () => {
  const property = fc.property(fc.integer({ min: 1, max: 40 }), fc.nat(90), (target, taps) => {
    resetCounter(KEY);
    setTarget(KEY, target);
    mockMotor.felt = [];
    tapTimes(taps);
    expect(counter()).toMatchObject({ count: taps % target, rounds: Math.floor(taps / target) });
    expect(mockMotor.felt).toHaveLength(counter().rounds);
  });
  fc.assert(property, { numRuns: 40 });
});

test('a target below the count turns the surplus into rounds, and a reset keeps the target', () => {
  setTarget(KEY, 100);
  tapTimes(70);
  setTarget(KEY, 33);
  expect(counter()).toMatchObject({ count: 4, rounds: 2 });
  setTarget(KEY, 99);
  resetCounter(KEY);
  expect(counter()).toMatchObject({ count: 0, rounds: 0, target: 99 });
});

test('an own phrase is cleaned, and typing it again returns to its counter', () => {
  expect(addPhrase('\uFEFF  My   words ')).toBeNull();
  const key = saved('tasbih/current');
  tapTimes(2, key);
  addPhrase('MY WORDS');
  expect(Object.values(useCounters.getState())).toMatchObject([{ phrase: 'My words', count: 2 }]);
});

test('a built-in phrase typed without vowels is that phrase', () => {
  addPhrase(BUILT_IN_PHRASES[2].text.replace(/\p{M}/gu, ''));
  expect(saved('tasbih/current')).toBe(BUILT_IN_PHRASES[2].key);
});

test('a phrase with no words, or too many, is refused', () => {
  expect([' \u200F', 'x'.repeat(121)].map(addPhrase)).toEqual(['empty', 'tooLong']);
  expect(useCounters.getState()).toEqual({});
});
