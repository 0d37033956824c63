import { dhikrHref } from '@/features/adhkar/queries';
import { hadithHref } from '@/features/hadith/queries';
import { rangeLabel, verseLabel } from '@/features/quran/labels';
import { verseHref } from '@/features/quran/links';
import { BOOKS, type TafsirId } from '@/features/tafsir/books';
import { tafsirHref } from '@/features/tafsir/links';
import { volumeName } from '@/features/tafsir/volume';
import { verseById } from '@/lib/quran';
import type { Script } from '@/lib/search-key';
import type { Locale } from '@/locales';

import { isBundled, selectFrom, TABLES, type BundledScope, type Hit, type Source } from './search';
import { snippetOf, type Snippet } from './snippet';

export interface Result {
  /** Unique in a list. For a verse it is the verse's key. */
  key: string;
  href: string;
  title: (t: Locale) => string;
  detail?: (t: Locale) => string;
  face: Script | 'quran';
  snippet: Snippet;
}

/** Every source gives its text and keys under these names; the rest is what its label needs. */
interface Row {
  id: number;
  text: string;
  translation?: string | null;
  key?: string;
  arabic?: string;
  latin?: string;
  uthmani?: string | null;
  lengths?: string | null;
  last: number;
  number: number;
  category: string;
  title_ar: string;
  title_en: string;
}

const LABEL_JOINS: Record<BundledScope, { columns: string; join: string }> = {
  quran: { columns: '', join: '' },
  adhkar: { columns: ', category, title_ar, title_en', join: 'JOIN adhkar_category ON slug = category' },
  hadith: { columns: ', t.number, title_ar, title_en', join: 'JOIN hadith_book b ON b.number = book' },
};

function selection(source: Source): string {
  if (!isBundled(source)) {
    const volume = volumeName(source);
    return `id, last, text, key FROM ${volume}.tafsir_entry JOIN ${volume}.tafsir_search USING (id)`;
  }
  const { columns, join } = LABEL_JOINS[source];
  return `s.*, text, translation ${columns} FROM ${TABLES[source]} t JOIN ${TABLES[source]}_search s USING (id) ${join}`;
}

type Label = Omit<Result, 'face' | 'snippet'>;

function tafsirLabel(book: TafsirId, row: Row, { sourceSpan }: Snippet): Label {
  const range = { from: verseById(row.id), to: verseById(row.last) };
  return {
    key: `${book}-${range.from.key}`,
    href: tafsirHref(book, range.from, sourceSpan),
    title: (t) => rangeLabel(t, range),
    detail: (t) => t.tafsir.books[book].title,
  };
}

const storedTitle = (row: Row) => (t: Locale) => row[`title_${t.language}`];

const LABELS: Record<BundledScope, (row: Row) => Label> = {
  quran({ id }) {
    const verse = verseById(id);
    return {
      key: verse.key,
      href: verseHref(verse),
      title: (t) => verseLabel(t, verse),
      detail: (t) => t.quran.page(verse.page),
    };
  },
  adhkar: (row) => ({ key: `dhikr-${row.id}`, href: dhikrHref(row), title: storedTitle(row) }),
  hadith: (row) => ({
    key: `hadith-${row.id}`,
    href: hadithHref(row.id),
    title: (t) => t.hadith.reference(row.number),
    detail: storedTitle(row),
  }),
};

function resultOf({ source, match }: Hit, row: Row): Result {
  const script = isBundled(source) ? (match?.plan.script ?? 'arabic') : BOOKS[source].script;
  const column = match?.column ?? 'arabic';
  const snippet = snippetOf(
    {
      script,
      text: column === 'latin' ? (row.translation ?? '') : row.text,
      key: row[column] ?? '',
      lengths: column === 'arabic' ? (row.lengths ?? null) : null,
    },
    match?.plan.tiers[match.tier],
  );
  return {
    ...(isBundled(source) ? LABELS[source](row) : tafsirLabel(source, row, snippet)),
    face: script === 'arabic' && row.uthmani ? 'quran' : script,
    snippet,
  };
}

/** What the list shows for some hits, in their order. */
export async function loadResults(hits: Hit[]): Promise<Result[]> {
  const sources = [...new Set(hits.map(({ source }) => source))];
  const loaded = await Promise.all(
    sources.map((source) =>
      selectFrom(source)<Row>(`SELECT ${selection(source)} WHERE id IN (SELECT value FROM json_each(?))`, [
        JSON.stringify(hits.filter((hit) => hit.source === source).map(({ id }) => id)),
      ]),
    ),
  );
  return hits.flatMap((hit) => {
    const row = loaded[sources.indexOf(hit.source)]?.find(({ id }) => id === hit.id);
    return row ? resultOf(hit, row) : [];
  });
}
