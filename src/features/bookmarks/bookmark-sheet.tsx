import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/appearance';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BOOKMARK_COLORS, type BookmarkColor } from '@/constants/bookmark-colors';
import { Radius, Size, Space } from '@/constants/tokens';
import { verseLabel } from '@/features/quran/labels';
import type { Verse } from '@/lib/quran';
import { useLocale } from '@/locales';

import { BookmarkMark } from './bookmark-mark';
import { editBookmark, NOTE_LIMIT, removeBookmark, useBookmarks } from './store';

interface ColorProps {
  value: BookmarkColor;
  onChange: (color: BookmarkColor) => void;
}

function ColorChoice({ value, onChange }: ColorProps): ReactElement {
  const colors = useColors();
  const t = useLocale().bookmarks;
  return (
    <View style={styles.choice}>
      <Text variant="label" color="muted">
        {t.color}
      </Text>
      <View role="radiogroup" aria-label={t.color} style={styles.row}>
        {BOOKMARK_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-checked={color === value}
            label={t.colors[color]}
            onPress={() => onChange(color)}
            style={[
              styles.swatch,
              { backgroundColor: colors.card, borderColor: color === value ? colors.text : colors.card },
            ]}
          >
            <BookmarkMark color={color} size={22} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

/** Each change is saved as it is made, so no way of leaving the sheet loses a note. */
export function BookmarkSheet({ verse, onClose }: { verse: Verse; onClose: () => void }): ReactElement {
  const t = useLocale();
  const bookmark = useBookmarks((all) => all[verse.key]);
  const note = bookmark?.note ?? '';
  const counter = t.bookmarks.counter(note.length, NOTE_LIMIT);
  const done = (): void => {
    editBookmark(verse, { note: note.trim() });
    onClose();
  };
  const remove = (): void => {
    onClose();
    removeBookmark(verse);
  };
  return (
    <Sheet
      title={t.bookmarks.bookmarkAt(verseLabel(t, verse))}
      onClose={onClose}
      testID="bookmark-sheet"
      footer={
        <View style={styles.row}>
          {bookmark && <Button kind="danger" label={t.common.delete} onPress={remove} />}
          <Button label={t.bookmarks.done} onPress={done} style={styles.fill} />
        </View>
      }
    >
      <ColorChoice
        value={bookmark?.color ?? BOOKMARK_COLORS[0]}
        onChange={(color) => editBookmark(verse, { color })}
      />
      <Field
        multiline
        label={t.bookmarks.note}
        value={note}
        maxLength={NOTE_LIMIT}
        onChangeText={(text) => editBookmark(verse, { note: text })}
        hint={note.length < NOTE_LIMIT ? counter : `${counter} — ${t.bookmarks.noteFull}`}
        style={styles.note}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  choice: { gap: Space.xs },
  row: { flexDirection: 'row', gap: Space.sm },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: Size.touch + Space.xs,
    height: Size.touch + Space.xs,
    borderRadius: Radius.pill,
    borderWidth: 2,
  },
  note: { minHeight: 112, verticalAlign: 'top' },
});
