import { toArabicDigits } from '@/lib/digits';
import type { VerseRange } from '@/lib/quran';
import type { Locale } from '@/locales';

import { rangeLabel } from './labels';
import type { VerseText } from './verse-text';

/** "«verse» [Surah name ayah]" and a link. In a range each verse has its number, and the link is to the first. */
export function shareTextOf(t: Locale, range: VerseRange, verses: VerseText[]): string {
  const { from, to } = range;
  // The Mushaf's own end-of-verse sign needs a font that the receiver may not have.
  const numbered = ({ verse, text }: VerseText): string =>
    from === to ? text : `${text} \uFD3F${toArabicDigits(verse.ayah)}\uFD3E`;
  const quoted = verses.map(numbered).join(' ');
  return `«${quoted}» [${rangeLabel(t, range)}]\nhttps://quran.com/${from.surah}/${from.ayah}`;
}
