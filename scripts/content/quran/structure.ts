import { writeFileSync } from 'node:fs';

import { expectCount } from '../step';
import { readEnglishSurahs } from './packages';

/** Slips in quran-json's names: a missing or misplaced hamza, and two English misspellings. */
const RESPELLED: Record<string, string> = {
  ابراهيم: 'إبراهيم',
  الانسان: 'الإنسان',
  الإنفطار: 'الانفطار',
  الإنشقاق: 'الانشقاق',
  سبإ: 'سبأ',
  النبإ: 'النبأ',
  'Al-Anbya': 'Al-Anbiya',
  'The Nightcommer': 'The Nightcomer',
};
const respell = (name: string): string => RESPELLED[name] ?? name;

/** Surahs and divisions are small and needed at once, so they are bundled as JSON for src/lib/quran.ts. */
export async function writeQuranStructure(): Promise<void> {
  const meta = await import('quran-meta/hafs');
  // Each list has a filler at index 0 and one past the last verse at its end.
  const starts = (what: string, list: readonly number[], expected: number): number[] => {
    expectCount('quran-meta', what, list.length - 2, expected);
    return list.slice(1, -1);
  };
  const surahs = readEnglishSurahs().map((surah) => {
    const { ayahCount } = meta.getSurahMeta(surah.id as Parameters<typeof meta.getSurahMeta>[0]);
    expectCount('quran-json', `verses in surah ${surah.id}`, surah.verses.length, ayahCount);
    return {
      ar: respell(surah.name),
      en: respell(surah.transliteration),
      meaning: respell(surah.translation),
      verses: ayahCount,
      meccan: surah.type === 'meccan',
    };
  });
  expectCount('quran-json', 'surahs', surahs.length, 114);

  const structure = {
    surahs,
    page: starts('pages', meta.PageList, 604),
    juz: starts('ajza', meta.JuzList, 30),
    quarter: starts('quarters', meta.HizbQuarterList, 240),
  };
  writeFileSync('generated/quran-structure.json', JSON.stringify(structure));
}
