import { foldText } from '@/lib/fold';
import type { Division } from '@/lib/quran';

export type Keyword = Division | 'verse' | 'half' | 'filler';

/** Against folded words, so ة is ه and ئ is ي. */
const KEYWORDS: [Keyword, RegExp][] = [
  ['surah', /^(s(u|ou|oo)r+(ah?|at([eu]|[ui][a-z]h?)?|eh?|esi)|chapter|(ال)?سور[هت])$/],
  ['verse', /^(verses?|ay+(ah?|at([ui]l)?|et)|(ال)?اي(ه|ت|ات))$/],
  ['page', /^(pages?|pg|safh[ae]h?|(ال)?صفحه)$/],
  ['juz', /^(d?j(u|ou|oo)z+[aeu]?|part|(si)?parah?|(ال)?جز[ءو]?|پاره)$/],
  ['hizb', /^(h[ie]zi?b|(ال)?حزب)$/],
  ['quarter', /^(quarter|rubu?|(ال)?ربع)$/],
  ['half', /^(half|nisf|(ال)?نصف)$/],
  ['filler', /^(of|from|no|number|quran|https?|www|com|رقم|من|في)$/],
];

/** These count only beside a number. Alone, they begin a name. */
const ABBREVIATIONS: [Keyword, RegExp][] = [
  ['page', /^(pp?|ص)$/],
  ['juz', /^[jج]$/],
  ['hizb', /^[hح]$/],
  ['surah', /^(s|q|qs|ch|س)$/],
  ['verse', /^[va]$/],
];

export interface Typed {
  /** Every word, folded, but for numbers. */
  words: string[];
  keywords: Keyword[];
  /** The words that are not keywords. */
  rest: string[];
  numbers: number[];
  startsWithNumber: boolean;
}

/** A digit that leads into a Latin word is a letter, as in "ra7man" and "3imran". Others are numbers. */
const TOKEN = /(?:[^\d ]|[235679](?=[a-z]{2}|[a-z](?![ \d]*\d)))+|\d+/g;

export function readTyped(text: string): Typed {
  const folded = foldText(text).replace(/(\d)(st|nd|rd|th)\b/g, '$1');
  const tokens: string[] = folded.replace(/(\d\d)(?=\D)/g, '$1 ').match(TOKEN) ?? [];
  const isNumber = (token: string): boolean => /^\d+$/.test(token);
  const numbers = tokens.filter(isNumber).map(Number);
  const words = tokens.filter((token) => !isNumber(token));
  const kindIn = (table: typeof KEYWORDS, word: string): Keyword | undefined =>
    table.find(([, pattern]) => pattern.test(word))?.[0];
  const abbreviated =
    numbers.length > 0 && words.every((word) => kindIn(KEYWORDS, word) ?? kindIn(ABBREVIATIONS, word));
  const kinds = words.map(
    (word) => kindIn(KEYWORDS, word) ?? (abbreviated ? kindIn(ABBREVIATIONS, word) : undefined),
  );
  return {
    words,
    keywords: kinds.filter((kind) => kind !== undefined),
    rest: words.filter((_, index) => !kinds[index]),
    numbers,
    startsWithNumber: isNumber(tokens[0] ?? ''),
  };
}

const UNITS = ['اول|حادي|واحد', 'ثاني', 'ثالث', 'رابع', 'خامس', 'سادس', 'سابع', 'ثامن', 'تاسع'];
const TENS = ['عاشر|عشر', 'عشر[وي]ن', 'ثلاث[وي]ن', 'اربع[وي]ن', 'خمس[وي]ن', 'ست[وي]ن'];

function placeIn(stems: string[], word: string): number {
  return stems.findIndex((stem) => new RegExp(`^و?(ال)?(${stem})[هي]?$`).test(word)) + 1;
}

/** An Arabic ordinal up to the sixties, such as "التاسع والعشرون", or null. */
export function readOrdinal(words: string[]): number | null {
  const values = words
    .filter((word) => word !== 'و')
    .map((word) => placeIn(UNITS, word) || 10 * placeIn(TENS, word));
  const [first = 0, second] = values;
  if (first === 0 || values.length > 2) return null;
  if (second === undefined) return first;
  return first < 10 && second >= 10 ? first + second : null;
}
