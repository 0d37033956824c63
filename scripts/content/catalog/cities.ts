import { foldText } from '../../../src/lib/fold';
import { expectCount, insertRows, packageJson, type Step } from '../step';
import { CITY_NAMES } from './cities-names';

interface SourceCity {
  city: string;
  city_ascii: string;
  lat: number;
  lng: number;
  pop: number;
  country: string;
  /** Empty or -99 where the source knows no code. */
  iso2: string | number;
  province: string;
  timezone: string | null;
}

/** Every phone knows the earlier name; one whose zone data is from before 2022 lacks the later. */
const EARLIER_ZONE_NAME: Record<string, string> = { 'Europe/Kyiv': 'Europe/Kiev' };

const arabicCountries = new Intl.DisplayNames('ar', { type: 'region' });

/** " word word", so that a search finds the start of a word. Arabic words appear with and without ال. */
function searchWords(names: (string | null)[]): string {
  const words = foldText(names.join(' ')).split(' ');
  return ` ${[...new Set(words.flatMap((word) => [word, word.replace(/^ال(?=..)/, '')]))].join(' ')}`;
}

export const buildCities: Step = ({ db }) => {
  const cities = packageJson<SourceCity[]>('city-timezones/data/cityMap.json')
    .filter((city) => city.timezone)
    .sort((a, b) => b.pop - a.pop);
  expectCount('city-timezones', 'cities with a time zone', cities.length, 7281);

  // A name goes to the largest city that bears it.
  const unused = new Map(
    Object.entries(CITY_NAMES).flatMap(([country, names]) =>
      Object.entries(names).map(([city, spellings]) => [`${country} ${city}`, spellings.split('|')]),
    ),
  );
  const rows = cities.map((city, id) => {
    const key = `${city.iso2} ${city.city_ascii}`;
    const spellings = unused.get(key) ?? [];
    unused.delete(key);
    const [arabic = null, english = city.city] = spellings;
    const country = /^[A-Z]{2}$/.test(String(city.iso2)) ? String(city.iso2) : '';
    const countryArabic = country ? (arabicCountries.of(country) ?? null) : null;
    return {
      id,
      name_en: english,
      name_ar: arabic,
      province: city.province,
      country,
      country_en: city.country,
      country_ar: countryArabic,
      latitude: Number(city.lat.toFixed(3)),
      longitude: Number(city.lng.toFixed(3)),
      zone: EARLIER_ZONE_NAME[city.timezone ?? ''] ?? city.timezone,
      name_words: searchWords([city.city, city.city_ascii, ...spellings]),
      area_words: searchWords([city.province, city.country, countryArabic]),
    };
  });
  if (unused.size > 0) throw new Error(`city-timezones lacks: ${[...unused.keys()].join(', ')}`);

  // The ids follow population, largest first.
  db.exec(`CREATE TABLE city (
    id INTEGER PRIMARY KEY, name_en TEXT NOT NULL, name_ar TEXT, province TEXT, country TEXT NOT NULL,
    country_en TEXT NOT NULL, country_ar TEXT, latitude REAL NOT NULL, longitude REAL NOT NULL,
    zone TEXT NOT NULL, name_words TEXT NOT NULL, area_words TEXT NOT NULL)`);
  insertRows(db, 'city', rows);
};
