import type { Strings } from '../en';
import { count, n } from './grammar';

export const adhkar: Strings['adhkar'] = {
  filter: 'ابحث في أبواب الأذكار',
  groups: 'الأقسام',
  allGroups: 'الكل',
  allCategories: 'جميع الأبواب',
  size: (size) => count(size, { one: 'ذكر واحد', two: 'ذكران', few: 'أذكار', many: 'ذكرًا', other: 'ذكر' }),
  noTitleMatches: 'لا يوجد باب في عنوانه هذه الكلمات.',
  searchText: 'البحث في نصوص الأذكار',
  noSuchCategory: 'لا يوجد باب من أبواب الأذكار بهذا الاسم.',
  noSuchDhikr: 'لا يوجد في هذا الباب ذكر بهذا الرقم.',
  tapToCount: 'اضغط على البطاقة للعدّ',
  outOf: (repeat) => `متبقٍّ من ${n(repeat)}`,
  remaining: (remaining, repeat) => `بقي ${n(remaining)} من ${n(repeat)}`,
  times: (repeat) => count(repeat, { one: 'مرة واحدة', two: 'مرتان', few: 'مرات', other: 'مرة' }),
  today: 'إنجاز اليوم',
  progress: (finished, size) => `أتممت اليوم ${n(finished)} من ${n(size)}`,
  completed: 'اكتملت الأذكار',
  startAgain: 'ابدأ من جديد',
  undoTap: 'التراجع عن آخر ضغطة',
  reset: 'إعادة العدّ من البداية',
  wasReset: 'أُعيد العدّ من البداية',
  textOptions: 'خيارات النص',
  fontSize: 'حجم الخط',
  translation: 'إظهار الترجمة',
  daily: 'ذكر اليوم',
};
