import fc from 'fast-check';

import { foldText } from '@/lib/fold';
import { verseByKey, verseById } from '@/lib/quran';
import { query } from '@/platform/database';
import { describeWithMirror } from '@/testing/mirror';

import { readUthmaniVerses } from '../../../scripts/content/quran/packages';
import { readModernVerses } from '../../../scripts/content/search/modern-spelling';
import { packageJson } from '../../../scripts/content/step';
import { loadResults } from './results';
import { search } from './search';
import { judge } from './typed';

const uthmani = readUthmaniVerses().map(({ text }) => text);
const modern = readModernVerses();
/** The King Fahd Complex's encoding, which many other apps copy from. */
const otherEncoding = packageJson('quran-json/dist/quran_en.json').flatMap(({ verses }) =>
  verses.map(({ text }) => text),
);

const bare = (text) => text.replace(/\p{M}/gu, '');
const wordsOf = (text) => text.split(/\s+/).filter((piece) => foldText(piece) !== '');
const uthmaniOf = (key) => uthmani[verseByKey(key).id - 1];
const keys = async (typed) => (await search(typed, 'quran')).map(({ id }) => verseById(id).key);
const marked = ({ snippet: { text, span } }) => text.slice(span.start, span.end);

describe('the Quran', () => {
  test('check 10: رحمن is found inside words, whatever the diacritics, with الرحمن first', async () => {
    const hits = await search('رحمن', 'quran');
    expect(hits).toHaveLength(64);
    const words = (await loadResults(hits)).map((result) => foldText(marked(result)));
    expect(words.lastIndexOf('الرحمن')).toBeLessThan(words.indexOf('وارحمنا'));
    expect(await keys('رَحْمَنِ')).toEqual(await keys('رحمن'));
  });

  test.each([
    ['يقطعون', ['2:27', '9:121', '13:25']],
    ['قبور', ['22:7', '35:22', '60:13', '82:4', '100:9']],
    ['بسم الله الرحمن الرحيم', ['1:1', '27:30']],
    ['أقصى المدينة', ['28:20', '36:20']],
    ['٢:٢٥٥', ['2:255']],
  ])('%s finds exactly %j', async (typed, expected) => {
    expect((await keys(typed)).sort()).toEqual([...expected].sort());
  });

  test.each([
    ['الصلاة', 61],
    ['إبراهيم', 63],
    ['السماوات', 183],
    ['رب', 1069],
  ])('%s finds %i verses', async (typed, count) => {
    expect(await keys(typed)).toHaveLength(count);
  });

  test.each([
    ['الرحمان', ['1:1']],
    ['آمنوا بالله ورسوله', ['4:136', '57:7']],
    ['امنوا باللّٰہ و رسولہ', ['4:136', '57:7']],
    ['\uFEFF  الحی   القیوم\u200F ', ['2:255']],
    ['ایاک نعبد', ['1:5']],
    ['ياأيها المدثر', ['74:1']],
    ['أين ما تولوا', ['2:115']],
    ['انشاء الله', ['18:69']],
    ['LORD of the Worlds', ['1:2']],
  ])('%s includes %j', async (typed, expected) => {
    expect(await keys(typed)).toEqual(expect.arrayContaining(expected));
  });

  test.each([
    ['السموات', 'السماوات'],
    ['الصلوة', 'الصلاة'],
    ['ابراهيم', 'إبراهيم'],
    ['داود', 'داوود'],
    ['مئة', 'مائة'],
    ['مسؤولا', 'مسئولا'],
    ['رؤوف', 'رءوف'],
    ['شئ', 'شيء'],
    ['جاؤوا', 'جاءوا'],
    ['الجنه', 'الجنة'],
    ['ﷲ الصمد', 'الله الصمد'],
    ['honour', 'honor'],
  ])('%s finds the same verses as %s', async (one, other) => {
    const found = (await keys(one)).sort();
    expect(found.length).toBeGreaterThan(0);
    expect(found).toEqual((await keys(other)).sort());
  });

  test('a match in today’s spelling is marked in the Uthmani text', async () => {
    const results = await loadResults(await search('أقصى المدينة', 'quran'));
    expect(results.map(({ face }) => face)).toEqual(['quran', 'quran']);
    for (const result of results) {
      expect(foldText(marked(result))).toBe('اقصا المدينه');
      expect(uthmaniOf(result.key)).toContain(marked(result));
    }
  });

  test('a verse is found as the app shares it, and with its number', async () => {
    const text = uthmaniOf('112:2');
    for (const pasted of [
      `«${text}» [Al-Ikhlas 2]\nhttps://quran.com/112/2`,
      `${text} \u06DD٢`,
      `${text} ﴿٢﴾`,
      `${text}\u00A0٢`,
    ]) {
      expect(await keys(pasted)).toEqual(['112:2']);
    }
  });

  test('operators and markup are text', async () => {
    for (const typed of ['"', '*', '%', '""', '**', '%%', '__', '[]', '<b>', "'; DROP TABLE verse", 'پچ']) {
      expect(await keys(typed)).toEqual([]);
    }
    expect(await keys('NEAR(')).toEqual(await keys('near'));
    expect(await keys('"mercy*"')).toEqual(await keys('mercy'));
  });

  test('any input gives results whose match can be marked', () =>
    fc.assert(
      fc.asyncProperty(
        fc.string({ unit: fc.constantFrom(...'الوىءؤ ab1*?[]^-$(.~\u0670'), maxLength: 6 }),
        async (typed) => {
          const hits = (await search(typed, 'quran')).slice(0, 3);
          for (const result of await loadResults(hits)) expect(marked(result)).not.toBe('');
        },
      ),
    ));

  test.each([
    ['today’s spelling', modern],
    ['today’s spelling without vowels', modern.map(bare)],
    ['the Mushaf', uthmani],
    ['another encoding of the Mushaf', otherEncoding],
  ])('words taken from any verse in %s find that verse', (_, texts) =>
    fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.nat(6235)),
        fc.nat(),
        fc.integer({ min: 1, max: 5 }),
        async (index, at, count) => {
          const words = wordsOf(texts[index]);
          const typed = words
            .slice(at % words.length)
            .slice(0, count)
            .join(' ');
          fc.pre(judge(typed) === 'fine');
          const hit = (await search(typed, 'quran')).find(({ id }) => id === index + 1);
          expect(hit).toBeDefined();
          const [result] = await loadResults([hit]);
          expect(uthmani[index]).toContain(marked(result));
          expect(Math.abs(wordsOf(marked(result)).length - wordsOf(typed).length)).toBeLessThanOrEqual(2);
        },
      ),
      { numRuns: 150 },
    ),
  );
});

