import type { Verse } from '@/lib/quran';

import type { TafsirId } from './books';
import type { Span } from './marked-text';

export const LIBRARY_HREF = '/tafsir';

export function tafsirHref(book: TafsirId, verse: Verse, mark: Span | null): string {
  return `/tafsir/verse?verse=${verse.key}&book=${book}${mark ? `&mark=${mark.start}-${mark.end}` : ''}`;
}
