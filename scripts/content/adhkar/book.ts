import { AzkarCollection } from 'islam.js/lib/assets/azkar-collection';

import type { Sources } from '../sources';
import { expectCount } from '../step';
import { OFFLINE_COUNTS, type AsellamPlace } from './corrections';
import places from './hisn-id-to-asellam.json';
import pins from './pins.json';

/** One item of a source, as it stands there. */
export interface Entry {
  /** What the corrections call it. */
  name: string;
  /** Its cards take this id and those just after it. */
  id: number;
  arabic: string;
  english?: string;
  transliteration?: string;
  count: number;
  reference?: string;
  englishReference?: string;
}

export interface Chapter {
  title: string;
  entries: Entry[];
}

export interface Book {
  chapters: Map<number | 'morning' | 'evening', Chapter>;
  /** Absent from the offline book. */
  asellam?: (place: AsellamPlace) => { Text: string; Reference: string };
}

/** Favourites and progress are saved by id, so these never change. */
export const FIRST_ID = {
  hisn: 0,
  morning: 10_000,
  evening: 20_000,
  quran: 100_000,
  prophets: 200_000,
  offline: 1_000_000,
};
const CARDS_PER_ENTRY = 10;

interface BaseItem {
  ID: number;
  ARABIC_TEXT?: string;
  Text?: string;
  TRANSLATED_TEXT?: string;
  LANGUAGE_ARABIC_TRANSLATED_TEXT?: string;
  REPEAT: number;
}

interface DailyItem {
  order: number;
  /** 0 is both, 1 morning, 2 evening. */
  type: number;
  content: string;
  count: number;
  source: string;
  translation?: string;
  transliteration?: string;
}

type Asellam = Record<string, { Adhkar: { Text: string; Reference: string }[] }>;

const DAILY_CHAPTER = 27;
const DAILY = [
  { key: 'morning', type: 1, asellamChapter: 26, size: 26 },
  { key: 'evening', type: 2, asellamChapter: 27, size: 24 },
] as const;

export async function readBook(sources: Sources): Promise<Book> {
  const base = await sources.json<{ English: { ID: number; TEXT: BaseItem[] }[] }>(pins.base, 'husn_en.json');
  const edition = Object.entries(await sources.json<Asellam>(pins.asellam, 'hisn.json'));
  const dailyArabic = await sources.json<DailyItem[]>(pins.daily, 'ar.json');
  const dailyEnglish = await sources.json<DailyItem[]>(pins.daily, 'en.json');
  expectCount(pins.base.name, 'chapters', base.English.length, 132);
  expectCount(pins.base.name, 'adhkar', base.English.flatMap(({ TEXT }) => TEXT).length, 267);

  const asellam: Book['asellam'] = ([chapter, item]) => {
    const found = edition[chapter]?.[1].Adhkar[item];
    if (!found) throw new Error(`${pins.asellam.name}: chapter ${chapter} has no item ${item}`);
    return found;
  };
  const placeOf = (id: number): AsellamPlace => places[String(id) as keyof typeof places] as AsellamPlace;
  const titleOf = (chapter: number): string => edition[chapter]?.[0] ?? '';

  const chapters: Book['chapters'] = new Map();
  for (const { ID, TEXT } of base.English) {
    if (ID === DAILY_CHAPTER) continue;
    const entries = TEXT.map((item) => ({
      name: `hisn ${item.ID}`,
      id: FIRST_ID.hisn + item.ID * CARDS_PER_ENTRY,
      arabic: item.ARABIC_TEXT ?? item.Text ?? '',
      english: item.TRANSLATED_TEXT ?? '',
      transliteration: item.LANGUAGE_ARABIC_TRANSLATED_TEXT,
      count: item.REPEAT,
      reference: asellam(placeOf(item.ID)).Reference,
    }));
    // asellam counts from 0, and has morning and evening as two chapters.
    chapters.set(ID, { title: titleOf(ID < DAILY_CHAPTER ? ID - 1 : ID), entries });
  }
  for (const { key, type, asellamChapter, size } of DAILY) {
    const entries = dailyArabic
      .filter((item) => item.type === 0 || item.type === type)
      .map(({ order, content, count, source }) => {
        const english = dailyEnglish.find((item) => item.order === order);
        return {
          name: `daily ${order}`,
          id: FIRST_ID[key] + order * CARDS_PER_ENTRY,
          arabic: content,
          english: english?.translation,
          transliteration: english?.transliteration,
          count,
          reference: source,
          englishReference: english?.source,
        };
      });
    expectCount(pins.daily.name, `${key} adhkar`, entries.length, size);
    chapters.set(key, { title: titleOf(asellamChapter), entries });
  }
  return { chapters, asellam };
}

/**
 * islam.js has a morning and an evening of its own, then the base's Arabic in the base's order, so the
 * same corrections apply. It merges chapters 3 and 4, and ends with two that are not of this book.
 */
export function readOfflineBook(): Book {
  const chapters: Book['chapters'] = new Map();
  const lists = Object.entries(AzkarCollection).slice(0, 132);
  let baseId = 0;
  lists.forEach(([title, items], index) => {
    const daily = DAILY[index]?.key;
    const key = daily ?? (index <= 4 ? index - 1 : index < DAILY_CHAPTER ? index : index + 1);
    if (key === DAILY_CHAPTER + 1) baseId = 98;
    const entries = items.map((item, place) => {
      const name = daily ? `offline ${daily} ${place}` : `hisn ${++baseId}`;
      return {
        name,
        id: FIRST_ID.offline + (index * 100 + place) * CARDS_PER_ENTRY,
        arabic: item.zikr,
        count: Number(item.count) || (OFFLINE_COUNTS[name] ?? 1),
        reference: item.reference,
      };
    });
    chapters.set(key, { title, entries });
  });
  expectCount('islam.js', 'as the last id of the adhkar', baseId, 267);
  return { chapters };
}
