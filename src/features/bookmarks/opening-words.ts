import { foldText } from '@/lib/fold';

/** The whole words with which a verse begins, up to a number of letters, without the sign of a quarter. */
export function openingWords(text: string, mostLetters: number): string {
  const words = text.split(' ').filter((word) => word !== '\u06DE');
  let letters = 0;
  const cut = words.findIndex((word, index) => (letters += foldText(word).length) > mostLetters && index > 0);
  return cut < 0 ? words.join(' ') : `${words.slice(0, cut).join(' ')} …`;
}
