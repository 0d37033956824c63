import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwipeToDelete } from '@/components/swipe-to-delete';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Space } from '@/constants/tokens';
import { verseLabel } from '@/features/quran/labels';
import { openVerse } from '@/features/quran/links';
import { partOf, type Verse } from '@/lib/quran';
import { useLocale } from '@/locales';

import { BookmarkMark } from './bookmark-mark';
import { removeBookmark, useBookmarks } from './store';
import { VerseOpening } from './verse-opening';

interface Props {
  verse: Verse;
  /** The list shows the sheet, since a row may be unmounted while it is open. */
  onEdit: (verse: Verse) => void;
}

export function BookmarkRow({ verse, onEdit }: Props): ReactNode {
  const t = useLocale();
  const bookmark = useBookmarks((all) => all[verse.key]);
  if (!bookmark) return null;
  const name = verseLabel(t, verse);
  const place = [t.quran.page(verse.page), t.quran.juz(partOf('juz', verse))].join(t.common.separator);
  const note = bookmark.note.trim();
  return (
    <SwipeToDelete
      testID={`bookmark-${verse.key}`}
      label={t.bookmarks.remove(name)}
      onDelete={() => removeBookmark(verse)}
      action={
        <IconButton
          kind="plain"
          icon="create-outline"
          label={t.bookmarks.edit(name)}
          onPress={() => onEdit(verse)}
        />
      }
    >
      <Touchable
        label={[name, place, t.bookmarks.colors[bookmark.color], note].filter(Boolean).join(', ')}
        onPress={() => openVerse(verse)}
        style={styles.body}
      >
        <View style={styles.heading}>
          <BookmarkMark color={bookmark.color} size={24} />
          <View style={styles.words}>
            <Text>{name}</Text>
            <Text variant="small" color="muted">
              {place}
            </Text>
          </View>
        </View>
        <VerseOpening verse={verse} />
        {note ? (
          <Text variant="small" numberOfLines={3}>
            {/* Isolated, since a note may be in either language. */}
            {`\u2068${note}\u2069`}
          </Text>
        ) : null}
      </Touchable>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: Space.xs, paddingVertical: Space.sm + Space.xs, paddingStart: Space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  words: { flex: 1 },
});
