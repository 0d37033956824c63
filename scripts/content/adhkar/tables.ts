import type { Database } from 'node-sqlite3-wasm';

import { expectCount, insertRows } from '../step';
import { FIRST_ID, type Book } from './book';
import { cardsOf, passageCard, type Card } from './cards';
import { GROUPS } from './chapters';
import { createPassageReader } from './passages';
import references from './quran-references.json';

interface Category {
  slug: string;
  group: string;
  ar: string;
  en: string;
  also?: string;
  cards: Card[];
}

const PROPHETS: Record<keyof typeof references.prophetsPrayers, [arabic: string, also?: string]> = {
  Adam: ['آدم'],
  Nuh: ['نوح', 'Noah'],
  Hud: ['هود'],
  Ibrahim: ['إبراهيم', 'Abraham'],
  Lut: ['لوط', 'Lot'],
  Shuayb: ['شعيب'],
  Yaqub: ['يعقوب', 'Jacob'],
  Yusuf: ['يوسف', 'Joseph'],
  Ayyub: ['أيوب', 'Job'],
  Musa: ['موسى', 'Moses'],
  Sulayman: ['سليمان', 'Solomon'],
  Yunus: ['يونس', 'Jonah'],
  Zakariyya: ['زكريا', 'Zechariah'],
  Isa: ['عيسى', 'Jesus'],
  Muhammad: ['محمد'],
};

function categoriesOf(book: Book): Category[] {
  const readPassage = createPassageReader();
  const passageCards = (firstId: number, list: string[]): Card[] =>
    list.map((reference) => passageCard(firstId, readPassage(reference)));

  const chapters = GROUPS.flatMap(({ key: group, chapters: rows }) =>
    rows.flatMap(([number, slug, en, also]) => {
      const chapter = book.chapters.get(number);
      if (!chapter) return [];
      const ar = chapter.title.normalize('NFKC').replace(/\p{M}/gu, '');
      const cards = chapter.entries.flatMap((entry) => cardsOf(entry, book, readPassage));
      return [{ slug, group, ar, en, also, cards }];
    }),
  );
  expectCount('Hisn al-Muslim', 'chapters in a group', chapters.length, book.chapters.size);

  const quranic = {
    slug: 'quranic',
    group: 'quran',
    ar: 'أدعية من القرآن الكريم',
    en: 'Supplications from the Quran',
    also: 'quranic',
    cards: passageCards(FIRST_ID.quran, references.quranicDuas),
  };
  const prophets = Object.entries(PROPHETS).map(([name, [arabic, also = '']]) => ({
    slug: `prophet-${name.toLowerCase()}`,
    group: 'prophets',
    ar: `دعاء ${arabic} ${name === 'Muhammad' ? 'صلى الله عليه وسلم' : 'عليه السلام'}`,
    en: `Prophet ${name}`,
    also: `${also} prayers`,
    cards: passageCards(FIRST_ID.prophets, references.prophetsPrayers[name as keyof typeof PROPHETS]),
  }));
  return [...chapters, quranic, ...prophets];
}

export function writeTables(db: Database, book: Book): void {
  db.exec(`
    CREATE TABLE adhkar_group (key TEXT PRIMARY KEY, title_ar TEXT NOT NULL, title_en TEXT NOT NULL);
    CREATE TABLE adhkar_category (
      slug TEXT PRIMARY KEY, group_key TEXT NOT NULL REFERENCES adhkar_group, position INTEGER NOT NULL,
      title_ar TEXT NOT NULL CHECK (title_ar <> ''), title_en TEXT NOT NULL, keywords TEXT NOT NULL
    );
    CREATE TABLE dhikr (
      id INTEGER PRIMARY KEY, category TEXT NOT NULL REFERENCES adhkar_category, position INTEGER NOT NULL,
      text TEXT NOT NULL CHECK (text <> ''), translation TEXT, quranic INTEGER NOT NULL,
      repeat INTEGER NOT NULL CHECK (repeat >= 1), reference TEXT, reference_en TEXT,
      first_verse INTEGER, last_verse INTEGER, kind TEXT
    );
    CREATE INDEX dhikr_by_category ON dhikr (category, position);
  `);
  const all = categoriesOf(book);
  const categories = GROUPS.flatMap(({ key }) => all.filter(({ group }) => group === key));
  insertRows(
    db,
    'adhkar_group',
    GROUPS.map(({ key, ar, en }) => ({ key, title_ar: ar, title_en: en })),
  );
  insertRows(
    db,
    'adhkar_category',
    categories.map(({ slug, group, ar, en, also = '' }, position) => ({
      slug,
      group_key: group,
      position,
      title_ar: ar,
      title_en: en,
      keywords: also,
    })),
  );
  insertRows(
    db,
    'dhikr',
    categories.flatMap(({ slug, cards }) =>
      cards.map((card, position) => ({ ...card, category: slug, position })),
    ),
  );
}
