// A search key holds a text in one ASCII byte a letter, without spaces: a word's first letter has a symbol of
// its own. So SQLite scans less than half of the text's bytes, and one GLOB can leave a space optional.
// Downloaded tafsirs store keys. A change to what `searchKey` gives needs a new TAFSIR_FORMAT.
import { foldText } from './fold';
import { standardSpelling } from './spellings';

export const SCRIPTS = ['arabic', 'latin'] as const;
export type Script = (typeof SCRIPTS)[number];

export const ALPHABETS: Record<Script, string> = {
  arabic: '0123456789ابتثجحخدذرزسشصضطظعغفقكلمنهويءؤئ',
  latin: '0123456789abcdefghijklmnopqrstuvwxyz',
};

/** Symbols by position in the alphabet. None is special to GLOB, or inside a RegExp class. */
export const INNER = '0123456789abcdefghijklmnopqrstuvwxyz:;<=>';
export const FIRST = '!"#$%&\'()+ABCDEFGHIJKLMNOPQRSTUVWXYZ,./@_';
/** Stands for a letter of another script, and ends every key. */
export const BREAK = '~';

/** An end-of-verse sign takes its number with it. */
const BETWEEN_WORDS = /\u06DD\p{N}*|[^\p{L}\p{N}\p{M}\p{Cf}'`‘’]+/u;

/** A text's words as a search compares them. Unlike `foldText`, it keeps the hamza's seat. */
export function searchWords(text: string, script: Script): string[] {
  // In English the sign ﷺ is dropped, so that "the Prophet said" is found. In Arabic it is its four words.
  return (script === 'latin' ? text.replaceAll('ﷺ', '') : text)
    .normalize('NFKC')
    .split(BETWEEN_WORDS)
    .flatMap((word) =>
      word
        .split(/([ؤئ])/)
        .map((part, index) => (index % 2 === 1 ? part : foldText(part)))
        .join('')
        .split(' '),
    )
    .filter((word) => word !== '')
    .map(standardSpelling);
}

function encode(word: string, script: Script): string {
  return [...word]
    .map((letter, index) => (index === 0 ? FIRST : INNER)[ALPHABETS[script].indexOf(letter)] ?? BREAK)
    .join('');
}

/** Folding is most of the cost, and a few thousand words make up most of any text. */
const REMEMBERED_WORDS = 30_000;
const remembered: Record<Script, Map<string, string>> = { arabic: new Map(), latin: new Map() };

export function pieceKey(word: string, script: Script): string {
  const known = remembered[script];
  let key = known.get(word);
  if (key === undefined) {
    key = searchWords(word, script)
      .map((folded) => encode(folded, script))
      .join('');
    if (known.size >= REMEMBERED_WORDS) known.clear();
    known.set(word, key);
  }
  return key;
}

/** A text cut at each space or line break. */
export function piecesOf(text: string): string[] {
  return text.split(/[ \n]/);
}

/** The key of each piece. That of a piece without letters is empty. */
export function pieceKeys(text: string, script: Script): string[] {
  return piecesOf(text).map((piece) => pieceKey(piece, script));
}

export function searchKey(text: string, script: Script): string {
  return pieceKeys(text, script).join('') + BREAK;
}

/** One character for each piece, giving the length of its key, for a key that was made from another spelling. */
export function packLengths(keys: string[]): string {
  return keys.map((key) => key.length.toString(36)).join('');
}

export function unpackLengths(packed: string): number[] {
  return [...packed].map((length) => parseInt(length, 36));
}
