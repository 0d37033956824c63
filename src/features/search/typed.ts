import { SCRIPTS, ALPHABETS, searchWords, type Script } from '@/lib/search-key';

export const MIN_LETTERS = 2;
export const MAX_CHARACTERS = 200;

export type Verdict = 'tooShort' | 'tooLong' | 'fine';

/** Vowel marks and invisible characters do not make one letter into two. */
export function judge(typed: string): Verdict {
  if (typed.trim().length > MAX_CHARACTERS) return 'tooLong';
  return typed.replace(/[\s\p{M}\p{Cf}\u0640]/gu, '').length < MIN_LETTERS ? 'tooShort' : 'fine';
}

/** One way to read what was typed. */
export interface Phrase {
  script: Script;
  words: string[];
}

/** Signs that no keyboard layout for everyday Arabic has: wasla, the small alef and the Mushaf's own marks. */
export function looksUthmani(typed: string): boolean {
  return /[\u0653-\u0655\u0670\u0671\u06D6-\u06ED\u08D3-\u08FF]/.test(typed);
}

/** Writes out the Mushaf's small alef, as today's spelling mostly does. */
function withAlefs(typed: string): string {
  return typed.replace(/و\u0670(?=\p{M}*[ةا])|ى\u0670(?=\p{M}*\p{L})|(?<!ى)\u0670/gu, 'ا');
}

/** A shared verse comes in quotation marks before its reference, and a copied one may end in its number. */
function withoutReference(typed: string): string {
  const quoted = /^[\s\p{Cf}]*[«﴿]([^«»﴿﴾]*\p{L}[^«»﴿﴾]*)[»﴾]\s*[[(]/u.exec(typed)?.[1] ?? typed;
  return quoted.replace(/[﴿﴾(]\s*[٠-٩۰-۹]+\s*[﴿﴾)]|(?<=\p{M}\S{0,2}\s)[٠-٩۰-۹]+/gu, ' ');
}

/** The readings of a query: none if it has too few letters, or letters that no text is written in. */
export function phrasesOf(typed: string): Phrase[] {
  const text = withoutReference(typed);
  return SCRIPTS.flatMap((script) => {
    const readings = [text, withAlefs(text)].map((reading) => searchWords(reading, script).join(' '));
    return [...new Set(readings)].flatMap((reading) => {
      const letters = [...reading.replaceAll(' ', '')];
      const written = letters.every((letter) => ALPHABETS[script].includes(letter));
      return written && letters.length >= MIN_LETTERS ? { script, words: reading.split(' ') } : [];
    });
  });
}
