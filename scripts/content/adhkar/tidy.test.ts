import fc from 'fast-check';

import { cut } from './cut';
import { tidyArabic, tidyEnglish } from './tidy';

test('wrapping brackets go, inner quotations stay, and strays are dropped', () => {
  expect(tidyArabic('((كتاب (قلم) )).')).toBe('كتاب (قلم)');
  expect(tidyArabic('((كتاب (قلم)))')).toBe('كتاب (قلم)');
  expect(tidyArabic('باب:((كتاب ,قلـم))')).toBe('باب: «كتاب، قلم»');
  expect(tidyArabic('باب كتاب))')).toBe('باب كتاب');
  expect(tidyEnglish('(One.Two, the man’s.)(A note by AAabbas.)')).toBe(
    'One. Two, the man’s.\nA note by ʿabbas.',
  );
});

test('tidying Arabic keeps every letter and vowel in order', () => {
  const sign = fc.constantFrom(...'بتل\u064E\u0651 ()«»﴿﴾[].،,:-');
  const letters = (text) => text.replace(/[^\p{L}\p{M}]/gu, '');
  fc.assert(
    fc.property(
      fc.string({ unit: sign, maxLength: 30 }),
      (text) => letters(tidyArabic(text)) === letters(text),
    ),
  );
});

test('a cut finds its place whatever the vowels, keeps them, and fails on words that are not there', () => {
  expect(cut('بَابٌ  كِتَابٌ قَلَمٌ', { from: 'كتاب', before: 'قلم' })).toBe('كِتَابٌ ');
  expect(() => cut('بَابٌ', { from: 'قلم' })).toThrow('"قلم" is not in');
});
