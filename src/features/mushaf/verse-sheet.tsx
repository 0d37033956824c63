import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/appearance';
import { Loaded, useLoaded } from '@/components/loaded';
import { copy, share } from '@/components/share';
import { notify } from '@/components/toast';
import { Icon, type IconName } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { EnglishText, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Radius, Space } from '@/constants/tokens';
import { addBookmark, useBookmarks } from '@/features/bookmarks/store';
import { rangeLabel, verseLabel } from '@/features/quran/labels';
import { shareTextOf } from '@/features/quran/share-text';
import { loadVerses } from '@/features/quran/verse-text';
import { playFrom } from '@/features/recitation/controls';
import { useShowTranslation } from '@/features/settings/store';
import { VERSE_COUNT, verseById, type VerseRange } from '@/lib/quran';
import { useLocale } from '@/locales';

import { useReader, type ReaderSheet } from './reader';

const MAX_SELECTED = 100;

interface Action {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

function Tile({ icon, ...action }: Action): ReactElement {
  const colors = useColors();
  return (
    <Touchable {...action} style={[styles.tile, { backgroundColor: colors.card }]}>
      <Icon name={icon} size={22} />
      <Text variant="caption" centered>
        {action.label}
      </Text>
    </Touchable>
  );
}

interface Props {
  range: VerseRange;
  onOpen: (sheet: ReaderSheet) => void;
  onClose: () => void;
}

/** What can be done with the marked verses. Bookmark, tafsir and play take the first of them. */
export function VerseSheet({ range, onOpen, onClose }: Props): ReactElement {
  const t = useLocale();
  const reader = useReader();
  const { from, to } = range;
  const verses = useLoaded(loadVerses, range);
  const translated = useShowTranslation();
  const bookmarked = useBookmarks((all) => from.key in all);
  const words = t.mushaf.verse;

  const closing = (act: () => void) => (): void => {
    onClose();
    act();
  };
  const editBookmark = (): void => onOpen({ kind: 'bookmark', verse: from });
  const bookmark = closing(() => {
    addBookmark(from);
    notify(words.bookmarked(verseLabel(t, from)), { label: words.addNote, onPress: editBookmark });
  });
  const text = verses.data && shareTextOf(t, range, verses.data);
  const actions: Action[] = [
    { icon: 'play-outline', label: words.play, onPress: closing(() => playFrom(from)) },
    { icon: 'repeat', label: words.repeat, onPress: () => onOpen({ kind: 'repeat', range }) },
    { icon: 'book-outline', label: words.tafsir, onPress: () => onOpen({ kind: 'tafsir', verse: from }) },
    bookmarked
      ? { icon: 'bookmark', label: words.editBookmark, onPress: editBookmark }
      : { icon: 'bookmark-outline', label: words.bookmark, onPress: bookmark },
    // The sheet stays open: iOS presents its share sheet on top of this one, and would close both.
    { icon: 'share-outline', label: t.common.share, disabled: !text, onPress: () => text && share(text) },
    {
      icon: 'copy-outline',
      label: t.common.copy,
      disabled: !text,
      onPress: closing(() => text && copy(text)),
    },
  ];

  const controls = (
    <>
      <View style={styles.tiles}>
        {actions.map((action) => (
          <Tile key={action.icon} {...action} />
        ))}
      </View>
      <Stepper
        label={words.selected}
        value={to.id - from.id + 1}
        min={1}
        max={Math.min(MAX_SELECTED, VERSE_COUNT - from.id + 1)}
        onChange={(count) => reader.setState({ marked: { from, to: verseById(from.id + count - 1) } })}
      />
    </>
  );
  return (
    <Sheet testID="verse-sheet" title={rangeLabel(t, range)} onClose={onClose} footer={controls}>
      {(translated || verses.status === 'failed') && (
        <Loaded value={verses}>
          {(loaded) =>
            loaded.map(({ verse, translation }) => (
              <EnglishText key={verse.id}>
                {from === to ? translation : `${verse.ayah}. ${translation}`}
              </EnglishText>
            ))
          }
        </Loaded>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 88,
    minWidth: '14%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.xs,
    minHeight: 64,
    padding: Space.sm,
    borderRadius: Radius.card,
  },
});
