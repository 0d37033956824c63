import { foldText } from '@/lib/fold';

const QUARTER_SIGN = '\u06DE';
/** To stop after one of these would leave a negation without its exception. */
const NEVER_LAST = new Set(['لا', 'اله', 'الا']);

/** The whole words with which a verse begins, to about a number of letters. */
export function openingWords(text: string, mostLetters: number): string {
  const words = text.split(' ').filter((word) => word !== QUARTER_SIGN);
  let letters = 0;
  let last = '';
  const cut = words.findIndex((word) => {
    const bare = foldText(word);
    if (bare === '') return false;
    const mayStop = last !== '' && !NEVER_LAST.has(last);
    last = bare;
    letters += bare.length;
    return mayStop && letters > mostLetters;
  });
  return cut < 0 ? words.join(' ') : `${words.slice(0, cut).join(' ')}\u00A0…`;
}
