import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { BadLink, ContentAbsent, EmptyState } from '@/components/empty-state';
import { Loaded, Spinner, useLoaded } from '@/components/loaded';
import { ListScreen, Screen } from '@/components/screen';
import { Segments } from '@/components/ui/chips';
import { SearchField } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import type { TafsirId } from '@/features/tafsir/books';
import { readyBooks, useLibrary } from '@/features/tafsir/library';
import { LIBRARY_HREF } from '@/features/tafsir/links';
import { useLocale } from '@/locales';

import { ResultCard } from './result-card';
import { hasContent, SCOPES, type Scope } from './search';
import { judge, MAX_CHARACTERS } from './typed';
import { useResults } from './use-results';

/** A search starts when typing has paused for this long. */
const PAUSE_MS = 200;

function SearchedBooks({ books }: { books: TafsirId[] }): ReactElement {
  const t = useLocale();
  return (
    <Text variant="small" color="muted">
      {t.search.searchesIn(books.map((id) => t.tafsir.books[id].title))}
    </Text>
  );
}

function Searcher({ initialText, initialScope }: { initialText: string; initialScope: Scope }): ReactElement {
  const t = useLocale();
  const navigation = useNavigation<{ setParams(params: { q: string; scope: Scope }): void }>();
  const [text, setText] = useState(initialText);
  const [paused, setPaused] = useState(initialText);
  const [scope, setScope] = useState(initialScope);
  const library = useLibrary();
  const books = library && scope === 'tafsir' ? readyBooks(library) : [];
  const verdict = judge(text);
  const typed = verdict === 'fine' ? paused : '';
  // This also opens the volume while the user types.
  const present = useLoaded(hasContent, scope);
  const { found, results, loadMore } = useResults(typed, scope, books);

  useEffect(() => {
    const timer = setTimeout(() => {
      setPaused(text);
      if (judge(text) !== 'tooLong') navigation.setParams({ q: text, scope });
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [navigation, text, scope]);

  function status(): ReactNode {
    if (verdict === 'tooLong') {
      return (
        <Text color="danger" role="alert">
          {t.search.tooLong(MAX_CHARACTERS)}
        </Text>
      );
    }
    if (present.data === false) return <ContentAbsent />;
    if (scope === 'tafsir' && books.length === 0) {
      const action = { label: t.search.getTafsir, onPress: () => router.push(LIBRARY_HREF) };
      return library ? (
        <EmptyState icon="library-outline" {...t.search.noTafsir} action={action} />
      ) : (
        <Spinner />
      );
    }
    if (judge(typed) !== 'fine')
      return <EmptyState icon="search" title={t.search.prompt[scope]} hint={t.search.promptHint} />;
    return (
      <Loaded value={found}>
        {({ hits }) =>
          hits.length === 0 ? (
            <EmptyState icon="search" title={t.common.noMatches} hint={t.search.noMatchesHint} />
          ) : (
            <Text variant="label" color="muted" aria-live="polite" testID="search-count">
              {scope === 'quran' ? t.quran.verses(hits.length) : t.search.results(hits.length)}
            </Text>
          )
        }
      </Loaded>
    );
  }

  return (
    <ListScreen
      title={t.search.title}
      header={
        <>
          <SearchField
            testID="search-input"
            label={t.search.field}
            value={text}
            autoFocus={initialText === ''}
            onChangeText={setText}
            onSubmitEditing={() => setPaused(text)}
          />
          <Segments
            label={t.search.scope}
            choices={SCOPES.map((value) => ({ value, label: t.search.scopes[value] }))}
            value={scope}
            onChange={setScope}
          />
          {books.length > 0 && <SearchedBooks books={books} />}
          {status()}
        </>
      }
      list={{
        data: results,
        keyExtractor: ({ key }) => key,
        renderItem: ({ item }) => <ResultCard result={item} />,
        initialNumToRender: 5,
        onEndReached: loadMore,
        onEndReachedThreshold: 1,
      }}
    />
  );
}

export function SearchScreen(): ReactElement {
  const t = useLocale();
  const params = useLocalSearchParams();
  const [text = ''] = [params.q ?? []].flat();
  const [named = 'quran'] = [params.scope || []].flat();
  const scope = SCOPES.find((known) => known === named.trim().toLowerCase());
  if (scope) return <Searcher initialText={text} initialScope={scope} />;
  const action = { label: t.search.prompt.quran, onPress: () => router.setParams({ scope: 'quran' }) };
  return (
    <Screen>
      <BadLink hint={t.search.badScope} action={action} />
    </Screen>
  );
}
