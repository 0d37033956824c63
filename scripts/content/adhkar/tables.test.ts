/** @jest-environment node */
import { createHash } from 'node:crypto';

import { AzkarCollection } from 'islam.js/lib/assets/azkar-collection';
import { Database } from 'node-sqlite3-wasm';

import { foldText } from '@/lib/fold';
import { verseByKey } from '@/lib/quran';
import { describeWithMirror, readMirrored } from '@/testing/mirror';

import { readUthmaniVerses } from '../quran/packages';
import { FIRST_ID, readBook, readOfflineBook } from './book';
import { CORRECTIONS } from './corrections';
import { phrasesOf } from './phrases';
import pins from './pins.json';
import { writeTables } from './tables';
import { RESPELLINGS } from './tidy';

const read = (pin, file) => JSON.parse(new TextDecoder().decode(readMirrored(pin.base + file)));
const mirrored = { json: async (pin, file) => read(pin, file) };

function rowsOf(book) {
  const db = new Database();
  writeTables(db, book);
  const rows = db.all('SELECT * FROM dhikr ORDER BY category, position');
  db.close();
  return rows;
}

/** Every letter and vowel, in order. */
const letters = (text) => text.replace(/[^\p{L}\p{M}]|\u0640/gu, '');
const englishLetters = (text) => letters(text).toLowerCase().replaceAll('ʿ', 'aa');
const respelt = (text) => RESPELLINGS.reduce((result, pair) => result.replace(...pair), text);
const verses = readUthmaniVerses();

const NUMBERS = [
  [/اربعا وثلاثين/, 34],
  [/ثلاثا وثلاثين/, 33],
  [/ثلاثا|ثلاث مرات/, 3],
  [/سبع مرات/, 7],
  [/عشر مرا[تر]/, 10],
  [/مايه (مره|تسبيحه)/, 100],
];
const statedCount = (text) => NUMBERS.find(([words]) => words.test(foldText(text)))?.[1];

/** Narrations that mention a number, and 138, whose number is that of the spitting. */
const NOT_A_COUNT = [138, 195, 236, 249, 253, 254, 255, 258].map((id) => `hisn ${id}`);

function entriesOf(book, rows) {
  return [...book.chapters.values()]
    .flatMap(({ entries }) => entries)
    .map((entry) => ({ entry, cards: rows.filter(({ id }) => id >= entry.id && id < entry.id + 10) }));
}

function expectStatedCounts(book, rows, skipped = () => false) {
  const cards = entriesOf(book, rows)
    .filter(({ entry }) => !skipped(entry))
    .flatMap(({ entry, cards }) => cards.map((card) => ({ ...card, name: entry.name })));
  expect(cards.map(({ id, repeat }) => [id, repeat])).toEqual(
    cards.map(({ id, text, name }) => [id, NOT_A_COUNT.includes(name) ? 1 : (statedCount(text) ?? 1)]),
  );
  expect(cards.filter(({ repeat }) => repeat > 1).length).toBeGreaterThanOrEqual(15);
}

test('no entry has two corrections', () => {
  const names = CORRECTIONS.flatMap(({ entries }) => entries);
  expect(new Set(names).size).toBe(names.length);
});

