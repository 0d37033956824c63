import * as z from 'zod/mini';

import { verseAt, VERSE_COUNT, type Verse } from '@/lib/quran';

import type { TafsirBook } from './books';

export interface SourceRow {
  verse: Verse;
  text: string;
}

/** One explanation, of one verse or of several together. */
export interface Entry {
  from: Verse;
  to: Verse;
  text: string;
}

const verseList = z.array(z.object({ sura: z.int(), aya: z.int(), text: z.string() }));
const bySurah = z.object({ tafsir: z.array(z.array(z.string())) });
const surahFile = z.object({
  ayahs: z.array(z.object({ surah: z.int(), ayah: z.int(), text: z.string() })),
});

function row(surah: number, ayah: number, text: string): SourceRow {
  const verse = verseAt(surah, ayah);
  if (!verse) throw new Error(`The Quran has no verse ${surah}:${ayah}`);
  return { verse, text };
}

const READERS: Record<TafsirBook['layout'], (json: unknown) => SourceRow[]> = {
  verseList: (json) => verseList.parse(json).map(({ sura, aya, text }) => row(sura, aya, text)),
  bySurah: (json) =>
    bySurah.parse(json).tafsir.flatMap((texts, s) => texts.map((text, a) => row(s + 1, a + 1, text))),
  surahFiles: (json) => surahFile.parse(json).ayahs.map(({ surah, ayah, text }) => row(surah, ayah, text)),
};

/** A file's rows in the Quran's order. It throws on any other shape. */
export function readRows(layout: TafsirBook['layout'], json: unknown): SourceRow[] {
  return READERS[layout](json).sort((a, b) => a.verse.id - b.verse.id);
}

/** Tazkirul Quran has Windows-1252 punctuation moved into the private use area, where no font draws it. */
const MISPLACED: Record<string, string> = { '\uE028': '(', '\uE029': ')', '\uE092': '’', '\uE097': '—' };

/** Text without markup, with one line break between paragraphs. A lone "<" is text. */
export function plainText(source: string): string {
  return source
    .replace(/<\/?(br|p|div|h\d)\b[^<>]*>/gi, '\n')
    .replace(/<\/?[a-z][^<>]*>/gi, '')
    .replace(/[\uE028\uE029\uE092\uE097]/g, (sign) => MISPLACED[sign] ?? sign)
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .join('\n');
}

/** Makes plain entries, joining neighbours that repeat one text. It throws unless the rows are every verse, once and in order. */
export function createGrouper(): { add(row: SourceRow): Entry | null; end(): Entry } {
  let open: Entry | null = null;
  let lastSource = '';
  return {
    /** Gives the entry that this row closes, if any. */
    add({ verse, text: source }) {
      const text = open && source === lastSource ? open.text : plainText(source);
      lastSource = source;
      if (verse.id !== (open?.to.id ?? 0) + 1) throw new Error(`Verse ${verse.key} is out of place`);
      const closed = open?.text === text ? null : open;
      // Tazkirul Quran fills the unexplained end of a surah with the next surah's opening; that end gets none.
      const from = open && !closed && verse.ayah > 1 ? open.from : verse;
      open = { from, to: verse, text };
      return closed;
    },
    end() {
      if (open?.to.id !== VERSE_COUNT) throw new Error('Verses are missing');
      return open;
    },
  };
}
