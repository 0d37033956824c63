import { dhikrHref, loadAdhkarByIds } from '@/features/adhkar/queries';
import type { FavoriteTarget } from '@/features/favorites/store';
import { hadithHref, loadHadithsByIds } from '@/features/hadith/queries';
import { loadStoriesByIds, storyHref } from '@/features/stories/queries';
import type { Locale } from '@/locales';

export interface Preview {
  title: (t: Locale) => string;
  href: string;
  arabic?: { text: string; quranic: boolean };
  english?: string;
}

/** Null if this build lacks the item. */
export async function loadPreview({ kind, refId }: FavoriteTarget): Promise<Preview | null> {
  if (kind === 'dhikr') {
    const [dhikr] = await loadAdhkarByIds([refId]);
    if (!dhikr) return null;
    return { title: (t) => dhikr.categoryTitle[t.language], href: dhikrHref(dhikr), arabic: dhikr };
  }
  if (kind === 'hadith') {
    const [hadith] = await loadHadithsByIds([refId]);
    if (!hadith) return null;
    return {
      title: (t) => t.favorites.hadith(hadith.number),
      href: hadithHref(refId),
      arabic: { text: hadith.text, quranic: false },
      english: hadith.translation,
    };
  }
  const [story] = await loadStoriesByIds([refId]);
  return story ? { title: (t) => story.name[t.language], href: storyHref(refId) } : null;
}
