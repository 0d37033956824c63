import type { Span } from '@/features/tafsir/marked-text';
import { pieceKey, piecesOf, unpackLengths, type Script } from '@/lib/search-key';

import type { Tier } from './patterns';

const WORDS_BEFORE = 7;
const WORDS_AFTER = 14;

export interface Snippet {
  text: string;
  /** The match in the snippet. */
  span: Span | null;
  /** The match in the whole text. */
  sourceSpan: Span | null;
}

export interface Keyed {
  text: string;
  script: Script;
  /** The stored key. */
  key: string;
  /** Given where the key was made from another spelling than the text's. */
  lengths: string | null;
}

/** The first and last piece that a match touches. Only the pieces up to there are folded again. */
function matchedPieces(
  pieces: string[],
  { script, key, lengths }: Keyed,
  tier: Tier,
): [number, number] | null {
  const found = new RegExp(tier.pattern.replace(/[$()+.](?![^[]*\])/g, '\\$&')).exec(key);
  if (!found) return null;
  const [start, end] = [found.index + tier.before, found.index + found[0].length - tier.after];
  const known = lengths === null ? null : unpackLengths(lengths);
  let first = 0;
  let offset = 0;
  for (const [index, piece] of pieces.entries()) {
    if (offset <= start) first = index;
    offset += known?.[index] ?? pieceKey(piece, script).length;
    if (offset >= end) return [first, index];
  }
  return null;
}

/** The words around a match. Whole words are marked, since a mark inside an Arabic word breaks its joins. */
export function snippetOf(source: Keyed, tier: Tier | undefined): Snippet {
  const pieces = piecesOf(source.text);
  const matched = tier ? matchedPieces(pieces, source, tier) : null;
  const [first, last] = matched ?? [0, WORDS_BEFORE];
  // Two words cost no more room than the ellipsis that would stand for them.
  const from = first > WORDS_BEFORE + 2 ? first - WORDS_BEFORE : 0;
  const to = pieces.length - last > WORDS_AFTER + 3 ? last + WORDS_AFTER + 1 : pieces.length;
  const offsetOf = (piece: number): number =>
    pieces.slice(0, piece).reduce((sum, { length }) => sum + length + 1, 0);
  const lead = from > 0 ? '… ' : '';
  const shift = lead.length - offsetOf(from);
  const sourceSpan = matched && { start: offsetOf(first), end: offsetOf(last + 1) - 1 };
  return {
    text: lead + pieces.slice(from, to).join(' ') + (to < pieces.length ? ' …' : ''),
    span: sourceSpan && { start: sourceSpan.start + shift, end: sourceSpan.end + shift },
    sourceSpan,
  };
}
