import builtIn from '@generated/tasbih-phrases.json';

import type { Locale } from '@/locales';

export interface Phrase {
  key: string;
  text: string;
  translation?: string | null;
  transliteration?: string | null;
}

/** Cut from the adhkar by the content build, which checks that there are some. */
export const BUILT_IN_PHRASES = builtIn as Phrase[] as [Phrase, ...Phrase[]];

/** The built-in phrases, then the user's own (given by key) in a fixed order. */
export function withOwnPhrases(own: Record<string, string>): Phrase[] {
  const entries = Object.entries(own).sort(([a], [b]) => a.localeCompare(b));
  return [...BUILT_IN_PHRASES, ...entries.map(([key, text]) => ({ key, text }))];
}

export function phraseName(t: Locale, { text, transliteration }: Phrase): string {
  return (t.language === 'en' && transliteration) || text;
}
