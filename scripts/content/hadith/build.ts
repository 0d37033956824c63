import { sequence } from '../../../src/lib/numbers';
import type { Sources } from '../sources';
import { expectCount, insertRows, type Step } from '../step';
import { cleanArabic, cleanChapterTitle, cleanEnglish, narratorOf, sayingOf } from './clean';
import pin from './pins.json';

interface Names {
  arabic: string;
  english: string;
}

interface SourceHadith {
  hadithNumber: number;
  /** Absent on the misfiled copies of other rows. */
  inBookHadithNumber?: number | null;
  chapterNumber: number;
  arabic: string;
  english: string;
  inBookReference: string;
}

interface SourceBook {
  bookNumber: number;
  bookName: Names;
  chapters: { chapterNumber: number; chapterName: Names; hadiths: SourceHadith[] }[];
}

/** A model-labelled selection, by id, of sayings that are understood without their setting. */
const SAYINGS = [
  2006, 2008, 2028, 2031, 2035, 2041, 2048, 2049, 3011, 66031, 66050, 66053, 66056, 78022, 78043, 78044,
  78045, 78088, 78104, 78122, 78141, 78152, 78160, 78194, 80001, 80006, 80035, 80036, 80100, 80101, 80102,
  81013, 81028, 81035, 81053, 81063, 81073, 81074, 81076, 81077, 81079, 81105, 81141,
];

const SCHEMA = `
  CREATE TABLE hadith_book (
    number INTEGER PRIMARY KEY, title_ar TEXT NOT NULL, title_en TEXT NOT NULL,
    first_number INTEGER NOT NULL, last_number INTEGER NOT NULL
  );
  CREATE TABLE hadith_chapter (
    book INTEGER, number INTEGER, title_ar TEXT NOT NULL, title_en TEXT NOT NULL, PRIMARY KEY (book, number)
  );
  CREATE TABLE hadith (
    id INTEGER PRIMARY KEY, book INTEGER NOT NULL, chapter INTEGER NOT NULL,
    number INTEGER NOT NULL, last_number INTEGER NOT NULL, narrator TEXT, text TEXT NOT NULL, translation TEXT NOT NULL
  );
  CREATE INDEX hadith_by_number ON hadith (number, last_number);
  CREATE TABLE hadith_saying (id INTEGER PRIMARY KEY, text TEXT NOT NULL, translation TEXT NOT NULL);`;

async function readBooks(sources: Sources): Promise<SourceBook[]> {
  const books: SourceBook[] = [];
  for (const file of Object.keys(pin.files)) books.push(await sources.json(pin, file));
  return books;
}

function rowsOf({ chapters }: SourceBook): SourceHadith[] {
  return chapters.flatMap(({ hadiths }) => hadiths);
}

/** Some hadiths carry several numbers. Only the copies say so, in references such as "272, 273". */
function lastNumbers(books: SourceBook[]): Map<number, number> {
  const copies = books.flatMap(rowsOf).filter((row) => !row.inBookHadithNumber);
  const spans = copies.map((row) => (row.inBookReference.match(/\d+/g) ?? []).map(Number));
  return new Map(
    spans.filter((span) => span.length > 1).map((span) => [Math.min(...span), Math.max(...span)]),
  );
}

export const buildHadith: Step = async ({ db, sources, optional }) => {
  db.exec(SCHEMA);
  const books = await optional('Sahih al-Bukhari', () => readBooks(sources));
  if (!books) return;

  const lastNumberOf = lastNumbers(books);
  const hadiths = books.flatMap((book) =>
    rowsOf(book).flatMap((row) => {
      if (!row.inBookHadithNumber) return [];
      const translation = cleanEnglish(row.english);
      return {
        // Favourites point at this id. The standard number cannot serve: 24 of them repeat.
        id: book.bookNumber * 1000 + row.inBookHadithNumber,
        book: book.bookNumber,
        chapter: row.chapterNumber,
        number: row.hadithNumber,
        last_number: lastNumberOf.get(row.hadithNumber) ?? row.hadithNumber,
        narrator: narratorOf(translation),
        text: cleanArabic(row.arabic),
        translation,
      };
    }),
  );
  const numbers = new Set(hadiths.flatMap((hadith) => sequence(hadith.number, hadith.last_number)));
  expectCount(pin.name, 'books', books.length, 97);
  expectCount(pin.name, 'hadiths', hadiths.length, 7277);
  expectCount(pin.name, 'standard numbers', numbers.size, 7563);

  const bookRows = books.map(({ bookNumber, bookName }) => {
    const own = hadiths.filter(({ book }) => book === bookNumber);
    return {
      number: bookNumber,
      title_ar: bookName.arabic,
      title_en: bookName.english,
      first_number: Math.min(...own.map((hadith) => hadith.number)),
      last_number: Math.max(...own.map((hadith) => hadith.last_number)),
    };
  });
  const chapterRows = books.flatMap(({ bookNumber, chapters }) =>
    chapters.map(({ chapterNumber, chapterName }) => ({
      book: bookNumber,
      number: chapterNumber,
      title_ar: cleanArabic(chapterName.arabic),
      title_en: cleanChapterTitle(chapterName.english),
    })),
  );
  const sayings = hadiths.flatMap(({ id, text, translation }) => {
    const saying = SAYINGS.includes(id) && sayingOf(text, translation);
    return saying ? { id, ...saying } : [];
  });
  expectCount(pin.name, 'sayings', sayings.length, SAYINGS.length);
  insertRows(db, 'hadith_book', bookRows);
  insertRows(db, 'hadith_chapter', chapterRows);
  insertRows(db, 'hadith', hadiths);
  insertRows(db, 'hadith_saying', sayings);
};
