import * as z from 'zod/mini';

import { notify } from '@/components/toast';
import { currentLocale } from '@/locales';
import { createSavedMap } from '@/platform/saved';

const favoriteSchema = z.object({
  kind: z.enum(['dhikr', 'hadith', 'story']),
  refId: z.int(),
  createdAt: z.number(),
});

export type Favorite = z.output<typeof favoriteSchema>;
export type FavoriteTarget = Pick<Favorite, 'kind' | 'refId'>;

export const useFavorites = createSavedMap({ name: 'favorites', version: 1, item: favoriteSchema });

export function favoriteKey({ kind, refId }: FavoriteTarget): string {
  return `${kind}:${refId}`;
}

export function toggleFavorite({ kind, refId }: FavoriteTarget): void {
  const key = favoriteKey({ kind, refId });
  useFavorites.update((all) => ({ [key]: all[key] ? undefined : { kind, refId, createdAt: Date.now() } }));
}

/** Removes the favourite at once and offers to undo that, which puts it back in its old place. */
export function removeFavorite(favorite: Favorite): void {
  const key = favoriteKey(favorite);
  useFavorites.update({ [key]: undefined });
  const t = currentLocale();
  notify(t.favorites.removed, {
    label: t.common.undo,
    onPress: () => useFavorites.update({ [key]: favorite }),
  });
}