describeWithMirror('the adhkar, against the files that they come from', () => {
  let book, rows, asellam, originals;
  const card = (id) => rows.find((row) => row.id === id);
  const correctionOf = (name) => CORRECTIONS.find(({ entries }) => entries.includes(name));

  beforeAll(async () => {
    book = await readBook(mirrored);
    rows = rowsOf(book);
    asellam = Object.values(read(pins.asellam, 'hisn.json')).map(({ Adhkar }) => Adhkar);
    const english = read(pins.daily, 'en.json');
    const base = read(pins.base, 'husn_en.json')
      .English.filter(({ ID }) => ID !== 27)
      .flatMap(({ TEXT }) => TEXT)
      .map((item) => ({
        name: `hisn ${item.ID}`,
        id: item.ID * 10,
        arabic: item.ARABIC_TEXT ?? item.Text,
        english: item.TRANSLATED_TEXT ?? '',
        count: item.REPEAT,
      }));
    const daily = read(pins.daily, 'ar.json').flatMap((item, index) =>
      [item.type !== 2 && FIRST_ID.morning, item.type !== 1 && FIRST_ID.evening]
        .filter(Boolean)
        .map((first) => ({
          name: `daily ${item.order}`,
          id: first + item.order * 10,
          arabic: item.content,
          english: english[index].translation,
          count: item.count,
          stated: item.count_description,
        })),
    );
    originals = [...base, ...daily];
  });

  test('morning has 26 and evening 24, and the prayer upon the Prophet is 10 with its own reference', () => {
    const morning = rows.filter(({ category }) => category === 'morning');
    expect([morning.length, rows.filter(({ category }) => category === 'evening').length]).toEqual([26, 24]);
    expect(morning.filter(({ text }) => foldText(text).includes('صل وسلم'))).toMatchObject([
      {
        repeat: 10,
        reference: expect.stringContaining('الطبراني'),
        reference_en: expect.stringContaining('Tabarani'),
      },
    ]);
  });

  test('every card equals its source, letter for letter, in all that no correction changes', () => {
    expect(originals).toHaveLength(243 + 26 + 24);
    for (const { name, id, arabic, english, count } of originals) {
      const [recipe] = correctionOf(name)?.cards ?? [{}];
      if (!recipe.arabic) expect([name, letters(card(id).text)]).toEqual([name, letters(arabic)]);
      if (!recipe.english)
        expect(englishLetters(card(id).translation)).toBe(englishLetters(respelt(english)));
      if (!recipe.count) expect([name, card(id).repeat]).toEqual([name, count]);
    }
  });

  test('a corrected card has only words of its sources, and a split loses none', () => {
    for (const { name, id, arabic } of originals) {
      const recipes = correctionOf(name)?.cards ?? [];
      const pieces = recipes.flatMap((recipe) => recipe.arabic ?? []);
      if (pieces.length === 0) continue;
      const text = recipes.map((_, part) => card(id + part).text).join(' ');
      if (!pieces.some((piece) => piece.asellam || piece.verses)) expect(letters(text)).toBe(letters(arabic));
      const { first_verse: first, last_verse: last } = card(id);
      const sources = [
        arabic,
        ...pieces.flatMap(({ asellam: place }) => (place ? asellam[place[0]][place[1]].Text : [])),
        ...(first ? [verses[0], ...verses.slice(first - 1, last)].map((verse) => verse.text) : []),
      ];
      const known = new Set(
        sources
          .join(' ')
          .split(/[^\p{L}\p{M}]+/u)
          .map(letters),
      );
      const words = text.split(/[^\p{L}\p{M}]+/u).map(letters);
      expect([name, words.filter((word) => word && !known.has(word))]).toEqual([name, []]);
    }
  });

  test('a correction of vowels, or from the verse table, keeps the words', () => {
    // Uthmani spelling drops weak letters and a doubled lam.
    const skeleton = (text) =>
      foldText(text.replaceAll('ﷺ', 'صلى الله عليه وسلم'))
        .replace(/[^بت-ه]/g, '')
        .replace(/ل+/g, 'ل');
    const changed = originals.filter(({ name }) => correctionOf(name)?.cards.length === 1);
    const differing = changed.filter(({ id, arabic }) => skeleton(card(id).text) !== skeleton(arabic));
    // These gain a basmala, or lose a bracketed surah name.
    expect(new Set(differing.map(({ name }) => name))).toEqual(
      new Set(['daily 3', 'daily 4', 'daily 5', 'daily 6']),
    );
  });

  test('each count is the number that its own text states', () => {
    // Morning and evening state theirs in a field, and 114 in its English.
    expectStatedCounts(book, rows, ({ name }) => name.startsWith('daily') || name === 'hisn 114');
    expect([1140, 1141, 1142, 1143].map((id) => card(id).repeat)).toEqual(
      [1140, 1141, 1142, 1143].map((id) => (/three times/i.test(card(id).translation) ? 3 : 1)),
    );
    const words = { مره: 1, ثلاث: 3, اربع: 4, سبع: 7, عشر: 10, مايه: 100, ميه: 100 };
    for (const { id, stated } of originals.filter((original) => original.stated)) {
      expect([id, card(id).repeat]).toEqual([id, words[foldText(stated).split(' ')[0]]]);
    }
  });

  test('every card has a reference, and no leftover of the sources’ markup', () => {
    expect(rows.filter((row) => !row.reference && !row.first_verse)).toEqual([]);
    expect(rows.filter((row) => !row.translation).map(({ id }) => id)).toEqual([2550]);
    expect(rows.filter(({ text }) => /\(\(|\)\)|[{}]/.test(text))).toEqual([]);
    expect(rows.filter(({ translation }) => /AA|\bangles|<<|not invited/.test(translation ?? ''))).toEqual(
      [],
    );
  });

  test('ids still name the same texts, since favourites are saved by id', () => {
    expect([10, 691, 1062, 2670, 10290, 20290].map((id) => card(id).category)).toEqual([
      'waking',
      'after-prayer',
      'sleep',
      'nightfall',
      'morning',
      'evening',
    ]);
    const places = rows.map(({ id, category }) => `${id} ${category}`).join();
    expect(createHash('sha256').update(places).digest('hex').slice(0, 12)).toMatchInlineSnapshot(
      `"7d279ad34d17"`,
    );
  });

  test('the offline book shares only the ids of verses, and has the same tasbih phrases', () => {
    const offline = readOfflineBook();
    const shared = rowsOf(offline).filter(({ id }) => card(id));
    expect(shared).toHaveLength(25 + 42);
    expect(shared).toEqual(shared.map(({ id }) => card(id)));
    expect(
      phrasesOf(offline)
        .slice(0, -1)
        .map(({ key, text }) => [key, foldText(text)]),
    ).toEqual(
      phrasesOf(book)
        .slice(0, -1)
        .map(({ key, text }) => [key, foldText(text)]),
    );
  });

  test('the offline book’s entries line up with those of the base, so corrections reach the right ones', () => {
    const base = new Map(originals.map(({ name, arabic }) => [name, foldText(arabic).split(' ')]));
    for (const { entries } of readOfflineBook().chapters.values()) {
      for (const { name, arabic } of entries.filter((entry) => base.has(entry.name))) {
        const missing = base.get(name).filter((word) => !foldText(arabic).includes(word));
        expect([name, missing.length <= base.get(name).length / 4]).toEqual([name, true]);
      }
    }
  });

  test('a source with an item missing stops the build, by name', async () => {
    const short = {
      json: async (pin, file) => (file === 'ar.json' ? read(pin, file).slice(1) : read(pin, file)),
    };
    await expect(readBook(short)).rejects.toThrow(
      'Morning-And-Evening-Adhkar-DB: expected 26 morning adhkar, found 25',
    );
  });
});

