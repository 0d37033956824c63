import { toLatinDigits } from './digits';

/** Letters that writers and keyboards (Arabic, Persian, Urdu) use for one another. */
const SAME_LETTER: Record<string, string> = {
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ے: 'ي',
  ة: 'ه',
  ۃ: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ە: 'ه',
  ک: 'ك',
  ڪ: 'ك',
  ں: 'ن',
};
const VARIANTS = new RegExp(`[${Object.keys(SAME_LETTER).join('')}]`, 'g');

/** Marks (a decomposed hamza among them), invisible characters, tatweel, small letters, apostrophes. */
const IGNORED = /[\p{M}\p{Cf}\u0640\u06E5\u06E6'`‘’ʻʼʾʿ]/gu;

/** Text reduced to what a reader compares: bare lower-case letters and digits, one space between words. */
export function foldText(text: string): string {
  return toLatinDigits(text.normalize('NFKD').replace(IGNORED, ''))
    .replace(VARIANTS, (letter) => SAME_LETTER[letter] ?? letter)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
