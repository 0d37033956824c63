import { loadVerses, type VerseText } from '@/features/quran/verse-text';
import type { PrintedLine } from '@/lib/printed-line';
import { partRange, verseById, type Verse } from '@/lib/quran';
import { verseCells, type VerseCell } from '@/lib/verse-cells';
import { query } from '@/platform/database';

export interface PageCell extends VerseCell {
  verse: Verse;
}

export type PageLine = PrintedLine & { cells: PageCell[] };

export interface PageContent {
  page: number;
  verses: VerseText[];
  lines: PageLine[];
  basmala: string;
  /** False in a build that could not download the word boxes. Nothing can then be marked on an image. */
  hasBoxes: boolean;
}

export async function loadPage(page: number): Promise<PageContent> {
  const first = verseById(1);
  const [verses, [basmala], [layout]] = await Promise.all([
    loadVerses(partRange('page', page)),
    loadVerses({ from: first, to: first }),
    query<{ lines: string }>('quran', 'SELECT lines FROM page_layout WHERE page = ?', [page]),
  ]);
  if (!layout || !basmala) throw new Error(`The database lacks page ${page}`);

  const unset = verses.flatMap(({ verse, text }) =>
    verseCells(text, verse.ayah).map((cell) => ({ ...cell, verse })),
  );
  const lines = (JSON.parse(layout.lines) as PrintedLine[]).map((line) => ({
    ...line,
    cells: line.kind === 'words' ? unset.splice(0, line.count) : [],
  }));
  const hasBoxes = lines.some((line) => line.kind === 'words' && line.edges);
  return { page, verses, lines, basmala: basmala.text, hasBoxes };
}
