import type { Strings } from '../en';
import { n } from './grammar';

export const favorites: Strings['favorites'] = {
  title: 'المفضلة',
  groups: { dhikr: 'الأذكار والأدعية', hadith: 'الأحاديث', story: 'القصص', bookmark: 'علامات المصحف' },
  hadith: (number) => `صحيح البخاري ${n(number)}`,
  remove: (name) => `إزالة من المفضلة: ${name}`,
  removed: 'أُزيل من المفضلة',
  empty: {
    title: 'لا شيء في المفضلة بعد',
    hint: 'اضغط على القلب في ذكر أو حديث أو قصة. وتظهر هنا علامات المصحف أيضًا.',
  },
  browse: 'تصفّح الأذكار',
};
