import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BadLink } from '@/components/empty-state';
import { Loaded, useLoaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { useToday } from '@/components/use-today';
import { cleanTyped } from '@/lib/digits';
import { useLocale } from '@/locales';
import { openVolume } from '@/platform/database';

import { categoryHref, loadCategoryAdhkar } from './queries';
import { Reader } from './reader';

// The database opens while the screen first renders. If it fails, the query tries again and reports.
openVolume('adhkar').catch(() => undefined);

type Param = string | string[] | undefined;

export function ReaderScreen({ slug, dhikr }: { slug: Param; dhikr: Param }): ReactElement {
  const t = useLocale();
  const day = useToday();
  const loaded = useLoaded(loadCategoryAdhkar, cleanTyped(String(slug)).toLowerCase());
  if (loaded.status !== 'ready') {
    return (
      <Screen>
        <Loaded value={loaded} />
      </Screen>
    );
  }

  const [first, ...rest] = loaded.data;
  const linked = loaded.data.find(({ id }) => String(id) === cleanTyped(String(dhikr)));
  if (first && (linked || dhikr === undefined)) {
    // A new day starts at the top, with nothing to undo.
    return <Reader key={`${day} ${linked?.id}`} adhkar={[first, ...rest]} linked={linked} day={day} />;
  }
  const action = first
    ? { label: first.categoryTitle[t.language], onPress: () => router.replace(categoryHref(first.category)) }
    : { label: t.adhkar.allCategories, onPress: () => router.replace('/adhkar') };
  return (
    <Screen>
      <BadLink hint={first ? t.adhkar.noSuchDhikr : t.adhkar.noSuchCategory} action={action} />
    </Screen>
  );
}
