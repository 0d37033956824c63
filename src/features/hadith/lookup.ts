import { parseWholeNumber } from '@/lib/digits';
import { foldText } from '@/lib/fold';

import type { Titled } from './queries';

export const LOOKUP_MAX_LENGTH = 100;

/** What stands before the number in a citation, such as "Sahih al-Bukhari, no. 13". Folded. */
const CITATION = /^(?:(?:sahih|al|bukhari|hadith|no|number|صحيح|البخاري|بخاري|الحديث|حديث|رقم) ?)*/;

/** The number that the text asks for, whether or not a hadith has it, or null if it asks for none. */
export function typedNumber(text: string): number | null {
  return parseWholeNumber(foldText(text).replace(CITATION, ''), 0, Infinity);
}

/** The items whose title, in either language, holds every typed word. */
export function filterByTitle<Item extends Titled>(items: Item[], text: string): Item[] {
  const folded = foldText(text);
  if (folded === '') return items;
  const words = folded.split(' ');
  return items.filter(({ titleAr, titleEn }) => {
    const title = foldText(`${titleAr} ${titleEn}`);
    return words.every((word) => title.includes(word));
  });
}
