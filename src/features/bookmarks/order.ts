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
  return Object.entries(all)
    .map(([key, { createdAt }]) => ({ verse: verseByKey(key), time: order === 'date' ? createdAt : 0 }))
    .sort((a, b) => b.time - a.time || a.verse.id - b.verse.id)
    .map(({ verse }) => verse);
}

const NONE: Record<string, Bookmark> = {};

/** The bookmarked verses in the user's order. While no list is `shown` there are none, and changes cost nothing. */
export function useBookmarkedVerses(shown = true): Verse[] {
  const order = useBookmarkList((list) => list.order);
  return sortBookmarks(
    useBookmarks((all) => (shown ? all : NONE)),
    order,
  );
}
