import { usePlaces } from '@/features/quran/places';
import { verseByKey, type Verse } from '@/lib/quran';

/** One fact about the reading position. The index stays mounted behind the reader, so a turn should redraw little. */
export function useAtPosition<Fact>(read: (position: Verse) => Fact): Fact | null {
  return usePlaces(({ places: [last] }) => (last ? read(verseByKey(last.verse)) : null));
}
