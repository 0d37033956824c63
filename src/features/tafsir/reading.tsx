import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { Loaded, Spinner, useLoaded, type Loadable } from '@/components/loaded';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChoiceList } from '@/components/ui/choice-list';
import { ArabicText, Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { rangeLabel } from '@/features/quran/labels';
import { loadVerses } from '@/features/quran/verse-text';
import { verseAfter, type Verse } from '@/lib/quran';
import { verseMarker } from '@/lib/verse-cells';
import { useLocale } from '@/locales';

import { BOOKS, TAFSIR_IDS, type TafsirId } from './books';
import { DownloadControl } from './download-control';
import type { Entry } from './entries';
import { EntryText, type Mark } from './entry-text';
import { readyBooks, useLibrary, useTafsirChoice, type Library } from './library';
import { loadEntry } from './volume';

export interface Reading {
  verse: Verse;
  book: TafsirId;
  library: Library | null;
  entry: Loadable<Entry | null>;
  /** While true, the list of titles stands in place of the text. */
  choosing: boolean;
  setChoosing: (choosing: boolean) => void;
  choose: (book: TafsirId) => void;
  goTo: (verse: Verse) => void;
}

async function loadIfReady(book: TafsirId | null, verse: Verse): Promise<Entry | null> {
  return book && loadEntry(book, verse);
}

/** The state of the panel. Without a choice it takes a downloaded title, or else one in the app's language. */
export function useReading(first: Verse, firstBook?: TafsirId): Reading {
  const { language } = useLocale();
  const library = useLibrary();
  const chosen = useTafsirChoice((choice) => choice.chosen);
  const [verse, goTo] = useState(first);
  const [linked, setLinked] = useState(firstBook);
  const [choosing, setChoosing] = useState(false);
  const ready = library ? readyBooks(library) : [];
  const book = linked ?? chosen ?? ready[0] ?? (language === 'ar' ? 'muyassar' : 'tazkirul');
  const loaded = useLoaded(loadIfReady, ready.includes(book) ? book : null, verse);
  const choose = (next: TafsirId): void => {
    useTafsirChoice.update({ chosen: next });
    setLinked(undefined);
    setChoosing(false);
  };
  return { verse, book, library, entry: loaded, choosing, setChoosing, choose, goTo };
}

function VerseCard({ verse }: { verse: Verse }): ReactElement {
  const verses = useLoaded(loadVerses, { from: verse, to: verse });
  return (
    <Card>
      <Loaded value={verses}>
        {([found]) => <ArabicText script="quran">{`${found?.text} ${verseMarker(verse.ayah)}`}</ArabicText>}
      </Loaded>
    </Card>
  );
}

/** The verse and its explanation, or a download in its place, as children of a scrolling view. */
export function ReadingBody({ reading, mark }: { reading: Reading; mark?: Mark }): ReactNode {
  const t = useLocale();
  const { verse, book, library, entry } = reading;
  if (!library) return <Spinner />;
  if (reading.choosing) {
    const choices = TAFSIR_IDS.map((id) => ({
      value: id,
      label: t.tafsir.books[id].title,
      hint: `${t.tafsir.books[id].about} · ${t.tafsir.status[library[id].status]}`,
    }));
    return <ChoiceList label={t.tafsir.choose} choices={choices} value={book} onChange={reading.choose} />;
  }
  const state = library[book];
  if (state.status !== 'ready') {
    return (
      <>
        <Text color="muted">{t.tafsir.downloadHint(t.tafsir.books[book].title)}</Text>
        <DownloadControl id={book} state={state} />
        <VerseCard verse={verse} />
      </>
    );
  }
  return (
    <>
      <VerseCard verse={verse} />
      <Loaded value={entry}>
        {(found) =>
          found ? (
            <>
              {found.from !== found.to && (
                <Text variant="label" color="accent">
                  {t.tafsir.together(rangeLabel(t, found))}
                </Text>
              )}
              <EntryText text={found.text} script={BOOKS[book].script} mark={mark} />
            </>
          ) : (
            <EmptyState icon="book-outline" {...t.tafsir.unexplained} />
          )
        }
      </Loaded>
    </>
  );
}

/** Previous and next verse, around the switch of title. */
export function ReadingControls({ reading }: { reading: Reading }): ReactElement {
  const t = useLocale();
  const { verse, book, choosing, goTo } = reading;
  const [previous, next] = [verseAfter(verse, -1), verseAfter(verse)];
  return (
    <View style={styles.controls}>
      <IconButton
        icon="chevron-back"
        label={t.tafsir.previous}
        disabled={!previous}
        onPress={() => previous && goTo(previous)}
      />
      <Button
        kind="secondary"
        icon={choosing ? 'chevron-down' : 'swap-vertical'}
        label={t.tafsir.books[book].title}
        accessibilityHint={t.tafsir.choose}
        aria-expanded={choosing}
        testID="tafsir-title"
        onPress={() => reading.setChoosing(!choosing)}
        style={styles.title}
      />
      <IconButton
        icon="chevron-forward"
        label={t.tafsir.next}
        disabled={!next}
        onPress={() => next && goTo(next)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  title: { flex: 1, paddingHorizontal: Space.sm },
});
