import { foldText } from '@/lib/fold';
import { SURAHS } from '@/lib/quran';

import { mismatch, spellingOf, type Spelling } from './spelling';

/** Other names in common use, and spelt-out letters. Model-labelled. */
const OTHER_NAMES: Record<number, string[]> = {
  1: ['Al-Hamd', 'الحمد', 'أم الكتاب'],
  3: ['Al Imran', 'Aal-e-Imran'],
  9: ["Bara'ah", 'براءة'],
  17: ["Bani Isra'il", 'بني إسرائيل'],
  36: ['ياسين'],
  38: ['صاد'],
  40: ["Al-Mu'min", 'المؤمن'],
  41: ['Ha-Mim Sajdah', 'حم السجدة'],
  50: ['قاف'],
  67: ['Tabarak', 'تبارك'],
  76: ['Ad-Dahr', 'الدهر'],
  78: ['Amma', 'عم'],
  94: ['Al-Inshirah', 'Alam Nashrah', 'الانشراح'],
  99: ['Az-Zilzal', 'الزلزال'],
  111: ['Al-Lahab', 'Tabbat', 'اللهب', 'تبت'],
  112: ['At-Tawhid', 'التوحيد'],
};

const KURSI = ['Ayat al-Kursi', 'Al-Kursi', 'Throne verse', 'Verse of the Throne', 'آية الكرسي', 'الكرسي'];

/** A surah's own name wins a tie with another's second name or meaning. */
const COST = { otherName: 0.02, meaning: 0.05, wordOfMeaning: 0.6 };
/** Matches much looser than the best are noise. */
const SPREAD = 0.55;

const withoutThe = (text: string): string => foldText(text).replace(/^the /, '');

interface Entry {
  own: Spelling[];
  other: Spelling[];
  meaning: string;
}

let entries: Entry[] | undefined;
let kursi: Spelling[] | undefined;

/** Spells every name once. Call it ahead of the first query. */
export function prepareNames(): Entry[] {
  entries ??= SURAHS.map(({ number, name: { ar, en }, meaning }) => ({
    own: [ar, en].map(spellingOf),
    other: (OTHER_NAMES[number] ?? []).map(spellingOf),
    meaning: withoutThe(meaning),
  }));
  return entries;
}

const closest = (typed: Spelling, names: Spelling[]): number =>
  Math.min(...names.map((name) => mismatch(typed, name)));

function meaningCost(typed: string, meaning: string): number {
  if (typed === meaning) return COST.meaning;
  return typed.length >= 3 && ` ${meaning}`.includes(` ${typed}`) ? COST.wordOfMeaning : Infinity;
}

export interface SurahMatch {
  surah: number;
  /** 0 for the exact name. */
  cost: number;
}

/** The surahs that a name may mean, likeliest first and then in Mushaf order. */
export function findSurahs(name: string): SurahMatch[] {
  const typed = spellingOf(name);
  const english = withoutThe(name);
  // The first letters of a second name prove little: "الله" begins "اللهب".
  const isShort = typed.written.at(-1)!.length < 4;
  const otherCost = (cost: number): number => (isShort && cost > 0 ? Infinity : cost + COST.otherName);
  const matches = prepareNames()
    .map(({ own, other, meaning }, index) => ({
      surah: index + 1,
      cost: Math.min(closest(typed, own), otherCost(closest(typed, other)), meaningCost(english, meaning)),
    }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost);
  return matches.filter(({ cost }) => cost <= matches[0]!.cost + SPREAD);
}

/** How far a text is from a name of Ayat al-Kursi, on the scale of `SurahMatch.cost`. */
export function kursiCost(text: string): number {
  kursi ??= KURSI.map(spellingOf);
  return closest(spellingOf(withoutThe(text)), kursi);
}
