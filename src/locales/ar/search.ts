import type { Strings } from '../en';
import { count, n } from './grammar';

export const search: Strings['search'] = {
  title: 'البحث',
  field: 'كلمة أو عبارة',
  scope: 'نطاق البحث',
  scopes: { quran: 'القرآن', tafsir: 'التفسير', adhkar: 'الأذكار', hadith: 'الحديث' },
  prompt: {
    quran: 'ابحث في القرآن الكريم',
    tafsir: 'ابحث في التفاسير',
    adhkar: 'ابحث في الأذكار',
    hadith: 'ابحث في صحيح البخاري',
  },
  promptHint: 'اكتب حرفين أو أكثر بالعربية أو الإنجليزية، ولا حاجة إلى التشكيل.',
  results: (number) => count(number, { one: 'نتيجة واحدة', two: 'نتيجتان', few: 'نتائج', other: 'نتيجة' }),
  noMatchesHint: 'جرّب كلمات أقل، أو قسمًا آخر.',
  tooLong: (limit) => `الحد الأقصى للبحث ${n(limit)} حرف. اختصر العبارة.`,
  searchesIn: (titles) => `يشمل البحث: ${titles.join('، ')}.`,
  noTafsir: { title: 'لم تنزّل أي تفسير بعد', hint: 'يشمل البحث التفاسير المنزّلة على هذا الجهاز.' },
  getTafsir: 'تنزيل تفسير',
  badScope: 'هذا الرابط يشير إلى قسم لا يمكن البحث فيه.',
};
