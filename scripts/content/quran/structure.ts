import { writeFileSync } from 'node:fs';

import { expectCount } from '../step';
import { readEnglishSurahs } from './packages';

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
      ar: surah.name,
      en: surah.transliteration,
      meaning: surah.translation,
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
