import { foldText } from '@/lib/fold';

/** A name or a query, in the forms in which it is compared. */
export interface Spelling {
  /** Folded and without spaces: as written, then without its article if it has one. */
  written: string[];
  /** The same forms, with the ways of transliterating one sound made equal. */
  sounds: string[];
}

/** "al-", "el", "ul", or the article assimilated to the next letter, as in "ash-shams". */
const ARTICLE = /^(?:ال ?|[aeu]l ?|[aeu](?:[tdsc]h|sy|dz|[tdrzsn]) )(?=.)/;

/** English, French, Indonesian, South Asian and chat spellings, in the order in which they apply. */
const SAME_SOUND: [RegExp, string][] = [
  [/[23]/g, ''],
  [/5/g, 'kh'],
  [/6/g, 't'],
  [/7/g, 'h'],
  [/s?ch|sy/g, 'sh'],
  [/[q9]|ck?/g, 'k'],
  [/dj/g, 'j'],
  [/dz/g, 'dh'],
  [/ts/g, 'th'],
  [/ee|[yı]/g, 'i'],
  [/a?[uow]|v/g, 'u'],
  [/([a-z]h|[a-z])\1+/g, '$1'],
];

export function spellingOf(text: string): Spelling {
  const folded = foldText(text);
  const written = [...new Set([folded, folded.replace(ARTICLE, '')])].map((form) => form.replace(/ /g, ''));
  const sounds = written.map((form) =>
    SAME_SOUND.reduce((sound, [from, to]) => sound.replace(from, to), form),
  );
  return { written, sounds };
}

const VOWELS = 'aeiu';
/** Letters that writers add or leave out freely. */
const WEAK = `${VOWELS}hاء`;
/** Letters that stand for one Arabic letter in different countries: Kawthar and Kausar, Dhariyat and Zariyat. */
const NEAR: Record<string, string> = { t: 's', s: 'tz', z: 'sd', d: 'z', j: 'g', g: 'jk', k: 'g' };
const COST = {
  sameSound: 0.1,
  vowel: 0.3,
  swap: 0.35,
  begun: 0.35,
  begunBySound: 0.45,
  weak: 0.4,
  near: 0.5,
  typo: 1,
};

const gapCost = (letter: string): number => (WEAK.includes(letter) ? COST.weak : COST.typo);

function changeCost(a: string, b: string): number {
  if (a === b) return 0;
  if (VOWELS.includes(a) && VOWELS.includes(b)) return COST.vowel;
  return NEAR[a]?.includes(b) ? COST.near : COST.typo;
}

/** Edit distance with swaps, in which the changes usual in transliteration are cheap. Infinite past `most`. */
function distance(typed: string, name: string, most: number): number {
  if (Math.abs(typed.length - name.length) * COST.weak > most) return Infinity;
  let before: number[] = [];
  let above = [0];
  for (let j = 0; j < name.length; j++) above.push(above[j]! + gapCost(name[j]!));
  for (let i = 0; i < typed.length; i++) {
    const letter = typed[i]!;
    const gap = gapCost(letter);
    const row = [above[0]! + gap];
    for (let j = 0; j < name.length; j++) {
      const other = name[j]!;
      const swapped = letter === name[j - 1] && other === typed[i - 1];
      row.push(
        Math.min(
          above[j]! + changeCost(letter, other),
          above[j + 1]! + gap,
          row[j]! + gapCost(other),
          swapped ? before[j - 1]! + COST.swap : Infinity,
        ),
      );
    }
    if (Math.min(...row) > most + COST.typo) return Infinity;
    before = above;
    above = row;
  }
  return above[name.length]! <= most ? above[name.length]! : Infinity;
}

const isArabic = ({ written }: Spelling): boolean => written[0]! >= '\u0600';

/** How far a query is from a name: 0 if it is the name, more the looser the match, infinite if there is none. */
export function mismatch(typed: Spelling, name: Spelling): number {
  if (isArabic(typed) !== isArabic(name)) return Infinity;
  if (typed.written.some((form) => name.written.includes(form))) return 0;
  if (typed.written.some((start) => start !== '' && name.written.some((form) => form.startsWith(start)))) {
    return COST.begun;
  }
  const bare = typed.sounds.at(-1)!;
  const bareName = name.sounds.at(-1)!;
  // A short word has many neighbours, so it is allowed fewer slips.
  const letters = Math.min(bare.length, bareName.length + 1);
  const most = letters < 3 ? 0 : 0.15 + 0.2 * letters;
  let least = letters >= 3 && bareName.startsWith(bare) ? COST.begunBySound : Infinity;
  for (const query of typed.sounds) {
    for (const sound of name.sounds) least = Math.min(least, COST.sameSound + distance(query, sound, most));
  }
  return least;
}
