/** Misspellings in the English source, each with what it stands for. */
export const RESPELLINGS: [RegExp, string][] = [
  [/\bangles\b/g, 'angels'],
  [/\bsalve\b/g, 'slave'],
  [/\bit’s\b/g, 'its'],
  [/\bamnipotent\b/g, 'omnipotent'],
  [/\bpartener\b/g, 'partner'],
  [/\bclimed\b/g, 'climbed'],
  [/\bfolow\b/g, 'follow'],
  [/\bcommited\b/g, 'committed'],
  [/\busand\b/g, 'us and'],
  [/\bpraise if for\b/g, 'praise is for'],
  [/\bthe supplicate\b/g, 'then supplicate'],
  // A lone "u" is what remains of an honorific set in a symbol font.
  [/ u\./g, '.'],
];

const CLOSERS: Record<string, string> = { '(': ')', '«': '»', '﴿': '﴾', '[': ']', '‘': '’' };

/** Where each bracket that opens is closed. An apostrophe within a word is no bracket. */
function pairBrackets(text: string): { pairs: Map<number, number>; strays: number[] } {
  const pairs = new Map<number, number>();
  const open: number[] = [];
  const strays: number[] = [];
  for (const { 0: sign, index } of text.matchAll(/[()«»﴿﴾[\]‘]|’(?!\p{L})|(?<!\p{L})’/gu)) {
    const opener = open.findLast((at) => CLOSERS[text.charAt(at)] === sign);
    if (sign in CLOSERS) open.push(index);
    else if (opener === undefined) strays.push(index);
    else {
      pairs.set(opener, index);
      open.splice(open.indexOf(opener), 1);
    }
  }
  return { pairs, strays: [...strays, ...open] };
}

function dropStrayBrackets(text: string): string {
  const { strays } = pairBrackets(text);
  return text
    .split('')
    .filter((_, index) => !strays.includes(index))
    .join('');
}

/** A text that is nothing but bracketed passages becomes those passages. */
function unwrap(text: string): string[] {
  const { pairs } = pairBrackets(text);
  const passages: string[] = [];
  for (let at = 0; at < text.length; at++) {
    if (/[\s.،]/.test(text.charAt(at))) continue;
    const end = /[(«‘]/.test(text.charAt(at)) ? pairs.get(at) : undefined;
    if (end === undefined) return [text];
    passages.push(text.slice(at + 1, end));
    at = end;
  }
  return passages;
}

function layOut(text: string): string {
  return unwrap(dropStrayBrackets(text))
    .map((passage) =>
      passage
        .replace(/\s+/g, ' ')
        .replace(/ (?=[,،:؛.)»\]﴾])|(?<=[(«[﴿]) /g, '')
        .replace(/^[\s.,،]+|[\s,،-]+$/g, ''),
    )
    .join('\n');
}

/** Changes brackets, spaces, commas and tatweel. Every letter and vowel stays. */
export function tidyArabic(text: string): string {
  return layOut(
    text
      .replace(/[\u0640‘]/g, '')
      .replaceAll('((', '«')
      .replace(/\)\)(?!\))/g, '»')
      .replaceAll(',', '،')
      .replace(/([،:])(?=[\p{L}«])/gu, '$1 '),
  );
}

export function tidyEnglish(text: string): string {
  const respelt = RESPELLINGS.reduce((result, [wrong, right]) => result.replace(wrong, right), text)
    // "AA" stands for the letter ʿayn.
    .replace(/(?<=^|[(:.,] ?|Ibn |Al-|O )‘?AA([au])/g, (_, vowel: string) => `ʿ${vowel.toUpperCase()}`)
    .replaceAll('AA', 'ʿ')
    .replaceAll('<<', '');
  return layOut(respelt).replace(/([.:,’)\]])(?=[A-Z(‘[])|(\))(?=[a-z])|([a-z])(?=\()/g, '$1$2$3 ');
}
