import { quarterLabel, surahName } from '@/features/quran/labels';
import { sequence } from '@/lib/numbers';
import { partOf, partRange } from '@/lib/quran';
import type { Locale } from '@/locales';

import { leafOf } from './stage';

/** What a leaf is called. As in print, its first verse gives the juz and the quarter. */
export function pageLabels(
  t: Locale,
  page: number,
  perLeaf: number,
): Record<'surahs' | 'pages' | 'juz' | 'quarter', string> {
  const first = leafOf(page, perLeaf) * perLeaf + 1;
  const last = first + perLeaf - 1;
  const { from } = partRange('page', first);
  const surahs = sequence(from.surah, partRange('page', last).to.surah);
  return {
    surahs: surahs.map((surah) => surahName(t, surah)).join(t.common.separator),
    pages: first === last ? t.quran.page(first) : t.mushaf.pages(first, last),
    juz: t.quran.juz(partOf('juz', from)),
    quarter: quarterLabel(t, from),
  };
}
