import type { Strings } from '../en';
import { count } from './grammar';

export const reminders: Strings['reminders'] = {
  title: 'التذكيرات',
  channels: { adhan: 'الأذان', reminders: 'الأذكار والجمعة', messages: 'الرسائل' },
  adhanHint: 'إشعار بنغمة الهاتف عند دخول وقت الصلاة.',
  adhanTitle: (prayer) => `حان وقت صلاة ${prayer}`,
  adhanBody: (time, place) => `${time} في ${place}`,
  routines: {
    morning: { title: 'أذكار الصباح', body: 'ابدأ يومك بذكر الله.' },
    evening: { title: 'أذكار المساء', body: 'حان وقت أذكار المساء.' },
    friday: { title: 'تذكير الجمعة', body: 'اقرأ سورة الكهف، وأكثر من الصلاة على النبي ﷺ ومن الدعاء.' },
  },
  fridayHint: 'سورة الكهف والصلاة على النبي والدعاء',
  time: 'الوقت',
  hour: 'الساعة',
  minute: 'الدقيقة',
  done: 'تم',
  message: 'رسالة',
  messagesHint: 'نصوص قصيرة تصلك على مدار اليوم.',
  frequency: 'التكرار',
  every: (hours) =>
    hours === 0 ? 'إيقاف' : `كل ${count(hours, { one: 'ساعة', two: 'ساعتين', few: 'ساعات', other: 'ساعة' })}`,
  from: 'من',
  until: 'إلى',
  content: 'محتوى الرسائل',
  types: { remembrance: 'ذكر', supplication: 'دعاء', hadith: 'حديث', verse: 'آية' },
  keepOneType: 'أبقِ نوعًا واحدًا على الأقل، أو أوقف الرسائل.',
  renewal: {
    all: 'افتح التطبيق لتستمر التذكيرات',
    messages: 'افتح التطبيق لتصلك رسائل أخرى',
    body: 'تُجدول التذكيرات لأيام قادمة كلما فتحت التطبيق.',
  },
  upcoming: {
    title: 'التذكيرات القادمة',
    preview: 'ما كان سيرسله تطبيق الهاتف',
    none: 'لا توجد تذكيرات مجدولة.',
  },
  obstacles: {
    browser: 'التذكيرات تصل من تطبيق الهاتف فقط، ولن يرسلها هذا المتصفح.',
    denied: 'الإشعارات متوقفة في إعدادات النظام',
    openSettings: 'فتح الإعدادات',
    allow: 'السماح بالإشعارات',
    noPlace: 'يحتاج الأذان إلى تحديد موقعك.',
    muted: (channel) => `إشعارات «${channel}» متوقفة في إعدادات النظام`,
    failed: 'تعذّرت جدولة بعض التذكيرات.',
    inexact: 'قد يتأخر الأذان والتذكيرات حتى تسمح للتطبيق بضبط المنبّهات.',
    allowExact: 'السماح بالمنبّهات',
  },
};
