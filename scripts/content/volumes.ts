import { buildAdhkar } from './adhkar/build';
import { buildCities } from './catalog/cities';
import { buildLectures } from './catalog/lectures';
import { buildHadith } from './hadith/build';
import { buildPageLayouts } from './mushaf/build';
import { buildVerses } from './quran/verses';
import { buildAdhkarSearch, buildHadithSearch, buildQuranSearch } from './search/build';
import type { Step } from './step';
import { buildStories } from './stories/build';

/**
 * The bundled database, in files that are attached on first use, so that no screen waits for content
 * that it does not show. SQLite attaches ten files at most, and downloaded tafsirs take five.
 */
export const volumes: Record<string, Step[]> = {
  quran: [buildVerses, buildPageLayouts, buildQuranSearch, buildStories],
  adhkar: [buildAdhkar, buildAdhkarSearch],
  hadith: [buildHadith, buildHadithSearch],
  catalog: [buildCities, buildLectures],
};
