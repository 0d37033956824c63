import { dhikrHref, loadShortAdhkar } from '@/features/adhkar/queries';
import { hadithHref, loadShortHadiths } from '@/features/hadith/queries';
import { verseLabel } from '@/features/quran/labels';
import { verseHref } from '@/features/quran/links';
import { loadVerses } from '@/features/quran/verse-text';
import { verseByKey } from '@/lib/quran';
import type { Locale } from '@/locales';
import type { Notice } from '@/platform/notifications/types';

import type { MessageType } from './store';

export type Message = Pick<Notice, 'title' | 'body' | 'href'>;

interface Item extends Omit<Message, 'body'> {
  text: string;
  translation: string | null;
}

/** Of the Arabic with its vowels, and of the translation: together they fill an opened notification. */
export const MAX_LENGTH = 180;

/** Model-labelled: verses that keep their meaning without their neighbours, as one at random may not. */
export const VERSES = `2:45 2:110 2:152 2:153 2:238 2:281 3:102 3:133 3:139 3:200 4:28 4:110 7:55 7:56 7:199
  7:204 9:51 9:119 11:115 13:28 14:7 15:9 15:99 16:18 16:90 16:128 18:46 20:82 21:107 22:77 23:118 24:56 25:63
  29:69 33:41 33:70 35:15 40:60 41:33 42:25 47:7 49:10 50:16 51:55 51:56 54:17 55:60 64:13 73:8 94:6`.split(
  /\s+/,
);

async function loadItems(t: Locale, type: MessageType): Promise<Item[]> {
  if (type === 'verse') {
    const verses = await Promise.all(
      VERSES.map(verseByKey).map((verse) => loadVerses({ from: verse, to: verse })),
    );
    return verses
      .flat()
      .map((item) => ({ ...item, title: verseLabel(t, item.verse), href: verseHref(item.verse) }));
  }
  if (type === 'hadith') {
    const hadiths = await loadShortHadiths(MAX_LENGTH);
    return hadiths.map((item) => ({
      ...item,
      title: t.hadith.reference(item.number),
      href: hadithHref(item.id),
    }));
  }
  return (await loadShortAdhkar(MAX_LENGTH))
    .filter(({ kind }) => kind === type)
    .map((item) => ({ ...item, title: t.reminders.types[type], href: dhikrHref(item) }));
}

/** A list for each type that has anything to send. An item too long to show whole is left out, never cut. */
export async function loadMessages(
  t: Locale,
  types: MessageType[],
  translated: boolean,
): Promise<Message[][]> {
  const lists = await Promise.all(types.map((type) => loadItems(t, type)));
  return lists
    .map((items) =>
      items.flatMap(({ title, href, text, translation }) => {
        const parts = translated && translation ? [text, translation] : [text];
        return parts.some((part) => part.length > MAX_LENGTH)
          ? []
          : [{ title, href, body: parts.join('\n') }];
      }),
    )
    .filter((messages) => messages.length > 0);
}

/** Drawn by the time itself, so that opening the app again does not change what is waiting. */
export function drawMessage(lists: Message[][], at: number): Message | undefined {
  // Squaring modulo a prime scatters times that are evenly spaced. Every product stays below 2^53.
  const PRIME = 67_108_859;
  let draw = Math.floor(at / 1000) % PRIME;
  for (let round = 0; round < 3; round++) draw = (draw * draw + 12_345) % PRIME;
  const list = lists[draw % lists.length];
  return list?.[Math.floor(draw / lists.length) % list.length];
}
