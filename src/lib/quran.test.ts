import fc from 'fast-check';

import {
  followsBasmala,
  parseVerse,
  partCount,
  partOf,
  partRange,
  rangeHas,
  verseAfter,
  verseById,
  verseByKey,
} from './quran';

test.each([
  ['surah', 114],
  ['page', 604],
  ['juz', 30],
  ['hizb', 60],
  ['quarter', 240],
])('the parts of the division "%s" hold every verse', (division, count) => {
  expect(partCount(division)).toBe(count);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 6236 }), (id) => {
      const verse = verseById(id);
      expect(rangeHas(partRange(division, partOf(division, verse)), verse)).toBe(true);
      expect(parseVerse(verse.key)).toBe(verse);
    }),
  );
});

test('a verse knows its page, juz and neighbours', () => {
  expect(parseVerse(' ٢ : ٢٥٥\u200f')).toMatchObject({ key: '2:255', page: 42 });
  expect([partOf('juz', verseByKey('5:81')), partOf('juz', verseByKey('5:82'))]).toEqual([6, 7]);
  expect(verseAfter(verseByKey('1:7')).key).toBe('2:1');
  expect([verseAfter(verseByKey('114:6')), verseAfter(verseByKey('1:1'), -1)]).toEqual([null, null]);
  expect(['1:1', '2:1', '2:2', '9:1'].map((key) => followsBasmala(verseByKey(key)))).toEqual([
    false,
    true,
    false,
    false,
  ]);
});

test.each(['2:287', '115:1', '0:1', '1:0', '2', '2:1.5', ''])('%j is no verse', (key) => {
  expect(parseVerse(key)).toBeNull();
});
