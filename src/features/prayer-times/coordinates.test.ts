import fc from 'fast-check';

import { toArabicDigits } from '@/lib/digits';

import { readPosition } from './coordinates';

const read = (latitude, longitude = '') => readPosition({ latitude, longitude });

test.each([
  ['21.4225', '39.8262'],
  ['21,4225', '39,8262'],
  ['٢١٫٤٢٢٥', '٣٩٫٨٢٦٢'],
  ['21.4225° N', '39.8262° e'],
  ['N 21.4225', 'E39.8262'],
  ['\uFEFF +21.4225 ', '\u200f39.8262\u00a0'],
  ['٢١٫٤٢٢٥° شمالًا', '٣٩٫٨٢٦٢ شرق'],
  ['21.4225, 39.8262', ''],
  ['', '21.4225,39.8262'],
  ['(21.4225 39.8262)', ''],
  ['21,4225; 39,8262', ''],
  ['21,4225, 39,8262', ''],
  ['21,4225 39,8262', ''],
  ['٢١٫٤٢٢٥، ٣٩٫٨٢٦٢', ''],
  ['21.4225° N, 39.8262° E', ''],
  ['21.4225 N 39.8262 E', ''],
  ['21°25′21″N 39°49′34.32″E', ''],
])('%j and %j are Makkah', (latitude, longitude) => {
  expect(read(latitude, longitude)).toEqual({
    position: { latitude: expect.closeTo(21.4225, 6), longitude: expect.closeTo(39.8262, 6) },
  });
});

test.each([
  ['-33.9', '−70.6'],
  ['33.9 S', '70.6° west'],
  ['-33.9,-70.6', ''],
])('%j and %j are south and west', (latitude, longitude) => {
  expect(read(latitude, longitude)).toEqual({ position: { latitude: -33.9, longitude: -70.6 } });
});

test.each([
  ['91', '39', ['latitude']],
  ['21', '180.1', ['longitude']],
  ['91, 39', '', ['latitude']],
  ['21, 42', '39.8', ['latitude']],
  ['21,39', '', ['longitude']],
  ['21,42,39', '', ['latitude', 'longitude']],
  ['39.8 E', '21.4 N', ['latitude', 'longitude']],
  ['-21 S', '39', ['latitude']],
  ["21°61'", '39', ['latitude']],
  ['1e1', '0x10', ['latitude', 'longitude']],
  ['', '', ['latitude', 'longitude']],
  ['1'.repeat(100_000), '39', ['latitude']],
])('refusal %#', (latitude, longitude, wrong) => {
  expect(read(latitude, longitude)).toEqual({ wrong });
});

test('any position is read back, in either script, apart or as a pair', () => {
  const degrees = (limit) => fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((value) => value / 1e4);
  const spelling = fc.constantFrom(
    (text) => text,
    (text) => text.replace('.', ','),
    (text) => toArabicDigits(text).replace('.', '٫'),
  );
  fc.assert(
    fc.property(degrees(90), degrees(180), spelling, (latitude, longitude, spell) => {
      const typed = [latitude, longitude].map((value) => spell(value.toFixed(4)));
      expect(read(...typed)).toEqual({ position: { latitude, longitude } });
      expect(read(typed.join(', '))).toEqual({ position: { latitude, longitude } });
    }),
  );
});
