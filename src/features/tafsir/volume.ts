import { verseById, type Verse } from '@/lib/quran';
import { queryStored } from '@/platform/database';

import type { TafsirId } from './books';
import type { Entry } from './entries';

/** The version of a stored tafsir's tables and search keys. It is in the file's name and its `user_version`. */
export const TAFSIR_FORMAT = 1;

/** An entry's id is that of its first verse. Keys stand apart, so that a search reads no text. */
export const TAFSIR_SCHEMA = `
  PRAGMA user_version = ${TAFSIR_FORMAT};
  CREATE TABLE tafsir_entry (id INTEGER PRIMARY KEY, last INTEGER NOT NULL, text TEXT NOT NULL);
  CREATE TABLE tafsir_search (id INTEGER PRIMARY KEY, key TEXT NOT NULL)`;

export const volumePrefix = (id: TafsirId): string => `tafsir_${id}_v`;
export const volumeName = (id: TafsirId): string => volumePrefix(id) + TAFSIR_FORMAT;

/** The explanation that covers a verse, or null if the book has none for it. */
export async function loadEntry(book: TafsirId, verse: Verse): Promise<Entry | null> {
  const volume = volumeName(book);
  const [row] = await queryStored<{ id: number; last: number; text: string }>(
    volume,
    `SELECT id, last, text FROM ${volume}.tafsir_entry WHERE id <= ? ORDER BY id DESC LIMIT 1`,
    [verse.id],
  );
  if (!row || row.last < verse.id || row.text === '') return null;
  return { from: verseById(row.id), to: verseById(row.last), text: row.text };
}
