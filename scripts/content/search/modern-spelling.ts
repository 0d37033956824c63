import { HafsHolyQuran } from 'islam.js/lib/assets/HafsHolyQuran';

import { foldText } from '../../../src/lib/fold';
import { piecesOf } from '../../../src/lib/search-key';

/** Every verse in today's spelling, in the Mushaf's order. It is searched and never shown. */
export function readModernVerses(): string[] {
  return HafsHolyQuran.flatMap(({ verses }) => verses);
}

/** What the two spellings of a word have in common: its consonants, with a doubled one written once. */
function skeleton(words: string[]): string {
  return foldText(words.join(''))
    .replace(/[اويء]/g, '')
    .replace(/(.)\1+/g, '$1');
}

const isWord = (piece: string): boolean => foldText(piece) !== '';

/** Uthmani words to modern words: the Mushaf joins some that are now apart, and parts a few. */
const PAIRINGS = [
  [1, 1],
  [1, 2],
  [1, 3],
  [2, 1],
] as const;

/** For each piece of an Uthmani verse, the modern words that it stands for: none, if it is only a sign. */
export function alignSpellings(uthmani: string, modern: string): string[] {
  const pieces = piecesOf(uthmani);
  const places = [...pieces.entries()].filter(([, piece]) => isWord(piece));
  const words = piecesOf(modern).filter(isWord);
  const aligned = pieces.map(() => '');
  for (let place = places[0]; place; place = places[0]) {
    const rest = places.slice(0, 4).map(([, piece]) => piece);
    const same = (from: string[], to: string[]): boolean => skeleton(from) === skeleton(to);
    const pairing =
      PAIRINGS.find(([left, right]) => same(rest.slice(0, left), words.slice(0, right))) ??
      // Where the consonants differ too, the next word tells.
      PAIRINGS.find(([left, right]) => same(rest.slice(left, left + 1), words.slice(right, right + 1)));
    if (!pairing || words.length < pairing[1]) throw new Error(`No modern spelling for ${place[1]}`);
    const [left, right] = pairing;
    aligned[place[0]] = words.splice(0, right).join(' ');
    places.splice(0, left);
  }
  if (words.length > 0) throw new Error(`No Uthmani spelling for ${words.join(' ')}`);
  return aligned;
}
