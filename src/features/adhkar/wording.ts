import { rangeLabel } from '@/features/quran/labels';
import type { Locale } from '@/locales';

import type { Dhikr } from './queries';

/** The verses that a card quotes, if it quotes any. */
export function versesLabel(t: Locale, { verses }: Dhikr): string | null {
  return verses && rangeLabel(t, verses);
}

/** The hadith reference in the app's language, or else in Arabic. */
export function referenceText(t: Locale, { reference }: Dhikr): string | null {
  return reference[t.language] ?? reference.ar;
}

export function shareText(t: Locale, dhikr: Dhikr, translated: boolean): string {
  return [
    dhikr.text,
    translated && dhikr.translation,
    dhikr.repeat > 1 && t.adhkar.times(dhikr.repeat),
    [dhikr.categoryTitle[t.language], versesLabel(t, dhikr), referenceText(t, dhikr)]
      .filter(Boolean)
      .join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
