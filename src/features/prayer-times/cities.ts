import { foldText } from '@/lib/fold';
import { query } from '@/platform/database';
import type { Position } from '@/platform/location';

import type { Place } from './store';

export interface City extends Position {
  id: number;
  name_en: string;
  name_ar: string | null;
  province: string | null;
  country: string;
  country_en: string;
  country_ar: string | null;
  zone: string;
}

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 60;
const MAX_RESULTS = 8;
const NEIGHBOURS = 40;
const KM_PER_DEGREE = 111.2;

const COLUMNS = 'id, name_en, name_ar, province, country, country_en, country_ar, latitude, longitude, zone';

/**
 * Each typed word must begin a word of the city's names, province or country. Cities with more of the
 * words in their own name come first, whole words before beginnings, and then the larger.
 */
export async function searchCities(typed: string): Promise<City[]> {
  const folded = foldText(typed.slice(0, MAX_QUERY_LENGTH));
  if (folded.length < MIN_QUERY_LENGTH) return [];
  const words = folded.split(' ').map((word) => ` ${word}`);
  const each = (term: (word: string) => string, joiner: string): string =>
    words.map((_, index) => term(`?${index + 1}`)).join(joiner);
  return query(
    'catalog',
    `SELECT ${COLUMNS} FROM city WHERE ${each((word) => `instr(name_words || area_words, ${word})`, ' AND ')}
     ORDER BY ${each((word) => `(instr(name_words, ${word}) > 0)`, ' + ')} DESC,
       ${each((word) => `(instr(name_words || ' ', ${word} || ' ') > 0)`, ' + ')} DESC, id
     LIMIT ${MAX_RESULTS}`,
    words,
  );
}

/** Nearest first. Distances are flat, which is close enough to rank neighbours. */
export async function citiesAround({ latitude, longitude }: Position): Promise<(City & { km: number })[]> {
  const rows = await query<City & { squared: number }>(
    'catalog',
    `SELECT ${COLUMNS}, north * north + east * east AS squared FROM (
       SELECT *, latitude - ?1 AS north, min(abs(longitude - ?2), 360 - abs(longitude - ?2)) * ?3 AS east FROM city)
     ORDER BY squared LIMIT ${NEIGHBOURS}`,
    [latitude, longitude, Math.cos((latitude * Math.PI) / 180)],
  );
  return rows.map(({ squared, ...city }) => ({ ...city, km: Math.sqrt(squared) * KM_PER_DEGREE }));
}

export function cityPlace(city: City): Place {
  return {
    latitude: city.latitude,
    longitude: city.longitude,
    timeZone: city.zone,
    country: city.country,
    name: { en: city.name_en, ar: city.name_ar ?? city.name_en },
    automatic: false,
  };
}
