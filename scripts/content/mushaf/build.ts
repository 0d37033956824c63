import { insertRows, type Step } from '../step';
import { addEdges, type BoxSource } from './boxes';
import { readLines } from './lines';
import pin from './pins.json';

export const buildPageLayouts: Step = async ({ db, sources, optional }) => {
  const { pages, verses } = readLines();
  const boxes = await optional('Word boxes (without them the Mushaf shows text pages only)', () =>
    sources.json<BoxSource>(pin, 'ayahinfo_1920.json'),
  );
  if (boxes) addEdges(pages, verses, boxes);

  db.exec('CREATE TABLE page_layout (page INTEGER PRIMARY KEY, lines TEXT NOT NULL)');
  insertRows(
    db,
    'page_layout',
    pages.map((lines, index) => ({ page: index + 1, lines: JSON.stringify(lines) })),
  );
};
