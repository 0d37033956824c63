import { verseById, type Verse, type VerseRange } from '@/lib/quran';
import { query } from '@/platform/database';

export interface VerseText {
  verse: Verse;
  /** Uthmani script, for Amiri Quran. */
  text: string;
  translation: string;
}

export async function loadVerses({ from, to }: VerseRange): Promise<VerseText[]> {
  const rows = await query<{ id: number; text: string; translation: string }>(
    'quran',
    'SELECT id, text, translation FROM verse WHERE id BETWEEN ? AND ? ORDER BY id',
    [from.id, to.id],
  );
  return rows.map(({ id, ...texts }) => ({ verse: verseById(id), ...texts }));
}
