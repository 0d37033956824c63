import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { Loaded, useLoaded } from '@/components/loaded';
import { ListScreen } from '@/components/screen';
import { SearchField } from '@/components/ui/field';
import { Space } from '@/constants/tokens';
import { parseWholeNumber } from '@/lib/digits';
import { useLocale } from '@/locales';

import { ChapterHeading } from './chapter-heading';
import { HadithRow } from './hadith-row';
import { titleOf } from './labels';
import { filterByTitle, LOOKUP_MAX_LENGTH } from './lookup';
import { Missing } from './missing';
import { loadBook } from './queries';

/** A book's hadiths, under the titles of their chapters. */
export function BookScreen({ number }: { number: string }): ReactElement {
  const t = useLocale();
  const loaded = useLoaded(loadBook, parseWholeNumber(number, 1, Infinity) ?? 0);
  const [typed, setTyped] = useState('');
  const book = loaded.data?.book;
  const hadiths = filterByTitle(loaded.data?.hadiths ?? [], typed);
  return (
    <ListScreen
      title={book && titleOf(t, book)}
      subtitle={book && t.hadith.span(book.firstNumber, book.lastNumber)}
      header={
        book && (
          <SearchField
            label={t.hadith.findChapter}
            maxLength={LOOKUP_MAX_LENGTH}
            value={typed}
            onChangeText={setTyped}
          />
        )
      }
      list={{
        data: hadiths,
        initialNumToRender: 6,
        keyExtractor: ({ id }) => String(id),
        renderItem: ({ item, index }) => (
          <>
            {item.chapter !== hadiths[index - 1]?.chapter && (
              <ChapterHeading hadith={item} numberOfLines={3} style={styles.chapter} />
            )}
            <HadithRow hadith={item} />
          </>
        ),
        ListEmptyComponent: (
          <Loaded value={loaded}>
            {(found) =>
              found ? (
                <EmptyState icon="search" title={t.common.noMatches} />
              ) : (
                <Missing hint={t.hadith.noSuchBook} />
              )
            }
          </Loaded>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({ chapter: { paddingVertical: Space.sm, paddingHorizontal: Space.xs } });
