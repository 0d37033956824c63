import type { Scheme } from './colors';

/** Saved bookmarks hold these names. The first is the default. */
export const BOOKMARK_COLORS = ['gold', 'green', 'blue', 'purple', 'red'] as const;
export type BookmarkColor = (typeof BOOKMARK_COLORS)[number];

/** Each has a contrast of at least 3 on the page, a card and the selected fill. */
export const BookmarkInks: Record<Scheme, Record<BookmarkColor, string>> = {
  light: { gold: '#9A7400', green: '#2E7D4F', blue: '#2563A8', purple: '#7B4BA8', red: '#B8392E' },
  dark: { gold: '#D4AF37', green: '#6CC590', blue: '#7DB2F0', purple: '#C09BEA', red: '#F2857A' },
};
