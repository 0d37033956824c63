import { partOf, surahByNumber, type Verse, type VerseRange } from '@/lib/quran';
import type { Locale } from '@/locales';

export function surahName(t: Locale, surah: number): string {
  return surahByNumber(surah).name[t.language];
}

/** "Al-Baqarah 255" */
export function verseLabel(t: Locale, { surah, ayah }: Verse): string {
  return `${surahName(t, surah)} ${t.n(ayah)}`;
}

/** "Al-Baqarah 1–5", or both names where the range crosses surahs. */
export function rangeLabel(t: Locale, { from, to }: VerseRange): string {
  const start = verseLabel(t, from);
  if (from === to) return start;
  return from.surah === to.surah ? `${start}–${t.n(to.ayah)}` : `${start} – ${verseLabel(t, to)}`;
}

/** "¼ Hizb 5" */
export function quarterLabel(t: Locale, verse: Verse): string {
  return t.quran.hizbQuarter(partOf('hizb', verse), (partOf('quarter', verse) - 1) % 4);
}
