import { strings as ar } from './ar';
import { count } from './ar/grammar';

function leaves(value, path = '') {
  if (typeof value === 'string') return [[path, value]];
  return Object.entries(value).flatMap(([key, inner]) => leaves(inner, `${path}.${key}`));
}

test('no Arabic string is left in English', () => {
  expect(
    leaves(ar).filter(
      ([, text]) => /[a-z]{3}/i.test(text) && text !== 'English' && !/\p{sc=Arabic}/u.test(text),
    ),
  ).toEqual([]);
});

test.each([
  [0, '٠ other'],
  [1, 'one'],
  [2, 'two'],
  [10, '١٠ few'],
  [11, '١١ many'],
  [100, '١٠٠ other'],
  [103, '١٠٣ few'],
  [286, '٢٨٦ many'],
])('Arabic counts %i as %s', (value, text) => {
  expect(count(value, { one: 'one', two: 'two', few: 'few', many: 'many', other: 'other' })).toBe(text);
});
