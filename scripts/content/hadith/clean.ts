// The source's text, freed of what its extraction from web pages left behind. No word is changed.

/** Direction marks, object placeholders, and the one Latin letter that strayed into hadith 4757. */
const DEBRIS = /[\u200F\uFFFCv]/g;

/** One line break is kept: the one before a quotation, which parts the chain from the saying. */
export function cleanArabic(text: string): string {
  return text
    .replace(DEBRIS, '')
    .replace(/\s+("?)/g, (space, quote) => (quote && space.includes('\n') ? '\n' : ' ') + quote)
    .replace(/ (?=[،؛؟:.])/g, '')
    .trim();
}

/** The source runs "Narrated X:" into the next word. A colon before a digit is a verse reference. */
export function cleanEnglish(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/^([^:]*?) ?:(?=[^\s\d])/, '$1: ')
    .trim();
}

/** Empty where the source has only "Chapter" and perhaps its number. */
export function cleanChapterTitle(title: string): string {
  return title
    .replace(/\s+/g, ' ')
    .replace(/^Chapter(:| \d+$|$)/, '')
    .trim();
}

/**
 * The source's own `narrator` is whatever precedes the first colon, at times half of the hadith.
 * This takes a name only from the "Narrated X:" opening.
 */
export function narratorOf(translation: string): string | null {
  const name = /^Narrated ([^:"]{1,90}):/.exec(translation)?.[1];
  return name && !/\b(that|said|while)\b/i.test(name) ? name.trim() : null;
}

const ONLY_A_SAYING = /^Narrated [^:]+: (?:The Prophet|Allah's Messenger) \(ﷺ\) said,? "([^"]+)"?\.?$/;

export interface Saying {
  text: string;
  translation: string;
}

/** The Prophet's words without the chain, where they are all that the hadith reports. */
export function sayingOf(text: string, translation: string): Saying | null {
  const arabic = /^[^"]+"([^"]+)"\.?$/.exec(text)?.[1];
  const english = ONLY_A_SAYING.exec(translation)?.[1];
  return arabic && english ? { text: arabic.trim(), translation: english.trim() } : null;
}
