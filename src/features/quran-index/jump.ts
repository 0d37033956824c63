import { cleanTyped } from '@/lib/digits';
import { partCount, partOf, partRange, verseAt, verseByKey, type Division, type Verse } from '@/lib/quran';

import { readOrdinal, readTyped, type Typed } from './jump-words';
import { findSurahs, kursiCost } from './names';

export type Target =
  | { kind: Division; number: number }
  | { kind: 'verse' | 'kursi'; verse: Verse }
  | { kind: 'search'; text: string };

/** What was asked for lies past the end of a division, or of one surah's verses. */
export type Limit = { of: Division } | { of: 'verse'; surah: number };

export interface Jump {
  /** Best first. */
  targets: Target[];
  limit?: Limit;
}

const MOST_MATCHES = 5;
/** Anything longer is a passage to search for, and no place's name. */
const LONGEST_PLACE = 80;
const NOTHING: Jump = { targets: [] };

function toPart(kind: Division, number: number): Jump {
  const exists = number >= 1 && number <= partCount(kind);
  return exists ? { targets: [{ kind, number }] } : { targets: [], limit: { of: kind } };
}

function toVerse(surah: number, ayah: number | undefined): Jump {
  const whole = toPart('surah', surah);
  if (whole.limit || ayah === undefined) return whole;
  const verse = verseAt(surah, ayah);
  return verse ? { targets: [{ kind: 'verse', verse }] } : { targets: [], limit: { of: 'verse', surah } };
}

/** The first reading that leads somewhere, with the places of the others; or else the first one's limit. */
function anyOf(readings: Jump[]): Jump {
  const targets = readings.flatMap((reading) => reading.targets);
  return targets.length > 0 ? { targets } : (readings.find(({ limit }) => limit) ?? NOTHING);
}

/** "¼ hizb 5", "hizb 5 3/4", "نصف الحزب ٥": the hizb, and how many of its quarters have passed. */
function hizbFraction({ keywords, rest, numbers }: Typed): [hizb: number, quarters: number] | null {
  const [a = 0, b = 0, c = 0] = numbers;
  const quarters = (top: number, bottom: number): number =>
    (bottom === 2 || bottom === 4) && top < bottom ? (4 * top) / bottom : 0;
  if (numbers.length === 3) {
    if (quarters(a, b) > 0) return [c, quarters(a, b)];
    return quarters(b, c) > 0 ? [a, quarters(b, c)] : null;
  }
  if (numbers.length !== 1) return null;
  if (rest.includes('ارباع')) return [a, 3];
  if (keywords.includes('half')) return [a, 2];
  return keywords.includes('quarter') ? [a, 1] : null;
}

function byDivision(typed: Typed): Jump | null {
  const { keywords, rest, numbers } = typed;
  const fraction = keywords.includes('hizb') && hizbFraction(typed);
  if (fraction) {
    const [hizb, quarters] = fraction;
    const whole = toPart('hizb', hizb);
    return whole.limit ? whole : toPart('quarter', 4 * (hizb - 1) + quarters + 1);
  }
  const kind = keywords.find(
    (word) => word === 'page' || word === 'juz' || word === 'hizb' || word === 'quarter',
  );
  if (!kind) return null;
  if (rest.length === 0) return toPart(kind, numbers[0] ?? 0);
  const ordinal = readOrdinal(rest);
  if (ordinal !== null) return toPart(kind, ordinal);
  // A juz is also called after the surah that opens it: Juz Amma, Juz Tabarak.
  const [match] = kind === 'juz' ? findSurahs(rest.join(' ')) : [];
  return match ? toPart(kind, partOf(kind, partRange('surah', match.surah).from)) : null;
}

function byNumbers({ keywords, numbers: [first, second] }: Typed): Jump {
  if (first === undefined) return NOTHING;
  const named = keywords.filter((word) => word === 'surah' || word === 'verse');
  if (second !== undefined) {
    return named[0] === 'verse' && named[1] === 'surah' ? toVerse(second, first) : toVerse(first, second);
  }
  if (named.includes('surah')) return toPart('surah', first);
  if (named.includes('verse')) return NOTHING;
  const parts = anyOf((['surah', 'page', 'juz', 'hizb'] as const).map((kind) => toPart(kind, first)));
  return parts.limit ? toPart('page', first) : parts;
}

/** In "18 Al-Kahf" and "Al-Baqarah 2:255" the first number is the surah's own. In "Al-Baqarah 2-5" it is not. */
function ayahIn(surah: number, { numbers, startsWithNumber }: Typed, text: string): number | undefined {
  const isRange = /^\D*\d+\s*[-–—]\s*\d+\D*$/.test(text);
  const ownNumber = numbers[0] === surah && (startsWithNumber || (numbers.length > 1 && !isRange));
  return numbers[ownNumber ? 1 : 0];
}

function byName(typed: Typed, text: string): Jump {
  const matches = typed.rest.length > 0 ? findSurahs(typed.rest.join(' ')) : [];
  const readings = matches.map(({ surah, cost }) => ({
    cost,
    ...toVerse(surah, ayahIn(surah, typed, text)),
  }));
  const cost = Math.min(kursiCost(typed.words.join(' ')), kursiCost(typed.rest.join(' ')));
  if (cost < Infinity) readings.push({ cost, targets: [{ kind: 'kursi', verse: verseByKey('2:255') }] });
  readings.sort((a, b) => a.cost - b.cost);
  // A verse past the end of the surah named is a slip, and no reason to open a surah with a similar name.
  const best = anyOf(readings.filter((reading) => reading.cost === readings[0]?.cost));
  return best.limit ? best : { targets: anyOf(readings).targets.slice(0, MOST_MATCHES) };
}

function toPlace(typed: Typed, text: string): Jump {
  const { words, rest, numbers } = typed;
  // "ص" is both the short form of "page" and the name of a surah.
  if (words.at(-1) === 'ص' && rest.length === 0) {
    const sad = byName({ ...typed, rest: ['ص'] }, text);
    return words.length > 1 ? sad : anyOf([toPart('page', numbers[0] ?? 0), toVerse(38, numbers[0])]);
  }
  return (
    byDivision(typed) ?? (rest.length === 0 && numbers.length > 0 ? byNumbers(typed) : byName(typed, text))
  );
}

/** Everything that the text in the index's field may mean. */
export function resolveJump(input: string): Jump {
  const text = cleanTyped(input);
  const search: Target = { kind: 'search', text };
  if (text.length > LONGEST_PLACE) return { targets: [search] };
  const typed = readTyped(text);
  const place = toPlace(typed, text);
  const isReference = typed.numbers.length > 0 && (place.targets.length > 0 || place.limit !== undefined);
  const searchable = !isReference && typed.words.join('').length >= 2;
  return searchable ? { ...place, targets: [...place.targets, search] } : place;
}