describe('with no network', () => {
  const book = readOfflineBook();
  const rows = rowsOf(book);

  test('morning is that of islam.js, with its counts and without tatweel', () => {
    const morning = rows.filter(({ category }) => category === 'morning');
    expect(morning.map(({ text, repeat }) => [letters(text), repeat])).toEqual(
      Object.values(AzkarCollection)[0].map(({ zikr, count }) => [letters(zikr), Number(count)]),
    );
    expect(morning.filter(({ id, text }) => id < FIRST_ID.offline || text.includes('\u0640'))).toEqual([]);
  });

  test('each count is the number that its own text states', () => {
    // islam.js leaves 114 in one piece, and has the count of 148 in its field only.
    expectStatedCounts(book, rows, ({ name }) => /^offline|^hisn (114|148)$/.test(name));
  });

  test('the tasbih has its eight phrases', () => {
    const phrases = phrasesOf(book);
    expect(new Set(phrases.map(({ text }) => text)).size).toBe(8);
    for (const { text } of phrases) expect(text).toMatch(/^[\u0621-\u0652 ]+$/);
  });

  test('Quranic supplications and the prophets’ prayers are their verses, whole', () => {
    const passages = rows.filter(({ category }) => /^(quranic|prophet-)/.test(category));
    expect(passages).toHaveLength(25 + 42);
    for (const { text, first_verse: first, last_verse: last } of passages) {
      expect(letters(text)).toBe(
        letters(
          verses
            .slice(first - 1, last)
            .map((verse) => verse.text)
            .join(''),
        ),
      );
    }
    expect(passages.find(({ category }) => category === 'prophet-yunus').first_verse).toBe(
      verseByKey('21:87').id,
    );
  });
});
