import { verseByKey } from '@/lib/quran';
import { currentLocale, loadLocale } from '@/locales';

import { shareTextOf } from './share-text';
import { loadVerses } from './verse-text';

async function shared(language, from, to) {
  await loadLocale(language);
  const range = { from: verseByKey(from), to: verseByKey(to) };
  const verses = await loadVerses(range);
  return [shareTextOf(currentLocale(), range, verses), ...verses.map(({ text }) => text)];
}

test('a verse is quoted with its reference and link', async () => {
  const [text, verse] = await shared('en', '2:255', '2:255');
  expect(text).toBe(`«${verse}» [Al-Baqarah 255]\nhttps://quran.com/2/255`);
});

test('a range numbers its verses, and the link keeps Latin digits in Arabic', async () => {
  const [text, one, two] = await shared('ar', '1:1', '1:2');
  expect(text).toBe(`«${one} ﴿١﴾ ${two} ﴿٢﴾» [الفاتحة ١–٢]\nhttps://quran.com/1/1`);
});
