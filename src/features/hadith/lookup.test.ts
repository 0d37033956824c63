import fc from 'fast-check';

import { toArabicDigits } from '@/lib/digits';

import { arabicPreview } from './labels';
import { filterByTitle, typedNumber } from './lookup';

test.each([
  ['13', 13],
  ['\uFEFF ١٣ ', 13],
  ['#13', 13],
  ['6,018', 6018],
  ['Sahih al-Bukhari 13', 13],
  ['HADITH No. 13', 13],
  ['صحيح البخاري، حديث رقم ۱۳', 13],
  ['9999', 9999],
  ['', null],
  ['hadith', null],
  ['fasting 13', null],
  ['1.5', null],
])('"%s" asks for number %s', (text, number) => {
  expect(typedNumber(text)).toBe(number);
});

test('a number is read back from either kind of digits', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 7563 }), (number) => {
      expect([typedNumber(`${number}`), typedNumber(toArabicDigits(number))]).toEqual([number, number]);
    }),
  );
});

test('titles match in either language, whatever the case, vowels or order of words', () => {
  const items = [
    { titleAr: 'كتاب الإِيمَان', titleEn: 'Belief' },
    { titleAr: 'كتاب صلاة الخوف', titleEn: 'Fear Prayer' },
  ];
  expect(filterByTitle(items, 'الايمان')).toEqual([items[0]]);
  expect(filterByTitle(items, ' PRAYER  fear')).toEqual([items[1]]);
  expect(filterByTitle(items, ' ')).toEqual(items);
  expect(filterByTitle(items, 'zakat')).toEqual([]);
});

test('a preview skips the chain and marks the cut, and is whole where there is nothing to skip', () => {
  expect(arabicPreview('أ ب ج د ه صلى الله عليه وسلم\nو')).toBe('… ج د ه صلى الله عليه وسلم و');
  expect(arabicPreview('د ه صلى الله عليه وسلم')).toBe('د ه صلى الله عليه وسلم');
  expect(arabicPreview('أ ب ج د ه')).toBe('أ ب ج د ه');
});
