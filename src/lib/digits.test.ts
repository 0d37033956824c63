import fc from 'fast-check';

import { parseWholeNumber, toArabicDigits } from './digits';

test.each([
  ['٣٣', 33],
  ['۳۳', 33],
  ['\ufeff 33 ', 33],
  ['10,000', 10000],
  ['١٠٬٠٠٠', 10000],
  ...['0', '10001', 'abc', '', '3,3', '3.5', '-3', '1e3'].map((text) => [text, null]),
])('%j reads as %j', (text, value) => {
  expect(parseWholeNumber(text, 1, 10000)).toBe(value);
});

test('a number survives being written in Arabic digits', () => {
  fc.assert(fc.property(fc.nat(1e6), (value) => parseWholeNumber(toArabicDigits(value), 0, 1e6) === value));
});
