export const quranIndex = {
  separator: ' · ',
  continueReading: 'Continue reading',
  startReading: 'Start reading',
  recent: 'Recent places',
  browseBy: 'Browse by',
  tabs: { surah: 'Surah', juz: 'Juz', page: 'Page', bookmarks: 'Bookmarks' },
  meccan: 'Meccan',
  medinan: 'Medinan',
  quartersOf: (juz: number): string => `Hizbs and quarters of juz ${juz}`,
  jump: 'Surah, verse, page or juz',
  examples: 'Try 2:255, Yasin, Kahf 10, page 50 or juz 30.',
  kursi: 'Ayat al-Kursi',
  searchFor: (text: string): string => `Search the Quran for “\u2068${text}\u2069”`,
  verseLimit: (surah: string, last: number): string =>
    `${surah} has ${last} verses. Choose from 1 to ${last}.`,
  limits: {
    surah: (last: number): string => `Choose a surah from 1 to ${last}.`,
    page: (last: number): string => `Choose a page from 1 to ${last}.`,
    juz: (last: number): string => `Choose a juz from 1 to ${last}.`,
    hizb: (last: number): string => `Choose a hizb from 1 to ${last}.`,
    quarter: (last: number): string => `Choose a quarter from 1 to ${last}.`,
  },
};
