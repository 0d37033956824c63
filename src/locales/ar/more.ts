import type { Strings } from '../en';
import { n } from './grammar';

export const more: Strings['more'] = {
  sections: { learn: 'اقرأ واستمع', prayer: 'الصلاة', app: 'التطبيق' },
  settings: {
    title: 'الإعدادات',
    language: 'اللغة',
    languages: { device: 'لغة الجهاز', ar: 'العربية', en: 'English' },
    nightMode: 'الوضع الليلي',
    nightModes: { off: 'متوقف', on: 'مفعّل', auto: 'تلقائي' },
    autoHint: 'الوضع التلقائي داكن من الغروب إلى الشروق، ويتبع الجهاز إلى أن تحدد موقعك.',
    reading: 'القراءة',
    mushaf: 'المصحف',
    showTranslation: 'إظهار الترجمة الإنجليزية',
    fontSize: 'حجم الخط',
  },
  about: {
    title: 'عن التطبيق',
    version: (version) => `الإصدار ${version.split('.').map(n).join('.')}`,
    promise: 'مجاني، بلا حساب ولا إعلانات ولا تتبع. ما تحفظه وموقعك يبقيان على هذا الجهاز.',
    uses: {
      quranText: 'نص القرآن وتقسيمه',
      translation: 'الترجمة',
      pages: 'صور الصفحات',
      recitation: 'التلاوة',
      adhkar: 'الأذكار',
      hadith: 'الحديث',
      tafsir: 'التفسير',
      listening: 'الدروس والإذاعات',
      prayer: 'مواقيت الصلاة',
      design: 'الخطوط والأيقونات',
    },
    terms: {
      mit: 'رخصة MIT',
      ofl: 'رخصة الخطوط المفتوحة OFL',
      ccBy: 'رخصة CC BY 4.0',
      quranJson: 'يذكر رخصتي CC BY 4.0 وCC BY-SA 4.0، ويُنقل أن ترجمات «تنزيل» لغير الاستخدام التجاري.',
      madina: 'يذكر رخصة ISC ورخصة «وقف» بإصدارها الثاني',
      pages: 'الصور ملك للمجمّع، وتطلب مشاريع Quran.com أن يكون الاستخدام غير ربحي.',
      streamed: 'لا رخصة معلنة. تُبث أو تنزّلها بنفسك، ولا تُضمَّن في التطبيق.',
      educational: 'للاستخدام التعليمي والبحثي',
      unstated: 'لا رخصة معلنة',
    },
    modelLabelled:
      'اختيار الأدعية القرآنية وأدعية الأنبياء ومقاطع القصص، وربط الأذكار بتخريجها، وأسماء المدن بالعربية من تصنيف نموذج آلي. أما النصوص الشرعية نفسها فمن المصادر المذكورة أعلاه.',
  },
};
