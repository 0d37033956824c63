import type { Strings } from '../en';
import { count, n } from './grammar';

export const quran: Strings['quran'] = {
  surah: (name) => `سورة ${name}`,
  page: (number) => `صفحة ${n(number)}`,
  juz: (number) => `الجزء ${n(number)}`,
  hizb: (number) => `الحزب ${n(number)}`,
  hizbQuarter: (hizb, quarter) => `${['', 'ربع ', 'نصف ', 'ثلاثة أرباع '][quarter]}الحزب ${n(hizb)}`,
  verses: (number) => count(number, { one: 'آية واحدة', two: 'آيتان', few: 'آيات', other: 'آية' }),
};
