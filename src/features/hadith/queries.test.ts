import fc from 'fast-check';

import { foldText } from '@/lib/fold';
import { describeWithMirror, readMirrored } from '@/testing/mirror';

import pin from '../../../scripts/content/hadith/pins.json';
import {
  findByNumber,
  LAST_HADITH_NUMBER,
  loadBook,
  loadBooks,
  loadHadithDetail,
  loadHadithsByIds,
  loadShortHadiths,
} from './queries';

test('an unknown id finds nothing', async () => {
  expect(await loadHadithsByIds([999_999])).toEqual([]);
  expect(await loadHadithDetail(999_999)).toBeNull();
});

describeWithMirror('Bukhari', () => {
  const loadAll = async () =>
    (await Promise.all((await loadBooks()).map((book) => loadBook(book.number)))).flatMap(
      (book) => book.hadiths,
    );

  test('97 books hold 7,277 hadiths in the standard order', async () => {
    const numbers = (await loadAll()).map(({ number }) => number);
    expect(await loadBooks()).toHaveLength(97);
    expect(numbers).toHaveLength(7277);
    expect(numbers).toEqual([...numbers].sort((a, b) => a - b));
  });

  test('every hadith has the letters and vowels of its source row, under an id made of its place', async () => {
    const letters = (text) => text.replace(/[^\u0621-\u0652]/g, '');
    const unspaced = (text) => text.replace(/\s/g, '');
    const source = Object.keys(pin.files).flatMap((file) => {
      const { bookNumber, hadiths } = JSON.parse(readMirrored(pin.base + file).toString());
      return hadiths.map((row) => [
        bookNumber * 1000 + row.inBookHadithNumber,
        row.hadithNumber,
        letters(row.arabic),
        unspaced(row.english),
      ]);
    });
    const built = new Map(
      (await loadAll()).map((row) => [
        row.id,
        [row.id, row.number, letters(row.text), unspaced(row.translation)],
      ]),
    );
    expect(source.filter((row) => String(row) !== String(built.get(row[0])))).toEqual([]);
  });

  test('any standard number finds a hadith that carries it', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: LAST_HADITH_NUMBER }), async (number) => {
        const found = await findByNumber(number);
        expect(found.length).toBeGreaterThan(0);
        expect(found.every((hadith) => hadith.number <= number && number <= hadith.lastNumber)).toBe(true);
      }),
    ));

  test.each([
    [273, 272],
    [301, 299],
    [5711, 5709],
  ])('number %i shares the row of %i', async (typed, number) => {
    expect(await findByNumber(typed)).toMatchObject([{ number }]);
  });

  test('previous and next cross books, follow the standard order and stop at the ends', async () => {
    expect(await loadHadithDetail(1001)).toMatchObject({ previousId: null, nextId: 1002 });
    expect(await loadHadithDetail(1007)).toMatchObject({ nextId: 2001, book: { titleEn: 'Revelation' } });
    expect(await loadHadithDetail(61136)).toMatchObject({ nextId: 61138 });
    const [last] = await findByNumber(LAST_HADITH_NUMBER);
    expect(await loadHadithDetail(last.id)).toMatchObject({ nextId: null });
  });

  test('a short saying is a run of its own hadith, without the chain', async () => {
    const sayings = await loadShortHadiths(160);
    const hadiths = await loadHadithsByIds(sayings.map(({ id }) => id));
    expect(sayings.length).toBeGreaterThan(15);
    for (const { id, text, translation } of sayings) {
      const whole = hadiths.find((hadith) => hadith.id === id);
      expect(whole.text).toContain(text);
      expect(whole.translation).toContain(translation);
      expect(foldText(text)).not.toContain('حدثنا');
      expect(Math.max(text.length, translation.length)).toBeLessThanOrEqual(160);
    }
  });
});
