import fc from 'fast-check';

import { notify } from '@/components/toast';
import { loadVerses } from '@/features/quran/verse-text';
import { foldText } from '@/lib/fold';
import { VERSE_COUNT, verseById, verseByKey, versesIn } from '@/lib/quran';
import { loadLocale } from '@/locales';
import { loadSaved, useSavedStatus } from '@/platform/saved';
import { disk } from '@/testing/fake-async-storage';

import { openingWords } from './opening-words';
import { sortBookmarks } from './order';
import { addBookmark, editBookmark, NOTE_LIMIT, removeBookmark, useBookmarks } from './store';

jest.mock('@/components/toast', () => ({ notify: jest.fn() }));

const kursi = verseByKey('2:255');
const quran = { from: verseById(1), to: verseById(VERSE_COUNT) };
const saved = () => useBookmarks.getState()[kursi.key];
const undo = () => jest.mocked(notify).mock.lastCall[1].onPress();

beforeAll(() => Promise.all([loadSaved(), loadLocale('en')]));
beforeEach(() =>
  useBookmarks.update((all) => Object.fromEntries(Object.keys(all).map((key) => [key, undefined]))),
);

test('bookmarking a verse again keeps its one bookmark, note and colour, and makes it the newest', () => {
  editBookmark(kursi, { note: 'After each prayer', color: 'green', createdAt: 1 });
  addBookmark(kursi);
  expect(Object.keys(useBookmarks.getState())).toEqual(['2:255']);
  expect(saved()).toMatchObject({ note: 'After each prayer', color: 'green' });
  expect(saved().createdAt).toBeGreaterThan(1);
});

test('a note past the limit is refused', () => {
  editBookmark(kursi, { note: 'a'.repeat(NOTE_LIMIT) });
  editBookmark(kursi, { note: 'b'.repeat(NOTE_LIMIT + 1) });
  expect(saved().note).toBe('a'.repeat(NOTE_LIMIT));
});

test('undo brings a bookmark back as it was, unless a newer note would be lost', () => {
  const old = { note: 'old', color: 'red', createdAt: 1 };
  editBookmark(kursi, old);
  removeBookmark(kursi);
  expect(saved()).toBeUndefined();
  undo();
  expect(saved()).toEqual(old);

  removeBookmark(kursi);
  editBookmark(kursi, { note: 'new' });
  undo();
  expect(saved().note).toBe('new');
});

test("every verse can hold a full Arabic note within Android's storage limits", async () => {
  const bookmark = { color: 'purple', note: 'ع'.repeat(NOTE_LIMIT), createdAt: Date.now() };
  useBookmarks.update(Object.fromEntries(versesIn(quran).map(({ key }) => [key, bookmark])));
  editBookmark(kursi, { color: 'blue' });
  await new Promise((resolve) => setTimeout(resolve));
  expect(useSavedStatus.getState().trouble).toBeNull();
  expect([...disk.values.keys()].filter((key) => key.startsWith('saved/bookmarks/'))).toHaveLength(
    VERSE_COUNT,
  );
  expect(JSON.parse(disk.values.get('saved/bookmarks/2:255')).data).toEqual({ ...bookmark, color: 'blue' });
});

test('either order holds every bookmark once', () => {
  const ids = fc.uniqueArray(fc.integer({ min: 1, max: VERSE_COUNT }));
  fc.assert(
    fc.property(ids, (added) => {
      const all = Object.fromEntries(added.map((id, createdAt) => [verseById(id).key, { createdAt }]));
      const sorted = (order) => sortBookmarks(all, order).map(({ id }) => id);
      expect(sorted('date')).toEqual([...added].reverse());
      expect(sorted('mushaf')).toEqual([...added].sort((a, b) => a - b));
    }),
  );
});

test('opening words are whole words of the verse, and never stop inside a negation', async () => {
  const wrong = (await loadVerses(quran)).filter(({ text }) => {
    const opening = openingWords(text, 19);
    const words = opening.replace('\u00A0…', '');
    const whole = text.replace('\u06DE ', '');
    if (opening === words) return words !== whole;
    return !whole.startsWith(`${words} `) || /(^| )(لا|اله|الا)$/.test(foldText(words));
  });
  expect(wrong.map(({ verse }) => verse.key)).toEqual([]);
});
