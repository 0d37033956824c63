import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Loaded, useLoaded } from '@/components/loaded';
import { NavRow } from '@/components/nav-row';
import { ListScreen } from '@/components/screen';
import { useLocale } from '@/locales';

import { loadStories, storyHref, type Story } from './queries';

function verseCount({ passages }: Story): number {
  return passages.reduce((sum, { from, to }) => sum + to.id - from.id + 1, 0);
}

export function StoriesScreen(): ReactElement {
  const t = useLocale();
  const stories = useLoaded(loadStories);
  return (
    <ListScreen
      title={t.stories.title}
      subtitle={t.stories.subtitle}
      list={{
        data: stories.data ?? [],
        keyExtractor: ({ id }) => String(id),
        renderItem: ({ item: story, index }) => (
          <NavRow
            badge={t.n(index + 1)}
            title={story.name[t.language]}
            detail={t.stories.size(story.passages.length, t.quran.verses(verseCount(story)))}
            onPress={() => router.push(storyHref(story.id))}
          />
        ),
        ListEmptyComponent: <Loaded value={stories} />,
      }}
    />
  );
}
