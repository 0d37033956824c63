import { writeFileSync } from 'node:fs';

import type { Step } from '../step';
import { readBook, readOfflineBook } from './book';
import { phrasesOf } from './phrases';
import { writeTables } from './tables';

export const buildAdhkar: Step = async ({ db, sources, optional }) => {
  const what = 'Hisn al-Muslim with English and references (the Arabic of islam.js stands in)';
  const book = (await optional(what, () => readBook(sources))) ?? readOfflineBook();
  writeTables(db, book);
  // The tasbih never waits for the database, so its few phrases are bundled as JSON.
  writeFileSync('generated/tasbih-phrases.json', JSON.stringify(phrasesOf(book)));
};
