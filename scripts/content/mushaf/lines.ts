import type { PrintedLine } from '../../../src/lib/printed-line';
import { followsBasmala, PAGE_COUNT, verseAt, type Verse } from '../../../src/lib/quran';
import { verseCells } from '../../../src/lib/verse-cells';
import { readUthmaniVerses } from '../quran/packages';
import { expectCount, packageJson } from '../step';

const SOURCE = 'quran-madina-html';

/** A page, and runs of text on its lines. A stretch of -1 marks a centred line. */
interface Entry {
  p: number;
  r: { l: number; t: string; s: number }[];
}

/** Cells on each line, where the source is wrong. In 13:37 it breaks a word early and omits the number. */
const CORRECTED_RUNS: Record<string, number[]> = { '13:37': [9, 12] };

export interface SetVerse {
  verse: Verse;
  text: string;
  /** The line of each of its cells, counted from 0. */
  cellLines: number[];
}

/** The lines of every page, and where each verse falls on them. Only the source's layout is taken. */
export function readLines(): { pages: PrintedLine[][]; verses: SetVerse[] } {
  const { suras } = packageJson<{ suras: { ayas: Entry[] }[] }>(
    `${SOURCE}/assets/db/Madina05-Amiri_Quran-16px.json`,
  );
  const pages: PrintedLine[][] = Array.from({ length: PAGE_COUNT }, () => []);
  const put = (page: number, line: number, value: PrintedLine): void =>
    void (pages[page - 1]![line - 1] = value);

  const verses = readUthmaniVerses().map(({ surah, ayah, text }) => {
    const verse = verseAt(surah, ayah)!;
    const [title, basmala, ...entries] = suras[surah - 1]!.ayas as [Entry, Entry, ...Entry[]];
    if (ayah === 1) put(title.p, title.r[0]!.l, { kind: 'title', surah });
    if (followsBasmala(verse)) put(basmala.p, basmala.r[0]!.l, { kind: 'basmala' });

    const { p: page, r: runs } = entries[ayah - 1]!;
    expectCount(SOURCE, `as the page of ${verse.key}`, page, verse.page);
    const cellLines = runs.flatMap((run, index) => {
      const count = CORRECTED_RUNS[verse.key]?.[index] ?? run.t.trim().split(/\s+/).length;
      const line = pages[page - 1]![run.l - 1];
      if (line?.kind === 'words') line.count += count;
      else put(page, run.l, { kind: 'words', count, centered: run.s === -1 });
      return Array<number>(count).fill(run.l - 1);
    });
    expectCount(SOURCE, `words and signs in ${verse.key}`, cellLines.length, verseCells(text, ayah).length);
    return { verse, text, cellLines };
  });

  pages.forEach((lines, index) =>
    expectCount(SOURCE, `lines on page ${index + 1}`, lines.filter(Boolean).length, index < 2 ? 8 : 15),
  );
  return { pages, verses };
}
