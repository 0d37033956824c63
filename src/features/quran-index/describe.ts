import { quarterLabel, surahName, verseLabel } from '@/features/quran/labels';
import { partCount, partOf, partRange, surahByNumber, type Division } from '@/lib/quran';
import type { Locale } from '@/locales';

import type { Limit, Target } from './jump';

export interface Description {
  title: string;
  detail: string;
}

export function describePart(t: Locale, division: Division, number: number): Description {
  const { from } = partRange(division, number);
  const page = t.quran.page(from.page);
  const described = (title: string, ...details: string[]): Description => ({
    title,
    detail: details.join(t.common.separator),
  });
  switch (division) {
    case 'surah': {
      const { meccan, verseCount } = surahByNumber(number);
      const origin = meccan ? t.quranIndex.meccan : t.quranIndex.medinan;
      return described(surahName(t, number), origin, t.quran.verses(verseCount), page);
    }
    case 'page':
      return described(page, verseLabel(t, from), t.quran.juz(partOf('juz', from)));
    case 'juz':
      return described(t.quran.juz(number), verseLabel(t, from), page);
    default:
      return described(quarterLabel(t, from), verseLabel(t, from), page);
  }
}

export function describeTarget(t: Locale, target: Target): Description {
  if (target.kind === 'search') return { title: t.quranIndex.searchFor(target.text), detail: '' };
  if (!('verse' in target)) return describePart(t, target.kind, target.number);
  const { verse } = target;
  const [title, first] =
    target.kind === 'kursi'
      ? [t.quranIndex.kursi, verseLabel(t, verse)]
      : [verseLabel(t, verse), t.quran.juz(partOf('juz', verse))];
  return { title, detail: [first, t.quran.page(verse.page)].join(t.common.separator) };
}

export function describeLimit(t: Locale, limit: Limit): string {
  return limit.of === 'verse'
    ? t.quranIndex.verseLimit(surahName(t, limit.surah), surahByNumber(limit.surah).verseCount)
    : t.quranIndex.limits[limit.of](partCount(limit.of));
}
