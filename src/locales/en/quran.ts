import { count } from './grammar';

export const quran = {
  surah: (name: string): string => `Surah ${name}`,
  page: (number: number): string => `Page ${number}`,
  juz: (number: number): string => `Juz ${number}`,
  hizb: (number: number): string => `Hizb ${number}`,
  /** `quarter` is 0 at the start of the hizb, up to 3. */
  hizbQuarter: (hizb: number, quarter: number): string => `${['', '¼ ', '½ ', '¾ '][quarter]}Hizb ${hizb}`,
  verses: (number: number): string => count(number, 'verse'),
};
