import { verseById, type VerseRange } from '@/lib/quran';
import type { Language } from '@/locales';
import { query } from '@/platform/database';
import type { SqlValue } from '@/platform/database/types';

export type Title = Record<Language, string>;
export type DhikrKind = 'remembrance' | 'supplication';

export interface Dhikr {
  id: number;
  /** The slug of its category. */
  category: string;
  categoryTitle: Title;
  text: string;
  translation: string | null;
  /** The text is Uthmani, for Amiri Quran. */
  quranic: boolean;
  repeat: number;
  /** The sources give English references for morning and evening only. */
  reference: { ar: string | null; en: string | null };
  verses: VerseRange | null;
  /** Null for one that needs its occasion to make sense. */
  kind: DhikrKind | null;
}

export interface Category {
  slug: string;
  title: Title;
  /** Further words that the filter accepts. */
  keywords: string;
  group: string;
  groupTitle: Title;
  size: number;
}

interface Titled {
  title_ar: string;
  title_en: string;
}

interface DhikrRow
  extends Titled, Pick<Dhikr, 'id' | 'category' | 'text' | 'translation' | 'repeat' | 'kind'> {
  quranic: number;
  reference: string | null;
  reference_en: string | null;
  first_verse: number | null;
  last_verse: number | null;
}

async function loadAdhkar(where: string, params: SqlValue[]): Promise<Dhikr[]> {
  const rows = await query<DhikrRow>(
    'adhkar',
    `SELECT d.id, category, text, translation, quranic, repeat, reference, reference_en, first_verse,
       last_verse, kind, title_ar, title_en
     FROM dhikr d JOIN adhkar_category c ON slug = category WHERE ${where} ORDER BY c.position, d.position`,
    params,
  );
  return rows.map(({ title_ar, title_en, reference, reference_en, first_verse, last_verse, ...row }) => ({
    ...row,
    categoryTitle: { ar: title_ar, en: title_en },
    quranic: row.quranic === 1,
    reference: { ar: reference, en: reference_en },
    verses: first_verse && last_verse ? { from: verseById(first_verse), to: verseById(last_verse) } : null,
  }));
}

/** Empty if there is no such category. */
export function loadCategoryAdhkar(slug: string): Promise<Dhikr[]> {
  return loadAdhkar('category = ?', [slug]);
}

/** In the book's order. Ids that this build lacks are left out. */
export function loadAdhkarByIds(ids: readonly number[]): Promise<Dhikr[]> {
  return loadAdhkar('d.id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
}

/** Adhkar that stand on their own, each text once, of at most `maxLength` characters with their vowels. */
export function loadShortAdhkar(maxLength: number): Promise<(Dhikr & { kind: DhikrKind })[]> {
  return loadAdhkar(
    'd.id IN (SELECT min(id) FROM dhikr WHERE kind IS NOT NULL AND length(text) <= ? GROUP BY text)',
    [maxLength],
  ) as Promise<(Dhikr & { kind: DhikrKind })[]>;
}

export async function loadCategories(): Promise<Category[]> {
  const rows = await query<
    Titled & Pick<Category, 'slug' | 'keywords' | 'group' | 'size'> & { group_ar: string; group_en: string }
  >(
    'adhkar',
    `SELECT slug, c.title_ar, c.title_en, keywords, key AS "group", g.title_ar AS group_ar,
       g.title_en AS group_en, (SELECT count(*) FROM dhikr WHERE category = slug) AS size
     FROM adhkar_category c JOIN adhkar_group g ON key = group_key ORDER BY position`,
  );
  return rows.map(({ title_ar, title_en, group_ar, group_en, ...row }) => ({
    ...row,
    title: { ar: title_ar, en: title_en },
    groupTitle: { ar: group_ar, en: group_en },
  }));
}

export function categoryHref(slug: string): string {
  return `/adhkar/${slug}`;
}

export function dhikrHref({ id, category }: Pick<Dhikr, 'id' | 'category'>): string {
  return `${categoryHref(category)}?dhikr=${id}`;
}
