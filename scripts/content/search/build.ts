import type { Database } from 'node-sqlite3-wasm';

import { BREAK, packLengths, pieceKeys, piecesOf, searchKey } from '../../../src/lib/search-key';
import { readUthmaniVerses } from '../quran/packages';
import { expectCount, insertRows, type Step } from '../step';
import { alignSpellings, readModernVerses } from './modern-spelling';

interface Source {
  id: number;
  text: string;
  translation: string | null;
  quranic: number;
}

/** The modern spelling of each piece of the given Uthmani text. */
type Respell = (source: Source) => string[];

/**
 * Creates `<table>_search`. For Uthmani text, `arabic` is the key of its modern spelling, `lengths` ties that
 * key to the words shown, and `uthmani` is the key of the text as it stands.
 */
function buildSearchTable(db: Database, table: string, quranic: string, respell?: Respell): void {
  const sources = db.all(
    `SELECT id, text, translation, ${quranic} AS quranic FROM ${table}`,
  ) as unknown as Source[];
  const rows = sources.map((source) => {
    const modern = source.quranic
      ? respell?.(source).map((words) => pieceKeys(words, 'arabic').join(''))
      : null;
    const written = searchKey(source.text, 'arabic');
    return {
      id: source.id,
      arabic: modern ? modern.join('') + BREAK : written,
      latin: searchKey(source.translation ?? '', 'latin'),
      uthmani: modern ? written : null,
      lengths: modern ? packLengths(modern) : null,
    };
  });
  db.exec(`CREATE TABLE ${table}_search (
    id INTEGER PRIMARY KEY, arabic TEXT NOT NULL, latin TEXT NOT NULL, uthmani TEXT, lengths TEXT)`);
  insertRows(db, `${table}_search`, rows);
}

let aligned: { pieces: string[]; modern: string[] }[] | undefined;

function alignedVerses(): NonNullable<typeof aligned> {
  const modern = readModernVerses();
  expectCount('islam.js', 'verses', modern.length, 6236);
  aligned ??= readUthmaniVerses().map(({ text }, index) => ({
    pieces: piecesOf(text),
    modern: alignSpellings(text, modern[index] ?? ''),
  }));
  return aligned;
}

export const buildQuranSearch: Step = ({ db }) => {
  const verses = alignedVerses();
  buildSearchTable(db, 'verse', '1', ({ id, text }) => {
    const modern = verses[id - 1]?.modern ?? [];
    expectCount(`verse ${id}`, 'pieces', modern.length, piecesOf(text).length);
    return modern;
  });
};

/** A card may hold several verses, or part of one, so its words are respelt one by one. */
export const buildAdhkarSearch: Step = ({ db }) => {
  const spellings = new Map(
    alignedVerses().flatMap(({ pieces, modern }) =>
      pieces.flatMap((piece, index) => (modern[index] ? [[piece, modern[index]] as const] : [])),
    ),
  );
  buildSearchTable(db, 'dhikr', 'quranic', ({ text }) =>
    piecesOf(text).map((piece) => spellings.get(piece) ?? piece),
  );
};

export const buildHadithSearch: Step = ({ db }) => buildSearchTable(db, 'hadith', '0');
