import fc from 'fast-check';

import { partRange, verseByKey } from '@/lib/quran';

import { withPlace } from './places';

const first = (page) => partRange('page', page).from;
const pagesOf = (places) => places.map(({ verse }) => verseByKey(verse).page);
const pages = fc.integer({ min: 1, max: 604 });

test('reading on carries one place along', () => {
  let places = withPlace([], first(48), 'opened', 1);
  for (const page of [49, 50]) places = withPlace(places, first(page), { fromPage: page - 1 }, 2);
  expect(pagesOf(places)).toEqual([50]);
});

test('after reading page 50 and looking up 18:1, both are kept', () => {
  const places = withPlace(withPlace([], first(50), 'opened', 1), verseByKey('18:1'), 'lookedUp', 2);
  expect(pagesOf(places)).toEqual([293, 50]);
});

test('no run of look-ups loses the place being read', () => {
  fc.assert(
    fc.property(
      fc.array(pages, { maxLength: 30 }),
      fc.array(pages, { maxLength: 30 }),
      (opened, lookedUp) => {
        let places = [...opened, 50].reduce((all, page) => withPlace(all, first(page), 'opened', 1), []);
        places = lookedUp.reduce((all, page) => withPlace(all, first(page), 'lookedUp', 2), places);
        expect(pagesOf(places)).toContain(50);
      },
    ),
  );
});

test('there are at most five places, on different pages, and the newest is first', () => {
  const arrivals = fc.oneof(fc.constantFrom('opened', 'lookedUp'), fc.record({ fromPage: pages }));
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.integer({ min: 1, max: 9 }), arrivals), { minLength: 1 }), (moves) => {
      const kept = pagesOf(moves.reduce((all, [page, how]) => withPlace(all, first(page), how, 1), []));
      expect(kept.length).toBeLessThanOrEqual(5);
      expect(new Set(kept).size).toBe(kept.length);
      expect(kept[0]).toBe(moves.at(-1)[0]);
    }),
  );
});
