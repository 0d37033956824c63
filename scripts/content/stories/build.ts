import { verseByKey } from '../../../src/lib/quran';
import { expectCount, insertRows, type Step } from '../step';
// A model-labelled selection of references. Favourites point at its ids, so they never change.
import stories from './passages.json';

/** Reads "2:30-39" or "2:258". */
function readPassage(reference: string): { first_verse: number; last_verse: number } {
  const [start = '', end] = reference.split('-');
  const first = verseByKey(start);
  const last = end ? verseByKey(`${first.surah}:${end}`) : first;
  if (last.id < first.id) throw new Error(`Stories: ${reference} runs backwards`);
  return { first_verse: first.id, last_verse: last.id };
}

export const buildStories: Step = ({ db }) => {
  const prophets = stories.map(({ id, ar, en }) => ({ id, name_ar: ar, name_en: en }));
  const passages = stories.flatMap(({ id, passages: references }) =>
    references.map((reference, position) => ({ story: id, position, ...readPassage(reference) })),
  );
  expectCount('Stories', 'prophets', prophets.length, 25);
  expectCount('Stories', 'passages', passages.length, 74);

  db.exec(`
    CREATE TABLE story (id INTEGER PRIMARY KEY, name_ar TEXT NOT NULL, name_en TEXT NOT NULL);
    CREATE TABLE story_passage (
      story INTEGER, position INTEGER, first_verse INTEGER NOT NULL, last_verse INTEGER NOT NULL,
      PRIMARY KEY (story, position)
    ) WITHOUT ROWID`);
  insertRows(db, 'story', prophets);
  insertRows(db, 'story_passage', passages);
};
