import type { Strings } from '../en';
import { count, n } from './grammar';

export const bookmarks: Strings['bookmarks'] = {
  bookmarkAt: (verse) => `علامة: ${verse}`,
  color: 'اللون',
  colors: { gold: 'ذهبي', green: 'أخضر', blue: 'أزرق', purple: 'بنفسجي', red: 'أحمر' },
  note: 'ملاحظة',
  counter: (used, limit) => `${n(used)} من ${n(limit)}`,
  noteFull: 'بلغت الملاحظة حدّها الأقصى.',
  done: 'تم',
  edit: (verse) => `تعديل العلامة: ${verse}`,
  remove: (verse) => `حذف العلامة: ${verse}`,
  removed: (verse) => `حُذفت العلامة: ${verse}`,
  count: (number) => count(number, { one: 'علامة واحدة', two: 'علامتان', few: 'علامات', other: 'علامة' }),
  changeOrder: 'يغيّر ترتيب العلامات',
  orders: { date: 'الأحدث أولًا', mushaf: 'ترتيب المصحف' },
  empty: { title: 'لا علامات بعد', hint: 'اضغط مطوّلًا على آية في المصحف، ثم ضع عليها علامة.' },
};
