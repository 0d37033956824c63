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

export function verseCells(text: string, ayah: number): VerseCell[] {
  const cells: VerseCell[] = [];
  let words = 0;
  for (const token of text.split(' ')) {
    const previous = cells.at(-1);
    if (previous && PAUSE_SIGN.test(token)) previous.sign = (previous.sign ?? '') + token;
    else cells.push({ text: token, word: ORNAMENT.test(token) ? null : words++ });
  }
  return [...cells, { text: `\u06DD${toArabicDigits(ayah)}`, word: null }];
}
