import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BadLink } from '@/components/empty-state';
import { Loaded, useLoaded } from '@/components/loaded';
import { NavRow } from '@/components/nav-row';
import { ListScreen } from '@/components/screen';
import { ArabicText, EnglishText } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { FavoriteButton } from '@/features/favorites/favorite-button';
import { rangeLabel } from '@/features/quran/labels';
import { openVerse } from '@/features/quran/links';
import type { VerseText } from '@/features/quran/verse-text';
import { useShowTranslation } from '@/features/settings/store';
import { parseWholeNumber } from '@/lib/digits';
import type { VerseRange } from '@/lib/quran';
import { verseMarker } from '@/lib/verse-cells';
import { useLocale } from '@/locales';

import { loadStoryText } from './queries';

const MUHAMMAD = 25;

/** The first verse of a passage also carries the passage's heading. */
function StoryVerse({ verse, text, translation, range }: VerseText & { range: VerseRange }): ReactElement {
  const t = useLocale();
  const translated = useShowTranslation();
  return (
    <>
      {verse === range.from && (
        <NavRow
          icon="book-outline"
          title={rangeLabel(t, range)}
          detail={t.stories.openInMushaf}
          onPress={() => openVerse(verse)}
        />
      )}
      <View testID={`story-verse-${verse.key}`} style={styles.verse}>
        <ArabicText script="quran">{`${text}\u00A0${verseMarker(verse.ayah)}`}</ArabicText>
        {translated && <EnglishText color="muted">{translation}</EnglishText>}
      </View>
    </>
  );
}

export function StoryScreen({ id }: { id: string }): ReactElement {
  const t = useLocale();
  const loaded = useLoaded(loadStoryText, parseWholeNumber(id, 1, Infinity) ?? 0);
  const story = loaded.data?.story;
  const verses = loaded.data?.passages.flatMap(({ range, verses }) =>
    verses.map((text) => ({ ...text, range })),
  );
  const allStories = { label: t.stories.all, onPress: () => router.replace('/stories') };
  return (
    <ListScreen
      title={story?.name[t.language]}
      subtitle={story?.id === MUHAMMAD ? t.stories.peaceAndBlessings : t.stories.peace}
      actions={story && <FavoriteButton filled kind="story" refId={story.id} />}
      list={{
        data: verses ?? [],
        initialNumToRender: 6,
        keyExtractor: ({ range, verse }) => `${range.from.key}/${verse.key}`,
        renderItem: ({ item }) => <StoryVerse {...item} />,
        ListEmptyComponent: (
          <Loaded value={loaded}>{() => <BadLink hint={t.stories.noSuchStory} action={allStories} />}</Loaded>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({ verse: { gap: Space.sm, padding: Space.sm, paddingTop: Space.md } });