test('the length of a query counts from 2 letters to 200 characters', () => {
  expect(['', ' ر ', 'رَّ', 'رب', 'a'.repeat(200), 'a'.repeat(201)].map(judge)).toEqual([
    'tooShort',
    'tooShort',
    'tooShort',
    'fine',
    'fine',
    'tooLong',
  ]);
});

test('today’s spelling finds a Quranic card of the adhkar', async () => {
  const results = await loadResults(await search('مقيم الصلاة', 'adhkar'));
  expect(results.filter(({ face }) => face === 'quran').map((result) => foldText(marked(result)))).toContain(
    'مقيم الصلوه',
  );
  expect(results[0].href).toMatch(/^\/adhkar\/[\w-]+\?dhikr=\d+$/);
});

describeWithMirror('Bukhari', () => {
  test('a phrase, its translation and a number each find the first hadith', async () => {
    for (const typed of ['انما الاعمال بالنيات', 'reward of deeds depends', '٠١']) {
      expect((await search(typed, 'hadith'))[0].id).toBe(1001);
    }
  });

  test('the sign ﷺ need not be typed, and may be', async () => {
    const count = async (typed) => (await search(typed, 'hadith')).length;
    expect(await count('the Prophet said')).toBeGreaterThan(1000);
    expect(await count('the Prophet (ﷺ) said')).toBe(await count('the Prophet said'));
    expect(await count('قال النبي ﷺ')).toBe(await count('قال النبي صلى الله عليه وسلم'));
  });

  test('a name is found joined or apart', async () => {
    const ids = async (typed) => (await search(typed, 'hadith')).map(({ id }) => id).sort();
    expect((await ids('عبدالله بن عمر')).length).toBeGreaterThan(100);
    expect(await ids('عبدالله بن عمر')).toEqual(await ids('عبد الله بن عمر'));
  });

  test('words taken from any hadith are marked in its text', async () => {
    const rows = await query('hadith', 'SELECT id, text, translation FROM hadith WHERE id % 331 = 1');
    for (const { id, text, translation } of rows) {
      for (const words of [wordsOf(text), wordsOf(translation)]) {
        const typed = words
          .slice(-6, -2)
          .join(' ')
          .replace(/^\(ﷺ\)\S* | \(ﷺ\)\S*$/, '');
        const hits = (await search(typed, 'hadith')).filter((hit) => hit.id === id);
        const [result] = await loadResults(hits);
        expect(foldText(marked(result))).toContain(foldText(typed));
      }
    }
  });
});
