import * as z from 'zod/mini';

import { followsBasmala, partCount, partRange, verseById, versesIn, type Verse } from '@/lib/quran';
import { createSavedMap } from '@/platform/saved';

import { RECITERS, type Reciter } from './reciters';

export const DOWNLOAD_DIVISIONS = ['surah', 'juz'] as const;

export interface Portion {
  reciter: Reciter;
  division: (typeof DOWNLOAD_DIVISIONS)[number];
  number: number;
}

/** "alafasy/juz/30" */
export function portionKey({ reciter, division, number }: Portion): string {
  return `${reciter.id}/${division}/${number}`;
}

function parsePortion(key: string): Portion | null {
  const [id, name, digits] = key.split('/');
  const reciter = RECITERS.find((candidate) => candidate.id === id);
  const division = DOWNLOAD_DIVISIONS.find((candidate) => candidate === name);
  const number = Number(digits);
  const exists = division && Number.isInteger(number) && number >= 1 && number <= partCount(division);
  return reciter && exists ? { reciter, division, number } : null;
}

/** What the user chose to keep. An entry is made before its first byte arrives, so the cache never evicts a part. */
export const useChosenDownloads = createSavedMap({
  name: 'recitation-downloads',
  version: 1,
  key: z.string().check(z.refine((key) => parsePortion(key) !== null)),
  item: z.object({ complete: z.boolean() }),
});

export function portionsOf(chosen: Record<string, unknown>): Portion[] {
  return Object.keys(chosen).flatMap((key) => parsePortion(key) ?? []);
}

/** The basmala is recited from this verse's file. */
export const BASMALA = verseById(1);

/** The verses whose files it takes to play a portion. */
export function versesToPlay({ division, number }: Portion): Verse[] {
  const verses = versesIn(partRange(division, number));
  return verses.some(followsBasmala) && verses[0] !== BASMALA ? [BASMALA, ...verses] : verses;
}
