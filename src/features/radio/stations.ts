import type { Stream } from '../streams/state';

const HOST = 'https://backup.qurango.net/radio/';

function station(path: string, ar: string, en: string): Stream {
  return { id: `radio-${path}`, url: HOST + path, title: { ar, en }, live: true, duration: 0 };
}

export const STATIONS: readonly Stream[] = [
  station('mix', 'الإذاعة العامة لمختلف القراء', 'Quran, various reciters'),
  station('tarateel', 'تراتيل قصيرة متميزة', 'Short recitations'),
  station('maher', 'ماهر المعيقلي', 'Maher Al-Muaiqly'),
  station('abdulrahman_alsudaes', 'عبد الرحمن السديس', 'Abdurrahman As-Sudais'),
  station('mahmoud_khalil_alhussary', 'محمود خليل الحصري', 'Mahmoud Khalil Al-Husary'),
  station('tafseer', 'تفسير القرآن الكريم', 'Tafsir of the Quran'),
  station('saheh-bokharee', 'صحيح البخاري', 'Sahih al-Bukhari'),
  station('riyad', 'رياض الصالحين', 'Riyad as-Salihin'),
  station('athkar_sabah', 'أذكار الصباح', 'Morning adhkar'),
  station('athkar_masa', 'أذكار المساء', 'Evening adhkar'),
];
