import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BadLink, ContentAbsent } from '@/components/empty-state';
import { Loaded, useLoaded } from '@/components/loaded';
import { useLocale } from '@/locales';

import { loadBooks } from './queries';

/** For a link that found nothing: either it is wrong, or this build has no Bukhari. */
export function Missing({ hint }: { hint: string }): ReactElement {
  const t = useLocale();
  const action = { label: t.hadith.allBooks, onPress: () => router.replace('/hadith') };
  return (
    <Loaded value={useLoaded(loadBooks)}>
      {(books) => (books.length === 0 ? <ContentAbsent /> : <BadLink hint={hint} action={action} />)}
    </Loaded>
  );
}
