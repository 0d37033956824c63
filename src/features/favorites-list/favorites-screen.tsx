import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';
import { ListScreen } from '@/components/screen';
import { SectionLabel } from '@/components/section';
import { BookmarkRow } from '@/features/bookmarks/bookmark-row';
import { BookmarkSheet } from '@/features/bookmarks/bookmark-sheet';
import { useBookmarkedVerses } from '@/features/bookmarks/order';
import { useFavorites } from '@/features/favorites/store';
import type { Verse } from '@/lib/quran';
import { useLocale } from '@/locales';

import { FavoriteRow } from './favorite-row';
import { favoriteRows, type Row } from './rows';

export function FavoritesScreen(): ReactElement {
  const t = useLocale().favorites;
  const rows = favoriteRows(
    useFavorites((all) => all),
    useBookmarkedVerses(),
  );
  const [editing, setEditing] = useState<Verse | null>(null);

  const renderItem = ({ item: row }: { item: Row }): ReactElement => {
    if ('group' in row) return <SectionLabel>{t.groups[row.group]}</SectionLabel>;
    return 'verse' in row ? (
      <BookmarkRow verse={row.verse} onEdit={setEditing} />
    ) : (
      <FavoriteRow favorite={row.favorite} />
    );
  };
  const browse = { label: t.browse, onPress: () => router.dismissTo('/adhkar') };

  return (
    <>
      <ListScreen
        title={t.title}
        list={{
          data: rows,
          renderItem,
          ListEmptyComponent: <EmptyState icon="heart-outline" {...t.empty} action={browse} />,
        }}
      />
      {editing && <BookmarkSheet verse={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
