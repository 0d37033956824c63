import { sequence } from '@/lib/numbers';
import { partOf, partRange } from '@/lib/quran';

import { juzRows, pagesOfJuz } from './rows';

const everyJuz = sequence(1, 30);

test('the grids hold each page once, under the juz of its first verse', () => {
  expect(everyJuz.flatMap(pagesOfJuz)).toEqual(sequence(1, 604));
  expect(pagesOfJuz(6).at(-1)).toBe(121);
});

test('the ajza open into the 240 quarters, each under its own juz', () => {
  expect(juzRows([])).toHaveLength(30);
  const quartersUnder = (juz) =>
    juzRows([juz])
      .slice(juz, juz + 8)
      .map((row) => row.number);
  expect(everyJuz.flatMap(quartersUnder)).toEqual(sequence(1, 240));
  for (const juz of everyJuz) {
    for (const quarter of quartersUnder(juz))
      expect(partOf('juz', partRange('quarter', quarter).from)).toBe(juz);
  }
});
