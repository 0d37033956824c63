import type { Strings } from '../en';
import { count, n } from './grammar';

export const media: Strings['media'] = {
  lectures: 'الدروس والخطب',
  radio: 'الإذاعة',
  streamed: 'يحتاج الاستماع إلى اتصال بالإنترنت.',
  recordings: (number) =>
    count(number, { one: 'تسجيل واحد', two: 'تسجيلان', few: 'تسجيلات', many: 'تسجيلًا', other: 'تسجيل' }),
  allSeries: 'كل السلاسل',
  noSuchSeries: 'هذا الرابط لا يشير إلى سلسلة.',
  resumeAt: (time) => `المتابعة من ${time}`,
  finished: 'اكتمل الاستماع',
  live: 'بث مباشر',
  playing: 'قيد التشغيل',
  paused: 'متوقف مؤقتًا',
  stationUnavailable: 'الإذاعة غير متاحة',
  lectureUnavailable: 'التسجيل غير متاح',
  unavailableHint: 'تحقق من الاتصال ثم أعد المحاولة.',
  position: 'موضع التشغيل',
  rewind: (seconds) => `رجوع ${n(seconds)} ثانية`,
  forward: (seconds) => `تقديم ${n(seconds)} ثانية`,
};
