import type { Strings } from '../en';
import { n } from './grammar';

export const tasbih: Strings['tasbih'] = {
  tapToCount: 'اضغط على الدائرة للعدّ',
  outOf: (target) => `من ${n(target)}`,
  rounds: (rounds) => `الدورات: ${n(rounds)}`,
  standing: ({ count, target, rounds }) => `${n(count)} من ${n(target)}، الدورات: ${n(rounds)}`,
  target: 'العدد المطلوب',
  custom: 'مخصّص',
  customTarget: 'عدد مخصّص',
  phrase: 'الذكر',
  ownPhrase: 'إضافة ذكر',
  phraseEmpty: 'اكتب الذكر الذي تريد عدّه.',
  phraseTooLong: (max) => `الحد الأقصى لعدد الأحرف ${n(max)}.`,
  counters: 'العدّادات المحفوظة',
  noCounters: { title: 'لا توجد عدّادات بعد', hint: 'لكل ذكر تعدّه عدّاد خاص يُحفظ هنا.' },
  remove: (name) => `حذف العدّاد: ${name}`,
  removed: 'حُذف العدّاد',
  reset: 'تصفير',
  confirmReset: { title: 'تصفير هذا العدّاد؟', message: 'سيعود العدد والدورات إلى الصفر.' },
};
