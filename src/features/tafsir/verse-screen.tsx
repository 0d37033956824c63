import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollViewInstance } from 'react-native';

import { BadLink } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { IconButton } from '@/components/ui/button';
import { Space } from '@/constants/tokens';
import { verseLabel } from '@/features/quran/labels';
import { openVerse } from '@/features/quran/links';
import { parseVerse, rangeHas, type Verse } from '@/lib/quran';
import { useLocale } from '@/locales';

import { TAFSIR_IDS, type TafsirId } from './books';
import { LIBRARY_HREF } from './links';
import type { Span } from './marked-text';
import { ReadingBody, ReadingControls, useReading } from './reading';

interface Props {
  verse: Verse;
  book?: TafsirId;
  span: Span | null;
}

function VerseReader({ verse, book, span }: Props): ReactElement {
  const t = useLocale();
  const reading = useReading(verse, book);
  const scroll = useRef<ScrollViewInstance>(null);
  const scrollTo = (y: number): void => scroll.current?.scrollTo({ y, animated: false });
  useEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [reading.verse, reading.choosing]);
  const entry = reading.entry.data;
  const marked = span && reading.book === book && entry && rangeHas(entry, verse);
  return (
    <Screen
      testID="tafsir-panel"
      title={verseLabel(t, reading.verse)}
      subtitle={t.tafsir.books[reading.book].title}
      scrollRef={scroll}
      actions={
        <IconButton
          icon="book-outline"
          label={t.tafsir.openInMushaf}
          onPress={() => openVerse(reading.verse)}
        />
      }
      footer={<ReadingControls reading={reading} />}
    >
      <ReadingBody
        reading={reading}
        mark={marked ? { ...span, onPlaced: (y) => scrollTo(y - Space.xxl) } : undefined}
      />
    </Screen>
  );
}

export function TafsirVerseScreen(): ReactElement {
  const t = useLocale();
  const params = useLocalSearchParams();
  const verse = parseVerse(String(params.verse));
  const book = TAFSIR_IDS.find((id) => id === String(params.book).trim().toLowerCase());
  const [, start, end] = /^(\d+)-(\d+)$/.exec(String(params.mark)) ?? [];
  if (!verse || (params.book && !book)) {
    return (
      <Screen>
        <BadLink
          hint={verse ? t.tafsir.badBook : t.tafsir.badVerse}
          action={{ label: t.tafsir.library, onPress: () => router.replace(LIBRARY_HREF) }}
        />
      </Screen>
    );
  }
  const span = start && end ? { start: Number(start), end: Number(end) } : null;
  return <VerseReader key={`${verse.key} ${book}`} verse={verse} book={book} span={span} />;
}
