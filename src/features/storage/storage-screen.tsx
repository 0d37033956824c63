import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NavRow } from '@/components/nav-row';
import { Screen } from '@/components/screen';
import { PageStorage } from '@/features/mushaf/page-storage';
import { AudioStorage } from '@/features/recitation/audio-storage';
import { useLibrary } from '@/features/tafsir/library';
import { useLocale } from '@/locales';

export function StorageScreen(): ReactElement {
  const t = useLocale();
  const books = Object.values(useLibrary() ?? {});
  const tafsirBytes = books.reduce((sum, book) => sum + (book.status === 'ready' ? book.size : 0), 0);
  return (
    <Screen title={t.storage.title}>
      <PageStorage />
      <NavRow
        icon="reader-outline"
        title={t.tafsir.library}
        detail={t.common.megabytes(tafsirBytes)}
        onPress={() => router.push('/tafsir')}
      />
      <AudioStorage />
    </Screen>
  );
}
