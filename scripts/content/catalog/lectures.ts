import { foldText } from '../../../src/lib/fold';
import { SURAHS } from '../../../src/lib/quran';
import { expectCount, insertRows, type Step } from '../step';
import pin from './lectures-pins.json';
import sermons from './lectures-sermons.json';

interface Lesson {
  /** A UUID on audio lessons, despite its name. */
  youtube_video_id: string;
  position: number;
  title_ar: string;
  status: string;
  audio_url?: string | null;
  duration_seconds?: number | null;
}

interface Catalogue {
  series: { slug: string; lessons: Lesson[] }[];
}

const SPEAKER = { speaker_ar: 'الشيخ محمد بن صالح العثيمين', speaker_en: 'Muhammad ibn Salih al-Uthaymeen' };

/** The catalogue's series for a general listener; its others are courses for students. */
const COURSES = [
  {
    id: 'sharh-alarbain-alnawawiyah-audio',
    ar: 'شرح الأربعين النووية',
    en: "An-Nawawi's Forty Hadith",
    size: 19,
  },
  { id: 'sharh-riyad-alsalihin', ar: 'شرح رياض الصالحين', en: 'Riyad as-Salihin', size: 92 },
  { id: 'tafsir-juz-amma-audio', ar: 'تفسير جزء عمّ', en: 'Tafsir of Juz Amma', size: 36 },
];
const SERMONS = { id: 'sermons', ar: 'خطب', en: 'Sermons' };

const SCHEMA = `
  CREATE TABLE lecture_series (
    id TEXT PRIMARY KEY, position INTEGER NOT NULL, title_ar TEXT NOT NULL, title_en TEXT NOT NULL,
    speaker_ar TEXT NOT NULL, speaker_en TEXT NOT NULL
  );
  CREATE TABLE lecture (
    id TEXT PRIMARY KEY, series TEXT NOT NULL, position INTEGER NOT NULL,
    title_ar TEXT NOT NULL, title_en TEXT NOT NULL, duration_sec INTEGER, audio_url TEXT NOT NULL
  );`;

/** The catalogue's titles are Arabic, and name either a surah or only the series and a number. */
function lessonTitles({ title_ar, position }: Lesson): { title_ar: string; title_en: string } {
  const surah = SURAHS.find(({ name }) => foldText(title_ar).endsWith(foldText(`سورة ${name.ar}`)));
  if (surah) return { title_ar: `سورة ${surah.name.ar}`, title_en: `Surah ${surah.name.en}` };
  return { title_ar: `الدرس ${position}`, title_en: `Lesson ${position}` };
}

export const buildLectures: Step = async ({ db, sources, optional }) => {
  const catalogue = await optional('Lectures', () => sources.json<Catalogue>(pin, 'catalog.json'));
  db.exec(SCHEMA);
  // Every series is listed, so that one whose lessons were left out can say so.
  insertRows(
    db,
    'lecture_series',
    [...COURSES, SERMONS].map(({ id, ar, en }, position) => ({
      id,
      position,
      title_ar: ar,
      title_en: en,
      ...SPEAKER,
    })),
  );
  insertRows(
    db,
    'lecture',
    sermons.map(({ id, ar, en, url }, index) => ({
      id,
      series: SERMONS.id,
      position: index + 1,
      title_ar: ar,
      title_en: en,
      audio_url: url,
    })),
  );
  if (!catalogue) return;

  for (const course of COURSES) {
    const lessons = catalogue.series.find(({ slug }) => slug === course.id)?.lessons ?? [];
    const rows = lessons.flatMap((lesson) => {
      const { youtube_video_id: id, position, status, audio_url, duration_seconds: duration_sec } = lesson;
      if (status !== 'active' || !audio_url || !duration_sec) return [];
      return { id, series: course.id, position, ...lessonTitles(lesson), duration_sec, audio_url };
    });
    expectCount(pin.name, `lessons in ${course.id}`, rows.length, course.size);
    insertRows(db, 'lecture', rows);
  }
};
