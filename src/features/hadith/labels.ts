import type { Locale } from '@/locales';

import type { ChapterHadith, Hadith, Titled } from './queries';

const PREVIEW_LENGTH = 400;
const BLESSING = ' صلى الله عليه وسلم';
/** As in "said the Messenger of Allah", which the blessing follows. */
const WORDS_BEFORE_BLESSING = 3;

export function titleOf({ language }: Locale, { titleAr, titleEn }: Titled): string {
  return language === 'ar' ? titleAr : titleEn;
}

export function chapterTitle(t: Locale, hadith: ChapterHadith): string {
  return titleOf(t, hadith) || t.hadith.chapter(hadith.chapter);
}

/** "13", or "299–301" for a hadith with several numbers. */
export function numbersOf({ number, lastNumber }: Hadith): string {
  return lastNumber > number ? `${number}–${lastNumber}` : String(number);
}

/** A hadith opens with its chain, which would fill a preview. This starts near the first mention of the Prophet. */
export function arabicPreview(text: string): string {
  const flat = text.replace(/\n| ـ /g, ' ');
  const chain = flat.slice(0, Math.max(0, flat.indexOf(BLESSING))).split(' ');
  const skipped = chain.slice(0, -WORDS_BEFORE_BLESSING).join(' ').length;
  return (skipped > 0 ? '…' : '') + flat.slice(skipped, skipped + PREVIEW_LENGTH);
}

export function englishPreview(translation: string): string {
  return translation.slice(0, PREVIEW_LENGTH);
}

export function hadithShareText(t: Locale, hadith: Hadith, withTranslation: boolean): string {
  const texts = withTranslation ? [hadith.text, hadith.translation] : [hadith.text];
  return [...texts, `[${t.hadith.reference(numbersOf(hadith))}]`].join('\n\n');
}
