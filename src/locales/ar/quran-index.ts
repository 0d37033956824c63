import type { Strings } from '../en';
import { n } from './grammar';

export const quranIndex: Strings['quranIndex'] = {
  continueReading: 'متابعة القراءة',
  startReading: 'ابدأ القراءة',
  recent: 'آخر المواضع',
  browseBy: 'التصفح حسب',
  tabs: { surah: 'السور', juz: 'الأجزاء', page: 'الصفحات', bookmarks: 'العلامات' },
  meccan: 'مكية',
  medinan: 'مدنية',
  quartersOf: (juz) => `أحزاب الجزء ${n(juz)} وأرباعه`,
  jump: 'سورة أو آية أو صفحة أو جزء',
  examples: 'جرّب: البقرة ٢٥٥، أو يس، أو صفحة ٥٠، أو جزء عم.',
  kursi: 'آية الكرسي',
  searchFor: (text) => `ابحث في القرآن عن «\u2068${text}\u2069»`,
  verseLimit: (surah, last) => `آيات سورة ${surah} من ١ إلى ${n(last)}.`,
  limits: {
    surah: (last) => `اختر سورة من ١ إلى ${n(last)}.`,
    page: (last) => `اختر صفحة من ١ إلى ${n(last)}.`,
    juz: (last) => `اختر جزءًا من ١ إلى ${n(last)}.`,
    hizb: (last) => `اختر حزبًا من ١ إلى ${n(last)}.`,
    quarter: (last) => `اختر ربعًا من ١ إلى ${n(last)}.`,
  },
};
