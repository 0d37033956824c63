import type { Stream } from '@/features/streams/state';
import type { Language } from '@/locales';
import { query } from '@/platform/database';

export interface Series {
  id: string;
  title: Record<Language, string>;
  speaker: Record<Language, string>;
  /** 0 in a build that could not fetch the catalogue. */
  size: number;
}

interface TitledRow {
  id: string;
  ar: string;
  en: string;
}

export async function loadAllSeries(): Promise<Series[]> {
  const rows = await query<TitledRow & { speakerAr: string; speakerEn: string; size: number }>(
    'catalog',
    `SELECT id, title_ar AS ar, title_en AS en, speaker_ar AS speakerAr, speaker_en AS speakerEn,
       (SELECT count(*) FROM lecture WHERE series = lecture_series.id) AS size
     FROM lecture_series ORDER BY position`,
  );
  return rows.map(({ id, ar, en, speakerAr, speakerEn, size }) => ({
    id,
    title: { ar, en },
    speaker: { ar: speakerAr, en: speakerEn },
    size,
  }));
}

export async function loadSeries(seriesId: string): Promise<{ series: Series; lectures: Stream[] } | null> {
  const series = (await loadAllSeries()).find(({ id }) => id === seriesId);
  if (!series) return null;
  const rows = await query<TitledRow & { url: string; duration: number }>(
    'catalog',
    `SELECT id, title_ar AS ar, title_en AS en, audio_url AS url, ifnull(duration_sec, 0) AS duration
     FROM lecture WHERE series = ? ORDER BY position`,
    [seriesId],
  );
  const lectures = rows.map(({ ar, en, ...row }) => ({
    ...row,
    title: { ar, en },
    source: series.title,
    live: false,
  }));
  return { series, lectures };
}
