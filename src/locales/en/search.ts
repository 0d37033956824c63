import { count } from './grammar';

export const search = {
  title: 'Search',
  field: 'A word or phrase',
  scope: 'Search in',
  scopes: { quran: 'Quran', tafsir: 'Tafsir', adhkar: 'Adhkar', hadith: 'Hadith' },
  prompt: {
    quran: 'Search the Quran',
    tafsir: 'Search your tafsirs',
    adhkar: 'Search the adhkar',
    hadith: 'Search Sahih al-Bukhari',
  },
  promptHint: 'Type two letters or more, in Arabic or English. Vowel marks are not needed.',
  results: (number: number): string => count(number, 'result'),
  noMatchesHint: 'Try fewer words, or another section.',
  tooLong: (limit: number): string => `A search takes at most ${limit} characters. Shorten it.`,
  searchesIn: (titles: string[]): string => `Searches ${titles.join(', ')}.`,
  noTafsir: { title: 'No tafsir is downloaded', hint: 'Search covers the titles that are on this device.' },
  getTafsir: 'Download a tafsir',
  badScope: 'This link names a section that cannot be searched.',
};
