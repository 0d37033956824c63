import type { Verse } from '@/lib/quran';

export interface Reciter {
  /** Saved data and cached files are filed under it, so it never changes. */
  id: string;
  name: { ar: string; en: string };
  audioBase: string;
  timingsUrl?: string;
}

const RAW = 'https://raw.githubusercontent.com';
const TIMINGS = `${RAW}/darvin/quran-align-data-2016-11-24/a34c2790b55154bc7569c2b716783e58e867d6dc`;

function plain(id: string, folder: string, en: string, ar: string): Reciter {
  return { id, name: { ar, en }, audioBase: `https://everyayah.com/data/${folder}` };
}

function timed(id: string, folder: string, en: string, ar: string): Reciter {
  return { ...plain(id, folder, en, ar), timingsUrl: `${TIMINGS}/${folder}.json` };
}

const ALAFASY = timed('alafasy', 'Alafasy_128kbps', 'Mishary Alafasy', 'مشاري العفاسي');

export const RECITERS: readonly Reciter[] = [
  ALAFASY,
  timed('husary', 'Husary_64kbps', 'Mahmoud Khalil Al-Husary', 'محمود خليل الحصري'),
  timed('husary-muallim', 'Husary_Muallim_128kbps', 'Al-Husary (teaching)', 'الحصري (المصحف المعلّم)'),
  timed('minshawi', 'Minshawy_Murattal_128kbps', 'Muhammad Siddiq Al-Minshawi', 'محمد صديق المنشاوي'),
  timed('minshawi-mujawwad', 'Minshawy_Mujawwad_192kbps', 'Al-Minshawi (mujawwad)', 'المنشاوي (مجوّد)'),
  timed('abdul-basit', 'Abdul_Basit_Murattal_64kbps', 'Abdul Basit Abdus-Samad', 'عبد الباسط عبد الصمد'),
  timed('sudais', 'Abdurrahmaan_As-Sudais_192kbps', 'Abdur-Rahman As-Sudais', 'عبد الرحمن السديس'),
  timed('shuraym', 'Saood_ash-Shuraym_128kbps', 'Saud Ash-Shuraym', 'سعود الشريم'),
  timed('shatri', 'Abu_Bakr_Ash-Shaatree_128kbps', 'Abu Bakr Ash-Shatri', 'أبو بكر الشاطري'),
  timed('rifai', 'Hani_Rifai_192kbps', 'Hani Ar-Rifai', 'هاني الرفاعي'),
  plain('ghamdi', 'Ghamadi_40kbps', 'Saad Al-Ghamdi', 'سعد الغامدي'),
  plain('hudhaify', 'Hudhaify_128kbps', 'Ali Al-Hudhaify', 'علي الحذيفي'),
  plain('muaiqly', 'Maher_AlMuaiqly_64kbps', 'Maher Al-Muaiqly', 'ماهر المعيقلي'),
  plain('ayyoub', 'Muhammad_Ayyoub_128kbps', 'Muhammad Ayyoub', 'محمد أيوب'),
  {
    id: 'salama',
    name: { en: 'Yasser Salama (hadr)', ar: 'ياسر سلامة (حدر)' },
    audioBase: `${RAW}/quranstatic/yasser-salama-hadr-gapless-2/e677af88fc6870cb14e2089a81fcd69c833552f0/audio`,
  },
];

const find = (id: string | undefined): Reciter | undefined => RECITERS.find((reciter) => reciter.id === id);

export const DEFAULT_RECITER = find(process.env.EXPO_PUBLIC_DEFAULT_RECITER) ?? ALAFASY;

export function reciterById(id: string): Reciter {
  return find(id) ?? DEFAULT_RECITER;
}

/** "002255.mp3". Unpadded, 2:11 and 21:1 would collide. */
export function audioName({ surah, ayah }: Pick<Verse, 'surah' | 'ayah'>): string {
  return `${String(surah * 1000 + ayah).padStart(6, '0')}.mp3`;
}
