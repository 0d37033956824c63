import structure from '@generated/quran-structure.json';

import { cleanTyped } from './digits';
import { sequence } from './numbers';

export const VERSE_COUNT = 6236;

/** A verse that exists. There is one object for each, so `===` compares them and `id` orders them. */
export interface Verse {
  /** 1 to 6236, in Mushaf order. */
  readonly id: number;
  readonly surah: number;
  readonly ayah: number;
  readonly page: number;
  /** "2:255": the form used in links and saved data. */
  readonly key: string;
}

/** From one verse to another, both included. */
export interface VerseRange {
  readonly from: Verse;
  readonly to: Verse;
}

export interface Surah {
  readonly number: number;
  readonly name: { readonly ar: string; readonly en: string };
  readonly meaning: string;
  readonly verseCount: number;
  readonly meccan: boolean;
}

export const SURAHS: readonly Surah[] = structure.surahs.map((surah, index) => ({
  number: index + 1,
  name: { ar: surah.ar, en: surah.en },
  meaning: surah.meaning,
  verseCount: surah.verses,
  meccan: surah.meccan,
}));

export type Division = 'surah' | 'page' | 'juz' | 'hizb' | 'quarter';

/** The id of the first verse of each part of a division. */
const STARTS: Record<Division, readonly number[]> = {
  surah: SURAHS.map((_, index) => SURAHS.slice(0, index).reduce((id, { verseCount }) => id + verseCount, 1)),
  page: structure.page,
  juz: structure.juz,
  hizb: structure.quarter.filter((_, index) => index % 4 === 0),
  quarter: structure.quarter,
};

export function partCount(division: Division): number {
  return STARTS[division].length;
}

export const PAGE_COUNT = partCount('page');

function existing<T>(value: T | null | undefined, what: string): T {
  if (value === undefined || value === null) throw new RangeError(`The Quran has no ${what}`);
  return value;
}

/** The number of the surah, page, juz, hizb or quarter (1 to 240) that holds a verse. */
export function partOf(division: Division, { id }: Pick<Verse, 'id'>): number {
  return STARTS[division].findLastIndex((start) => start <= id) + 1;
}

const verses = new Map<number, Verse>();

/** For ids that come from the app's own data; it throws on any other. */
export function verseById(id: number): Verse {
  const known = verses.get(id);
  if (known) return known;
  if (!Number.isInteger(id) || id < 1 || id > VERSE_COUNT)
    throw new RangeError(`The Quran has no verse ${id}`);
  const surah = partOf('surah', { id });
  const ayah = id - existing(STARTS.surah[surah - 1], `surah ${surah}`) + 1;
  const verse = { id, surah, ayah, page: partOf('page', { id }), key: `${surah}:${ayah}` };
  verses.set(id, verse);
  return verse;
}

export function verseAt(surah: number, ayah: number): Verse | null {
  const start = STARTS.surah[surah - 1];
  const exists = Number.isInteger(ayah) && ayah >= 1 && ayah <= (SURAHS[surah - 1]?.verseCount ?? 0);
  return start !== undefined && exists ? verseById(start + ayah - 1) : null;
}

/** Reads "2:255" in any digits. */
export function parseVerse(key: string): Verse | null {
  const match = /^(\d+)\s*:\s*(\d+)$/.exec(cleanTyped(key));
  return match ? verseAt(Number(match[1]), Number(match[2])) : null;
}

/** For keys that were checked before, such as saved ones; it throws on any other. */
export function verseByKey(key: string): Verse {
  return existing(parseVerse(key), `verse ${key}`);
}

/** The verse `steps` after this one (before it, if negative), or null past either end of the Quran. */
export function verseAfter(verse: Verse, steps = 1): Verse | null {
  const id = verse.id + steps;
  return id >= 1 && id <= VERSE_COUNT ? verseById(id) : null;
}

export function surahByNumber(number: number): Surah {
  return existing(SURAHS[number - 1], `surah ${number}`);
}

export function partRange(division: Division, number: number): VerseRange {
  const starts = STARTS[division];
  const first = existing(starts[number - 1], `${division} ${number}`);
  return { from: verseById(first), to: verseById((starts[number] ?? VERSE_COUNT + 1) - 1) };
}

export function versesIn({ from, to }: VerseRange): Verse[] {
  return sequence(from.id, to.id).map(verseById);
}

export function rangeHas({ from, to }: VerseRange, verse: Verse): boolean {
  return verse.id >= from.id && verse.id <= to.id;
}

/** Whether an unnumbered basmala precedes the verse. Al-Fatihah numbers its own, and At-Tawbah has none. */
export function followsBasmala({ surah, ayah }: Verse): boolean {
  return ayah === 1 && surah !== 1 && surah !== 9;
}
