import * as z from 'zod/mini';

import { notify } from '@/components/toast';
import { BOOKMARK_COLORS } from '@/constants/bookmark-colors';
import { verseLabel } from '@/features/quran/labels';
import type { Verse } from '@/lib/quran';
import { verseKeySchema } from '@/lib/verse-schema';
import { currentLocale } from '@/locales';
import { createSavedMap } from '@/platform/saved';

export const NOTE_LIMIT = 200;

const bookmarkSchema = z.object({
  color: z.enum(BOOKMARK_COLORS),
  note: z.string().check(z.maxLength(NOTE_LIMIT)),
  createdAt: z.number(),
});

export type Bookmark = z.output<typeof bookmarkSchema>;

/** By verse key, so a verse has at most one. */
export const useBookmarks = createSavedMap({
  name: 'bookmarks',
  version: 1,
  item: bookmarkSchema,
  key: verseKeySchema,
});

/** Creates the bookmark if there is none. A note past the limit changes nothing. */
export function editBookmark(verse: Verse, change: Partial<Bookmark>): void {
  useBookmarks.update((all) => {
    const current = all[verse.key] ?? { color: BOOKMARK_COLORS[0], note: '', createdAt: Date.now() };
    const next = bookmarkSchema.safeParse({ ...current, ...change });
    return next.success ? { [verse.key]: next.data } : {};
  });
}

/** Bookmarking a verse again keeps its colour and note, and makes it the newest. */
export function addBookmark(verse: Verse): void {
  editBookmark(verse, { createdAt: Date.now() });
}

/** Removes the bookmark at once and offers to undo that. */
export function removeBookmark(verse: Verse): void {
  const removed = useBookmarks.getState()[verse.key];
  if (!removed) return;
  useBookmarks.update({ [verse.key]: undefined });
  const t = currentLocale();
  notify(t.bookmarks.removed(verseLabel(t, verse)), {
    label: t.common.undo,
    // A note written on the verse since then is newer, and stays.
    onPress: () => useBookmarks.update((all) => (all[verse.key]?.note ? {} : { [verse.key]: removed })),
  });
}
