import { favoriteKey, type Favorite } from '@/features/favorites/store';
import type { Verse } from '@/lib/quran';

const KINDS = ['dhikr', 'hadith', 'story'] as const;

export type Row = { key: string } & (
  { group: Favorite['kind'] | 'bookmark' } | { favorite: Favorite } | { verse: Verse }
);

/** Each kind under its heading, newest first. Bookmarks come last, since there may be thousands. */
export function favoriteRows(favorites: Record<string, Favorite>, bookmarked: Verse[]): Row[] {
  const newestFirst = Object.values(favorites).sort((a, b) => b.createdAt - a.createdAt);
  const under = (group: Favorite['kind'] | 'bookmark', rows: Row[]): Row[] =>
    rows.length > 0 ? [{ key: group, group }, ...rows] : [];
  return [
    ...KINDS.flatMap((kind) =>
      under(
        kind,
        newestFirst
          .filter((favorite) => favorite.kind === kind)
          .map((favorite) => ({ key: favoriteKey(favorite), favorite })),
      ),
    ),
    ...under(
      'bookmark',
      bookmarked.map((verse) => ({ key: verse.key, verse })),
    ),
  ];
}
