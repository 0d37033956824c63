import { useDeferredValue } from 'react';
import * as z from 'zod/mini';

import { verseByKey, type Verse } from '@/lib/quran';
import { createSavedStore } from '@/platform/saved';

import { useBookmarks, type Bookmark } from './store';

const BOOKMARK_ORDERS = ['date', 'mushaf'] as const;
export type BookmarkOrder = (typeof BOOKMARK_ORDERS)[number];

export const useBookmarkList = createSavedStore({
  name: 'bookmark-list',
  version: 1,
  fields: { order: z._default(z.enum(BOOKMARK_ORDERS), 'date') },
});

/** The bookmarked verses: newest first, or as they come in the Mushaf. */
export function sortBookmarks(all: Record<string, Bookmark>, order: BookmarkOrder): Verse[] {
  return Object.keys(all)
    .map((key) => ({ verse: verseByKey(key), time: order === 'date' ? all[key]!.createdAt : 0 }))
    .sort((a, b) => b.time - a.time || a.verse.id - b.verse.id)
    .map(({ verse }) => verse);
}

const NONE: Record<string, Bookmark> = {};

/** The bookmarked verses in the user's order. While no list is `shown` there are none, and changes cost nothing. */
export function useBookmarkedVerses(shown = true): Verse[] {
  const order = useBookmarkList((list) => list.order);
  const all = useBookmarks((saved) => (shown ? saved : NONE));
  // Sorting thousands must not hold up a keystroke in a note.
  const settled = useDeferredValue(all);
  return sortBookmarks(settled === NONE ? all : settled, order);
}
