import { sequence } from '@/lib/numbers';
import { partCount, partOf, partRange, type Verse } from '@/lib/quran';

export const TABS = ['surah', 'juz', 'page', 'bookmarks'] as const;
export type Tab = (typeof TABS)[number];

export type Row =
  { kind: 'surah' | 'juz' | 'quarter' | 'pages'; number: number } | { kind: 'bookmark'; verse: Verse };

const QUARTERS_IN_JUZ = 8;

export const SURAH_ROWS = sequence(1, partCount('surah')).map((number): Row => ({ kind: 'surah', number }));

/** One grid of pages for each juz. */
export const PAGE_ROWS = sequence(1, partCount('juz')).map((number): Row => ({ kind: 'pages', number }));

/** Each juz, followed by its quarters if it is open. */
export function juzRows(open: readonly number[]): Row[] {
  return sequence(1, partCount('juz')).flatMap((juz): Row[] => {
    const last = juz * QUARTERS_IN_JUZ;
    const quarters = open.includes(juz) ? sequence(last - QUARTERS_IN_JUZ + 1, last) : [];
    return [{ kind: 'juz', number: juz }, ...quarters.map((number): Row => ({ kind: 'quarter', number }))];
  });
}

export function rowKey(row: Row): string {
  return row.kind === 'bookmark' ? row.verse.key : `${row.kind}-${row.number}`;
}

/** A page belongs to the juz of its first verse, as the printed Mushaf labels it. */
function juzOfPage(page: number): number {
  return partOf('juz', partRange('page', page).from);
}

export function pagesOfJuz(juz: number): number[] {
  const { from, to } = partRange('juz', juz);
  return sequence(from.page, to.page).filter((page) => juzOfPage(page) === juz);
}
