import type { Book } from './book';
import { cardsOf } from './cards';
import { cut, type Cut } from './cut';
import { createPassageReader } from './passages';
import { tidyArabic, tidyEnglish } from './tidy';

export interface Phrase {
  /** Its counter is saved under this key. */
  key: string;
  text: string;
  translation: string | null;
  transliteration: string | null;
}

interface PhraseCut {
  key: string;
  /** The first of these that the book has. */
  entries: string[];
  arabic?: Cut;
  english?: Cut;
  transliteration?: Cut;
}

const PHRASES: PhraseCut[] = [
  { key: 'tasbih', entries: ['hisn 240'], arabic: { before: '!' }, transliteration: { before: '!' } },
  {
    key: 'tahmid',
    entries: ['hisn 264'],
    arabic: { from: 'الحمد', before: '،' },
    english: { from: 'All praise', before: ')' },
    transliteration: { from: 'Alhamdu', before: ')' },
  },
  { key: 'takbir', entries: ['hisn 241'], arabic: { before: '!' } },
  { key: 'tahlil', entries: ['hisn 245'], arabic: { before: '!' } },
  {
    key: 'istighfar',
    entries: ['hisn 66'],
    arabic: { before: '(ثلاثا' },
    english: { before: '(three' },
    transliteration: { before: '(three' },
  },
  {
    key: 'tasbih-and-hamd',
    entries: ['hisn 254'],
    arabic: { from: 'سبحان', before: 'في يوم' },
    english: { from: 'How perfect', before: ')' },
    transliteration: { from: 'Subhan', before: ')' },
  },
  {
    key: 'hawqala',
    entries: ['hisn 260'],
    arabic: { from: 'لا حول', before: '»' },
    english: { from: 'There is no', before: ')' },
    transliteration: { from: 'La hawla', before: ')' },
  },
  { key: 'salawat', entries: ['daily 29', 'offline morning 28'], transliteration: { before: "'alaa" } },
];

/** The tasbih's phrases, cut from the adhkar. */
export function phrasesOf(book: Book): Phrase[] {
  const all = [...book.chapters.values()].flatMap(({ entries }) => entries);
  const readPassage = createPassageReader();
  const english = (text: string | undefined, where: Cut = {}): string | null =>
    text ? tidyEnglish(cut(text, where)).replace(/\.$/, '') : null;
  return PHRASES.map(({ key, entries, ...cuts }) => {
    const entry = all.find(({ name }) => entries.includes(name));
    const card = entry && cardsOf(entry, book, readPassage)[0];
    if (!entry || !card) throw new Error(`Tasbih phrases: the adhkar have no ${entries.join(' or ')}`);
    return {
      key,
      text: tidyArabic(cut(card.text, cuts.arabic ?? {})).replace(/\.$/, ''),
      translation: english(entry.english, cuts.english),
      transliteration: english(entry.transliteration, cuts.transliteration),
    };
  });
}
