import { foldText } from '@/lib/fold';

import type { Category } from './queries';

/**
 * The categories whose titles, in either language, hold every typed word; failing that, those whose
 * group's name completes the match. An English plural and the Arabic article are ignored.
 */
export function filterCategories(categories: Category[], typed: string): Category[] {
  const words = foldText(typed)
    .split(' ')
    .map((word) => word.replace(/^ال(?=...)|(?<=....)s$/, ''));
  const matching = (extra: (category: Category) => string[]): Category[] =>
    categories.filter((category) => {
      const { title, keywords } = category;
      const text = foldText([title.ar, title.en, keywords, ...extra(category)].join(' '));
      return words.every((word) => text.includes(word));
    });
  const byTitle = matching(() => []);
  return byTitle.length > 0 ? byTitle : matching(({ groupTitle }) => [groupTitle.ar, groupTitle.en]);
}
