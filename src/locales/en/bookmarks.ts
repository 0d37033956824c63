import { count } from './grammar';

export const bookmarks = {
  bookmarkAt: (verse: string): string => `Bookmark: ${verse}`,
  color: 'Colour',
  colors: { gold: 'Gold', green: 'Green', blue: 'Blue', purple: 'Purple', red: 'Red' },
  note: 'Note',
  counter: (used: number, limit: number): string => `${used} / ${limit}`,
  noteFull: 'The note is at its limit.',
  done: 'Done',
  edit: (verse: string): string => `Edit bookmark: ${verse}`,
  remove: (verse: string): string => `Delete bookmark: ${verse}`,
  removed: (verse: string): string => `Bookmark deleted: ${verse}`,
  count: (number: number): string => count(number, 'bookmark'),
  changeOrder: 'Changes the order of the bookmarks',
  orders: { date: 'Newest first', mushaf: 'Mushaf order' },
  empty: { title: 'No bookmarks yet', hint: 'In the Mushaf, press and hold a verse, then choose Bookmark.' },
};
