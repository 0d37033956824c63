import type { Strings } from '../en';

export const player: Strings['player'] = {
  play: 'تشغيل',
  pause: 'إيقاف مؤقت',
  previous: 'السابق',
  next: 'التالي',
  stop: 'إيقاف وإغلاق',
  open: 'فتح المشغّل',
  buffering: 'جارٍ التحميل…',
  idle: { title: 'لا شيء قيد التشغيل', hint: 'ابدأ تلاوة من المصحف، أو درسًا، أو إذاعة.' },
};
