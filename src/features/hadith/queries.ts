import { query } from '@/platform/database';

/** The highest number in the standard numbering. */
export const LAST_HADITH_NUMBER = 7563;
const IDS_PER_BOOK = 1000;

export interface Hadith {
  /** Book × 1000 + number in the book. */
  id: number;
  book: number;
  /** The standard number. A hadith that carries several has all those up to `lastNumber`. */
  number: number;
  lastNumber: number;
  text: string;
  translation: string;
  /** In English, and only where the translation opens with a name. */
  narrator: string | null;
}

export interface Titled {
  titleAr: string;
  /** Empty on a chapter that Bukhari left untitled. */
  titleEn: string;
}

export interface HadithBook extends Titled {
  number: number;
  firstNumber: number;
  lastNumber: number;
}

/** A hadith with the title of its chapter. */
export interface ChapterHadith extends Hadith, Titled {
  chapter: number;
}

export interface HadithDetail {
  hadith: ChapterHadith;
  book: HadithBook;
  previousId: number | null;
  nextId: number | null;
}

const HADITH = 'h.id, h.book, h.number, h.last_number AS lastNumber, h.text, h.translation, h.narrator';
const TITLES = 'title_ar AS titleAr, title_en AS titleEn';
const BOOKS = `SELECT number, ${TITLES}, first_number AS firstNumber, last_number AS lastNumber FROM hadith_book`;

function loadHadiths(where: string, params: (number | string)[]): Promise<ChapterHadith[]> {
  return query(
    'hadith',
    `SELECT ${HADITH}, h.chapter, ${TITLES} FROM hadith h
     JOIN hadith_chapter c ON c.book = h.book AND c.number = h.chapter
     WHERE ${where} ORDER BY h.number, h.id`,
    params,
  );
}

function findBook(number: number): Promise<HadithBook[]> {
  return query('hadith', `${BOOKS} WHERE number = ?`, [number]);
}

export function placeInBook({ id }: Hadith): number {
  return id % IDS_PER_BOOK;
}

export function bookHref(number: number): string {
  return `/hadith/book?number=${number}`;
}

export function hadithHref(id: number): string {
  return `/hadith/detail?id=${id}`;
}

/** In the order of the collection. An unknown id is left out, and no ids leave the volume unopened. */
export async function loadHadithsByIds(ids: number[]): Promise<Hadith[]> {
  if (ids.length === 0) return [];
  return loadHadiths('h.id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
}

/** For messages: sayings that stand alone, without their chains, within the length in both languages. */
export function loadShortHadiths(
  maxLength: number,
): Promise<Pick<Hadith, 'id' | 'number' | 'text' | 'translation'>[]> {
  return query(
    'hadith',
    `SELECT id, number, s.text, s.translation FROM hadith_saying s JOIN hadith USING (id)
     WHERE max(length(s.text), length(s.translation)) <= ? ORDER BY id`,
    [maxLength],
  );
}

/** Empty in a build without Bukhari. */
export function loadBooks(): Promise<HadithBook[]> {
  return query('hadith', `${BOOKS} ORDER BY number`);
}

export async function loadBook(
  number: number,
): Promise<{ book: HadithBook; hadiths: ChapterHadith[] } | null> {
  const [[book], hadiths] = await Promise.all([
    findBook(number),
    loadHadiths('h.id BETWEEN ? AND ?', [number * IDS_PER_BOOK, (number + 1) * IDS_PER_BOOK - 1]),
  ]);
  return book ? { book, hadiths } : null;
}

/** Usually one hadith, but 24 numbers have several. */
export function findByNumber(number: number): Promise<ChapterHadith[]> {
  return loadHadiths('h.id IN (SELECT id FROM hadith WHERE number <= ? AND last_number >= ?)', [
    number,
    number,
  ]);
}

async function neighbour({ number, id }: Hadith, side: '<' | '>'): Promise<number | null> {
  const order = side === '<' ? 'DESC' : 'ASC';
  const [row] = await query<{ id: number }>(
    'hadith',
    `SELECT id FROM hadith WHERE (number, id) ${side} (?, ?) ORDER BY number ${order}, id ${order} LIMIT 1`,
    [number, id],
  );
  return row?.id ?? null;
}

export async function loadHadithDetail(id: number): Promise<HadithDetail | null> {
  const [hadith] = await loadHadiths('h.id = ?', [id]);
  if (!hadith) return null;
  const [[book], previousId, nextId] = await Promise.all([
    findBook(hadith.book),
    neighbour(hadith, '<'),
    neighbour(hadith, '>'),
  ]);
  return book ? { hadith, book, previousId, nextId } : null;
}
