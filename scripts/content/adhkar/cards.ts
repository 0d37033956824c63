import type { Book, Entry } from './book';
import { CORRECTIONS, type Piece, type Recipe } from './corrections';
import { cut } from './cut';
import type { Passage } from './passages';
import { kindOf, type Kind } from './standalone';
import { tidyArabic, tidyEnglish } from './tidy';

/** A row of `dhikr`, but for its category and place. */
export type Card = {
  id: number;
  text: string;
  translation: string | null;
  quranic: number;
  repeat: number;
  reference: string | null;
  reference_en: string | null;
  first_verse: number | null;
  last_verse: number | null;
  kind: Kind | null;
};

type ReadPassage = (reference: string) => Passage;

export function passageCard(firstId: number, { from, to, arabic, english }: Passage): Card {
  return {
    id: firstId + from.id,
    text: arabic,
    translation: english,
    quranic: 1,
    repeat: 1,
    reference: null,
    reference_en: null,
    first_verse: from.id,
    last_verse: to.id,
    kind: null,
  };
}

function recipesFor(entry: Entry, book: Book): Recipe[] {
  const recipes = CORRECTIONS.find(({ entries }) => entries.includes(entry.name))?.cards ?? [{}];
  const needsAsellam = recipes.some(({ arabic }) => arabic?.some((piece) => piece.asellam));
  return needsAsellam && !book.asellam ? [{}] : recipes;
}

/** The cards of an entry: its own text, tidied, unless a correction says otherwise. */
export function cardsOf(entry: Entry, book: Book, readPassage: ReadPassage): Card[] {
  function compose(language: 'arabic' | 'english', pieces: Piece[] = [{}]): string {
    const lines: { text: string; verses: boolean }[] = [];
    for (const piece of pieces) {
      const { verses, asellam, transliteration, runOn } = piece;
      const own = asellam
        ? book.asellam?.(asellam).Text
        : entry[transliteration ? 'transliteration' : language];
      const text = cut(verses ? readPassage(verses)[language] : (own ?? ''), piece);
      const line = lines.at(-1);
      if (runOn && line) line.text += text;
      else lines.push({ text, verses: verses !== undefined });
    }
    const tidy = language === 'arabic' ? tidyArabic : tidyEnglish;
    return lines.map(({ text, verses }) => (verses ? text : tidy(text))).join('\n');
  }

  return recipesFor(entry, book).map(({ arabic, english, count, references }, part) => {
    const passages = arabic?.flatMap(({ verses }) => (verses ? [readPassage(verses)] : [])) ?? [];
    const cited = references?.flatMap((place) => book.asellam?.(place).Reference ?? []);
    // The offline book has no English to cut, though its verses have theirs.
    const translated =
      entry.english === undefined ? (english?.filter((piece) => piece.verses) ?? []) : english;
    return {
      id: entry.id + part,
      text: compose('arabic', arabic),
      translation: compose('english', translated) || null,
      quranic: Number(passages.length > 0),
      repeat: count ?? entry.count,
      reference: tidyArabic((cited?.join('؛ ') ?? entry.reference ?? '').replaceAll('*', '')) || null,
      reference_en: entry.englishReference?.trim() ?? null,
      first_verse: passages[0]?.from.id ?? null,
      last_verse: passages.at(-1)?.to.id ?? null,
      kind: kindOf(entry.name),
    };
  });
}
