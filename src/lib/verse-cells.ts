import { toArabicDigits } from './digits';

/** What takes room on a line of the Mushaf: a word with its pause sign, an ornament, or the verse's number. */
export interface VerseCell {
  text: string;
  /** The pause sign that stands above the word's end. */
  sign?: string;
  /** Counted from 0, as word timings count. Null for an ornament or the number. */
  word: number | null;
}

export const PAUSE_SIGN = /^[\u06D6-\u06DC]$/;
/** The signs of a hizb quarter and of a prostration. */
const ORNAMENT = /^[\u06DE\u06E9]$/;

/** The end-of-verse sign with its number, which Amiri Quran draws as one ornament. */
export function verseMarker(ayah: number): string {
  return `\u06DD${toArabicDigits(ayah)}`;
}

export function verseCells(text: string, ayah: number): VerseCell[] {
  const cells: VerseCell[] = [];
  let words = 0;
  for (const token of text.split(' ')) {
    const previous = cells.at(-1);
    if (previous && PAUSE_SIGN.test(token)) previous.sign = (previous.sign ?? '') + token;
    else cells.push({ text: token, word: ORNAMENT.test(token) ? null : words++ });
  }
  return [...cells, { text: verseMarker(ayah), word: null }];
}

/** A verse's words as timings count them, each with the signs beside it, so that they join to the whole text. */
export function verseWords(text: string): string[] {
  const tokens = text.split(' ');
  const starts = tokens.flatMap((token, index) =>
    PAUSE_SIGN.test(token) || ORNAMENT.test(token) ? [] : index,
  );
  return starts.map((start, word) => tokens.slice(word === 0 ? 0 : start, starts[word + 1]).join(' '));
}
