import * as z from 'zod/mini';

import { verseByKey, type Verse } from '@/lib/quran';
import { verseKeySchema } from '@/lib/verse-schema';
import { createSavedStore } from '@/platform/saved';

const KEPT_PLACES = 5;

const placeSchema = z.object({
  verse: verseKeySchema,
  /** Only looked up: the reader has not turned a page from it. */
  glance: z.boolean(),
  updatedAt: z.number(),
});

export type Place = z.output<typeof placeSchema>;

/** The last places read, newest first. The first is the reading position. */
export const usePlaces = createSavedStore({
  name: 'reading',
  version: 1,
  fields: { places: z._default(z.array(placeSchema), []) },
});

/** A page was opened, a verse was looked up, or reading (or recitation) moved on from a page. */
export type Arrival = 'opened' | 'lookedUp' | { fromPage: number };

const pageOf = (place: Place): number => verseByKey(place.verse).page;

/** Moving on carries a place along; a jump starts another. No run of look-ups pushes out the last place read. */
export function withPlace(places: Place[], verse: Verse, arrival: Arrival, now: number): Place[] {
  const left = typeof arrival === 'object' ? arrival.fromPage : verse.page;
  const wasReading = places.some((place) => pageOf(place) === verse.page && !place.glance);
  const others = places.filter((place) => pageOf(place) !== verse.page && pageOf(place) !== left);
  const next = [
    { verse: verse.key, glance: arrival === 'lookedUp' && !wasReading, updatedAt: now },
    ...others,
  ];
  if (next.length <= KEPT_PLACES) return next;
  const oldestGlance = next.findLastIndex((place, index) => place.glance && index > 0);
  return next.filter((_, index) => index !== (oldestGlance < 0 ? KEPT_PLACES : oldestGlance));
}

export function recordPlace(verse: Verse, arrival: Arrival): void {
  usePlaces.update(({ places }) => ({ places: withPlace(places, verse, arrival, Date.now()) }));
}

/** Where the reader last was, or null before the first visit. */
export function useReadingPosition(): Verse | null {
  return usePlaces(({ places: [last] }) => (last ? verseByKey(last.verse) : null));
}
