import { foldText } from '@/lib/fold';
import { SURAHS, type Surah } from '@/lib/quran';

const letters = (text: string): string => foldText(text).replaceAll(' ', '');

/** Surahs by number, or by a part of the name in either language. */
export function surahsMatching(filter: string): Surah[] {
  const wanted = letters(filter);
  return SURAHS.filter(
    ({ number, name }) =>
      String(number).startsWith(wanted) ||
      letters(name.ar).includes(wanted) ||
      letters(name.en).includes(wanted),
  );
}
