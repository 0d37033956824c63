// A pattern is a run of symbols and [classes] over a search key. It reads the same as a GLOB and as a RegExp.
// Each starts with a plain symbol, which SQLite finds far faster than a class.
import { ALPHABETS, BREAK, FIRST, INNER, type Script } from '@/lib/search-key';

import type { Phrase } from './typed';

/** The letters that a typed one may stand for: writers disagree on a hamza's seat, and many leave it out. */
const STANDS_FOR: Record<string, string> = { ء: 'ءؤئ', ؤ: 'ؤءئو', ئ: 'ئءؤي', و: 'وؤ', ي: 'يئ' };

const PARTICLES = [...'وفبل'];
const WORD_END = `[${FIRST}${BREAK}]`;

/** With fewer letters, ignoring spaces finds unrelated words. */
const JOINED_LETTERS = 4;
const JOINED_AFTER_PARTICLE_LETTERS = 6;

export interface Tier {
  pattern: string;
  /** Symbols at either end that belong to the match's surroundings. */
  before: number;
  after: number;
}

export interface Plan {
  script: Script;
  /** Every match has one of these, so a text without a match is scanned only for them. */
  filters: string[];
  /** Best first. The first is the whole phrase, word for word. */
  tiers: Tier[];
}

export function planFor({ script, words }: Phrase): Plan {
  const symbols = (letters: string, ...kinds: string[]): string => {
    const found = kinds.flatMap((kind) =>
      [...letters].map((letter) => kind[ALPHABETS[script].indexOf(letter)]),
    );
    return found.length === 1 ? found.join('') : `[${found.join('')}]`;
  };
  const [head = '', ...tail] = words.join('');
  const [first, inner] = [symbols(head, FIRST), symbols(head, INNER)];
  const exact = words
    .flatMap((word) =>
      [...word].map((letter, at) => symbols(STANDS_FOR[letter] ?? letter, at ? INNER : FIRST)),
    )
    .slice(1)
    .join('');
  const anySpaces = tail.map((letter) => symbols(STANDS_FOR[letter] ?? letter, INNER, FIRST)).join('');

  const open = (pattern: string): Tier => ({ pattern, before: 0, after: 0 });
  const ending = (pattern: string, lead = ''): Tier => ({
    pattern: lead + pattern + WORD_END,
    before: lead.length,
    after: 1,
  });
  const length = tail.length + 1;
  const arabic = script === 'arabic';
  const joined = length >= JOINED_LETTERS || words.length > 1;
  const particles = arabic && length >= JOINED_AFTER_PARTICLE_LETTERS ? PARTICLES : [];
  return {
    script,
    filters: [first + (joined ? anySpaces : exact), inner + (particles.length > 0 ? anySpaces : exact)],
    tiers: [
      ending(first + exact),
      ...(joined ? [ending(first + anySpaces)] : []),
      // After the article.
      ...(arabic ? [ending(inner + exact, symbols('ل', INNER))] : []),
      ...particles.map((particle) => ending(inner + anySpaces, symbols(particle, FIRST))),
      open(first + exact),
      open(inner + exact),
      ...(particles.length > 0 && words.length > 1 ? [open(first + anySpaces), open(inner + anySpaces)] : []),
    ],
  };
}
