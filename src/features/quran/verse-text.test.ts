import { partRange } from '@/lib/quran';
import { currentLocale, loadLocale } from '@/locales';

import { rangeLabel } from './labels';
import { loadVerses } from './verse-text';

test('a page gives its verses in order, each with text and translation', async () => {
  const verses = await loadVerses(partRange('page', 2));
  expect(verses.map(({ verse }) => verse.key)).toEqual(['2:1', '2:2', '2:3', '2:4', '2:5']);
  expect(verses.every(({ text, translation }) => /\p{sc=Arabic}/u.test(text) && /\w/.test(translation))).toBe(
    true,
  );
});

test('ranges are named in the language and digits of the interface', async () => {
  await loadLocale('en');
  expect(rangeLabel(currentLocale(), partRange('page', 604))).toBe('Al-Ikhlas 1 – An-Nas 6');
  await loadLocale('ar');
  expect(rangeLabel(currentLocale(), partRange('page', 2))).toBe('البقرة ١–٥');
});
