import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLoaded } from '@/components/loaded';
import { SwipeToDelete } from '@/components/swipe-to-delete';
import { ArabicText, EnglishText, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Space, Type } from '@/constants/tokens';
import { favoriteKey, removeFavorite, type Favorite } from '@/features/favorites/store';
import { useShowTranslation } from '@/features/settings/store';
import { useLocale } from '@/locales';

import { loadPreview, type Preview } from './preview';

function Excerpt({ arabic, english }: Pick<Preview, 'arabic' | 'english'>): ReactNode {
  // A hadith's Arabic opens with its chain of narrators, so its translation tells it apart sooner.
  if (useShowTranslation() && english) {
    return (
      <EnglishText color="muted" numberOfLines={2} style={Type.small}>
        {english}
      </EnglishText>
    );
  }
  return (
    arabic && (
      <ArabicText script={arabic.quranic ? 'quran' : 'naskh'} size={18} numberOfLines={2}>
        {arabic.text}
      </ArabicText>
    )
  );
}

/** A favourite whose content this build lacks stays in the list, where it can still be removed. */
export function FavoriteRow({ favorite }: { favorite: Favorite }): ReactElement {
  const t = useLocale();
  const loaded = useLoaded(loadPreview, favorite);
  const preview = loaded.data;
  const { loading, loadFailed, contentAbsent } = t.common;
  const title =
    preview?.title(t) ?? { loading, failed: loadFailed.title, ready: contentAbsent.title }[loaded.status];
  const press =
    loaded.status === 'failed' ? loaded.retry : preview ? () => router.push(preview.href) : undefined;
  return (
    <SwipeToDelete
      testID={`favorite-${favoriteKey(favorite)}`}
      label={t.favorites.remove(title)}
      onDelete={() => removeFavorite(favorite)}
    >
      <Touchable
        label={preview?.arabic ? `${title}, ${preview.arabic.text.split(' ', 8).join(' ')}` : title}
        onPress={press}
        style={styles.body}
      >
        <Text color={preview ? 'text' : 'muted'}>{title}</Text>
        {loaded.status === 'failed' && <Text color="accent">{t.common.retry}</Text>}
        <Excerpt arabic={preview?.arabic} english={preview?.english} />
      </Touchable>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: Space.xs, paddingVertical: Space.md, paddingStart: Space.md },
});
