import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/button';
import { useLocale } from '@/locales';

import { favoriteKey, toggleFavorite, useFavorites, type FavoriteTarget } from './store';

/** `filled` gives it the round fill of a header button. */
export function FavoriteButton({ filled, ...target }: FavoriteTarget & { filled?: boolean }): ReactElement {
  const t = useLocale();
  const chosen = useFavorites((all) => favoriteKey(target) in all);
  return (
    <IconButton
      kind={filled ? 'quiet' : 'plain'}
      icon={chosen ? 'heart' : 'heart-outline'}
      label={chosen ? t.common.removeFavorite : t.common.addFavorite}
      onPress={() => toggleFavorite(target)}
    />
  );
}
