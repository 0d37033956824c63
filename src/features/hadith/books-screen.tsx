import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ContentAbsent, EmptyState } from '@/components/empty-state';
import { Loaded, useLoaded } from '@/components/loaded';
import { NavRow } from '@/components/nav-row';
import { ListScreen } from '@/components/screen';
import { Section } from '@/components/section';
import { IconButton } from '@/components/ui/button';
import { SearchField } from '@/components/ui/field';
import { useLocale } from '@/locales';

import { HadithRow } from './hadith-row';
import { titleOf } from './labels';
import { filterByTitle, LOOKUP_MAX_LENGTH, typedNumber } from './lookup';
import { bookHref, findByNumber, hadithHref, LAST_HADITH_NUMBER, loadBooks } from './queries';

function searchText(text: string): void {
  router.push({ pathname: '/search', params: { scope: 'hadith', q: text.trim() } });
}

function NumberMatches({ number }: { number: number }): ReactElement {
  const t = useLocale();
  const hint = t.common.wholeNumberFrom(1, LAST_HADITH_NUMBER);
  return (
    <Loaded value={useLoaded(findByNumber, number)}>
      {(hadiths) => (
        <Section>
          {hadiths.map((hadith) => (
            <HadithRow key={hadith.id} hadith={hadith} />
          ))}
          {hadiths.length === 0 && <EmptyState icon="search" title={t.hadith.noSuchNumber} hint={hint} />}
        </Section>
      )}
    </Loaded>
  );
}

export function BooksScreen(): ReactElement {
  const t = useLocale();
  const books = useLoaded(loadBooks);
  const [typed, setTyped] = useState('');
  const number = typedNumber(typed);
  const shown = number === null ? filterByTitle(books.data ?? [], typed) : [];

  const openBestMatch = async (): Promise<void> => {
    // NumberMatches runs the same query, and shows its failure.
    const [hadith] = number === null ? [] : await findByNumber(number).catch(() => []);
    if (hadith) router.push(hadithHref(hadith.id));
    else if (shown.length === 1 && shown[0]) router.push(bookHref(shown[0].number));
  };
  const inPlaceOfBooks = ({ length }: unknown[]): ReactElement => {
    if (length === 0) return <ContentAbsent />;
    if (number !== null) return <NumberMatches number={number} />;
    const action = { label: t.hadith.searchText, onPress: () => searchText(typed) };
    return <EmptyState icon="search" title={t.common.noMatches} action={action} />;
  };

  return (
    <ListScreen
      title={t.hadith.collection}
      actions={<IconButton icon="search" label={t.hadith.searchText} onPress={() => searchText(typed)} />}
      header={
        books.data?.length !== 0 && (
          <SearchField
            testID="hadith-find"
            label={t.hadith.find}
            maxLength={LOOKUP_MAX_LENGTH}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={openBestMatch}
          />
        )
      }
      list={{
        data: shown,
        keyExtractor: (book) => String(book.number),
        renderItem: ({ item: book }) => (
          <NavRow
            badge={t.n(book.number)}
            title={titleOf(t, book)}
            detail={t.hadith.span(book.firstNumber, book.lastNumber)}
            onPress={() => router.push(bookHref(book.number))}
          />
        ),
        ListEmptyComponent: <Loaded value={books}>{inPlaceOfBooks}</Loaded>,
      }}
    />
  );
}
