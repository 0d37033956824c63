import { count } from './grammar';

export const stories = {
  title: 'Stories of the prophets',
  subtitle: 'As the Quran tells them',
  size: (passages: number, verses: string): string => `${count(passages, 'passage')}, ${verses}`,
  peace: 'Peace be upon him',
  peaceAndBlessings: 'Peace and blessings be upon him',
  openInMushaf: 'Open in the Mushaf',
  all: 'All stories',
  noSuchStory: 'This link names no story.',
};
