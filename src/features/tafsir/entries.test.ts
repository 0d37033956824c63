import fc from 'fast-check';

import { sequence } from '@/lib/numbers';
import { verseById, VERSE_COUNT } from '@/lib/quran';

import { createGrouper, plainText, readRows } from './entries';
import { paragraphsOf } from './paragraphs';

function group(textOf) {
  const grouper = createGrouper();
  const rows = sequence(1, VERSE_COUNT).map(verseById);
  const closed = rows.flatMap((verse) => grouper.add({ verse, text: textOf(verse) }) ?? []);
  return [...closed, grouper.end()].map(({ from, to, text }) => `${from.key}-${to.key} ${text}`);
}

test('markup is removed, and a lone "<" stays', () => {
  expect(plainText(' one<br>two <b onclick="x()">three</b>\r\n\r\n<p>four</p> 1 < 2 ')).toBe(
    'one\ntwo three\nfour\n1 < 2',
  );
  expect(plainText('Moses\uE092 \uE028staff\uE029')).toBe('Moses’ (staff)');
});

test('neighbours with one text make one entry, also where only white space differs', () => {
  const entries = group(({ surah, ayah }) => `text ${surah}${ayah % 2 ? ' ' : ''}`);
  expect(entries).toHaveLength(114);
  expect([entries[0], entries[113]]).toEqual(['1:1-1:7 text 1', '114:1-114:6 text 114']);
});

test('the end of a surah never gets the next surah’s text', () => {
  const entries = group(({ surah, ayah }) => String(surah === 1 && ayah > 5 ? 2 : surah));
  expect(entries.slice(0, 2)).toEqual(['1:1-1:5 1', '2:1-2:286 2']);
});

test('a missing, repeated or unknown verse is refused', () => {
  const grouper = createGrouper();
  grouper.add({ verse: verseById(1), text: 'a' });
  expect(() => grouper.add({ verse: verseById(1), text: 'a' })).toThrow('out of place');
  expect(() => grouper.add({ verse: verseById(3), text: 'a' })).toThrow('out of place');
  expect(() => grouper.end()).toThrow('missing');
  expect(() => readRows('verseList', [{ sura: 1, aya: 8, text: 'a' }])).toThrow('no verse 1:8');
  expect(() => readRows('bySurah', { tafsir: [[1]] })).toThrow();
});

test('paragraphs keep every word, at its offset, and stay short', () => {
  const piece = fc.constantFrom('word ', 'a longer run of words '.repeat(30), 'end. ', 'line\n');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30, size: 'max' }), (pieces) => {
      const text = plainText(pieces.join(''));
      const paragraphs = paragraphsOf(text);
      expect(paragraphs.map((one) => one.text).join(' ')).toBe(text.replaceAll('\n', ' '));
      for (const { start, text: words } of paragraphs) {
        expect(text.startsWith(words, start)).toBe(true);
        expect(words.length).toBeLessThanOrEqual(1501);
      }
    }),
  );
});
