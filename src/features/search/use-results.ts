import { useState } from 'react';

import { useLoaded, type Loadable } from '@/components/loaded';
import { notify } from '@/components/toast';
import type { TafsirId } from '@/features/tafsir/books';
import { currentLocale } from '@/locales';

import { loadResults, type Result } from './results';
import { search, type Hit, type Scope } from './search';

const PAGE = 12;

interface Found {
  hits: Hit[];
  firstPage: Result[];
}

async function find(typed: string, scope: Scope, books: TafsirId[]): Promise<Found> {
  const hits = await search(typed, scope, books);
  return { hits, firstPage: await loadResults(hits.slice(0, PAGE)) };
}

interface Results {
  found: Loadable<Found>;
  results: Result[];
  loadMore: () => void;
}

/** A query's count at once, and its snippets a page at a time. Nothing of an earlier query is ever returned. */
export function useResults(typed: string, scope: Scope, books: TafsirId[]): Results {
  const found = useLoaded(find, typed, scope, books);
  const [paged, setPaged] = useState<{ of: Found; results: Result[] }>();
  const { data } = found;
  const results = (paged?.of === data ? paged?.results : data?.firstPage) ?? [];

  function loadMore(): void {
    if (!data || results.length >= data.hits.length) return;
    loadResults(data.hits.slice(results.length, results.length + PAGE)).then(
      (more) => setPaged({ of: data, results: [...results, ...more] }),
      () => notify(currentLocale().common.loadFailed.title),
    );
  }
  return { found, results, loadMore };
}
