import { findByNumber, LAST_HADITH_NUMBER } from '@/features/hadith/queries';
import { BOOKS, type TafsirId } from '@/features/tafsir/books';
import { volumeName } from '@/features/tafsir/volume';
import { parseWholeNumber } from '@/lib/digits';
import { parseVerse } from '@/lib/quran';
import { query, queryStored, type VolumeName } from '@/platform/database';

import { findMatches, rank, type KeyColumn, type Match, type Select } from './matches';
import { planFor, type Plan } from './patterns';
import { judge, looksUthmani, phrasesOf } from './typed';

export const SCOPES = ['quran', 'tafsir', 'adhkar', 'hadith'] as const;
export type Scope = (typeof SCOPES)[number];

export type BundledScope = Exclude<Scope, 'tafsir'> & VolumeName;

/** A bundled volume, or one tafsir. */
export type Source = BundledScope | TafsirId;

export interface Hit {
  source: Source;
  id: number;
  /** Null for one found by its number. */
  match: Match | null;
}

export const TABLES: Record<BundledScope, string> = { quran: 'verse', adhkar: 'dhikr', hadith: 'hadith' };

export const isBundled = (source: Source): source is BundledScope => source in TABLES;

export function selectFrom(source: Source): Select {
  return (sql, params) =>
    isBundled(source) ? query(source, sql, params) : queryStored(volumeName(source), sql, params);
}

async function findAll(source: Source, table: string, plans: Plan[], column?: KeyColumn): Promise<Match[]> {
  const found = plans.map((plan) => findMatches(selectFrom(source), table, column ?? plan.script, plan));
  return (await Promise.all(found)).flat();
}

/**
 * The Uthmani spelling leaves out many an alef, so there كتب is also كتاب, and رب stands inside تراب. It is
 * searched only where today's spelling may have missed: for pasted text, or when no whole word was found.
 */
async function findBundled(scope: BundledScope, typed: string, plans: Plan[]): Promise<Match[]> {
  const table = `${TABLES[scope]}_search`;
  const modern = await findAll(scope, table, plans);
  const sure = !looksUthmani(typed) && modern.some(({ tier }) => tier === 0);
  if (scope === 'hadith' || sure) return modern;
  const arabic = plans.filter(({ script }) => script === 'arabic').slice(0, 1);
  const uthmani = await findAll(scope, table, arabic, 'uthmani');
  return [...uthmani.filter(({ tier }) => tier === 0 || modern.length === 0), ...modern];
}

async function numbered(scope: BundledScope, typed: string): Promise<number[]> {
  const verse = scope === 'quran' ? parseVerse(typed) : null;
  if (verse) return [verse.id];
  const number = scope === 'hadith' ? parseWholeNumber(typed, 1, LAST_HADITH_NUMBER) : null;
  return number === null ? [] : (await findByNumber(number)).map(({ id }) => id);
}

const hitsOf = (source: Source, matches: Match[]): Hit[] =>
  rank(matches).map((match) => ({ source, id: match.id, match }));

/** Everything that a query finds, best first. `books` are the tafsirs that the Tafsir scope covers. */
export async function search(typed: string, scope: Scope, books: TafsirId[] = []): Promise<Hit[]> {
  if (judge(typed) !== 'fine') return [];
  const plans = phrasesOf(typed).map(planFor);
  if (scope !== 'tafsir') {
    const ids = await numbered(scope, typed);
    if (ids.length > 0) return ids.map((id) => ({ source: scope, id, match: null }));
    return hitsOf(scope, await findBundled(scope, typed, plans));
  }
  const found = books.map(async (book) => {
    const inScript = plans.filter(({ script }) => script === BOOKS[book].script);
    return hitsOf(book, await findAll(book, `${volumeName(book)}.tafsir_search`, inScript, 'key'));
  });
  const tierOf = ({ match }: Hit): number => match?.tier ?? 0;
  return (await Promise.all(found)).flat().sort((a, b) => tierOf(a) - tierOf(b) || a.id - b.id);
}

/** False in a build that could not get the scope's content. */
export async function hasContent(scope: Scope): Promise<boolean> {
  return scope === 'tafsir' || (await query(scope, `SELECT 1 FROM ${TABLES[scope]} LIMIT 1`)).length > 0;
}
