import { loadVerses } from '@/features/quran/verse-text';
import { sequence } from '@/lib/numbers';
import { verseByKey } from '@/lib/quran';
import { HOUR } from '@/lib/zoned-time';
import { currentLocale, loadLocale } from '@/locales';
import { describeWithMirror } from '@/testing/mirror';

import { drawMessage, loadMessages, MAX_LENGTH, VERSES } from './messages';
import { MESSAGE_TYPES } from './store';

beforeAll(() => loadLocale('en'));

test('every listed verse is sent whole, with its reference and link', async () => {
  const [messages] = await loadMessages(currentLocale(), ['verse'], true);
  const verse = verseByKey('2:152');
  const [{ text, translation }] = await loadVerses({ from: verse, to: verse });
  expect(messages).toHaveLength(VERSES.length);
  expect(messages).toContainEqual({
    title: 'Al-Baqarah 152',
    body: `${text}\n${translation}`,
    href: '/mushaf?verse=2:152',
  });
});

describeWithMirror('with all content', () => {
  test.each([true, false])('each type has a choice of short items (translated: %s)', async (translated) => {
    const lists = await loadMessages(currentLocale(), [...MESSAGE_TYPES], translated);
    expect(lists.map((list) => list.length >= 10)).toEqual([true, true, true, true]);
    for (const { body } of lists.flat()) {
      expect(body.length).toBeLessThanOrEqual(translated ? 2 * MAX_LENGTH + 1 : MAX_LENGTH);
      if (!translated) expect(body).not.toMatch(/[a-z]/i);
    }
  });
});

test.each([1, 6, 24])('draws every %i hours reach all types about evenly, and all items', (hours) => {
  const lists = [10, 20, 40, 50].map((size, type) => sequence(1, size).map((item) => ({ type, item })));
  const draws = sequence(0, 1999).map((slot) => drawMessage(lists, Date.UTC(2027, 0) + slot * hours * HOUR));
  expect(new Set(draws).size).toBe(120);
  for (const type of [0, 1, 2, 3]) {
    expect(Math.abs(draws.filter((draw) => draw.type === type).length - 500)).toBeLessThan(75);
  }
});
