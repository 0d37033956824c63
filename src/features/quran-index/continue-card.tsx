import type { ReactElement } from 'react';

import { NavRow } from '@/components/nav-row';
import { surahName } from '@/features/quran/labels';
import { openPage } from '@/features/quran/links';
import { useReadingPosition } from '@/features/quran/places';
import { partOf, verseById } from '@/lib/quran';
import { useLocale } from '@/locales';

/** Opens the page last read, or the first page before any reading. */
export function QuranContinueCard(): ReactElement {
  const t = useLocale();
  const position = useReadingPosition();
  const verse = position ?? verseById(1);
  const place = [surahName(t, verse.surah), t.quran.page(verse.page), t.quran.juz(partOf('juz', verse))];
  return (
    <NavRow
      testID="continue-quran"
      icon="book"
      fill="selected"
      title={position ? t.quranIndex.continueReading : t.quranIndex.startReading}
      detail={place.join(t.common.separator)}
      onPress={() => openPage(verse.page)}
    />
  );
}
