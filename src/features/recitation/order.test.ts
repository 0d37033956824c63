import fc from 'fast-check';

import { followsBasmala, VERSE_COUNT, verseById, verseByKey, versesIn } from '@/lib/quran';
import { strings as ar } from '@/locales/ar';
import { strings as en } from '@/locales/en';

import { PLAIN_OPTIONS, WHOLE_QURAN } from './drill';
import { drillHref, readDrillLink } from './drill-link';
import { cueAfter, cueAt, nextVerseCue, previousVerseCue } from './order';

const drills = fc
  .record({
    // Half of the ranges lie among the short surahs, where they cross basmalas.
    first: fc.oneof(fc.integer({ min: 1, max: VERSE_COUNT }), fc.integer({ min: 6200, max: VERSE_COUNT })),
    extra: fc.nat(7),
    each: fc.integer({ min: 1, max: 20 }),
    loops: fc.integer({ min: 1, max: 3 }),
    pause: fc.constantFrom(
      PLAIN_OPTIONS.pause,
      { unit: 'seconds', amount: 4 },
      { unit: 'lengths', amount: 1.5 },
    ),
    rest: fc.constantFrom(0, 3),
    buildUp: fc.boolean(),
    recall: fc.boolean(),
  })
  .map(({ first, extra, ...options }) => ({
    ...options,
    from: verseById(first),
    to: verseById(Math.min(VERSE_COUNT, first + extra)),
  }));

function cuesOf(drill, limit = Infinity, step = cueAfter) {
  const cues = [];
  for (let cue = cueAt(drill.from); cue && cues.length < limit; cue = step(drill, cue)) cues.push(cue);
  return cues;
}

const names = (cues) => cues.map(({ kind, verse }) => (kind === 'verse' ? verse.key : kind));

/** The same order, written out as a list. */
function listed(drill) {
  const turn = (verse, plays) => [
    ...(followsBasmala(verse) ? ['basmala'] : []),
    ...Array(plays)
      .fill(drill.pause.amount ? [verse.key, 'pause'] : [verse.key])
      .flat(),
  ];
  const pass = versesIn(drill).flatMap((verse, index, all) => [
    ...turn(verse, drill.each),
    ...(drill.buildUp && index > 0 ? all.slice(0, index + 1).flatMap((known) => turn(known, 1)) : []),
  ]);
  return Array.from({ length: drill.loops }, (_, index) =>
    index && drill.rest ? ['rest', ...pass] : pass,
  ).flat();
}

describe('the order of plays', () => {
  test('equals the order written out as a list', () => {
    fc.assert(fc.property(drills, (drill) => expect(names(cuesOf(drill))).toEqual(listed(drill))));
  });

  test('builds up as 1, 2, 1–2, 3, 1–3', () => {
    const drill = { ...PLAIN_OPTIONS, from: verseByKey('1:1'), to: verseByKey('1:3'), buildUp: true };
    expect(cuesOf(drill).map(({ verse }) => verse.ayah)).toEqual([1, 2, 1, 2, 3, 1, 2, 3]);
  });

  test('without end, begins as any number of passes does, and goes on', () => {
    fc.assert(
      fc.property(drills, (drill) => {
        const finite = cuesOf(drill);
        const endless = cuesOf({ ...drill, loops: 'endless' }, finite.length + 1);
        expect(names(endless.slice(0, -1))).toEqual(names(finite));
      }),
    );
  });

  test('previous undoes next, and stays at the start', () => {
    fc.assert(
      fc.property(drills, (drill) => {
        const starts = cuesOf(drill, Infinity, nextVerseCue);
        expect(starts.map((cue) => previousVerseCue(drill, cue))).toEqual([
          starts[0],
          ...starts.slice(0, -1),
        ]);
      }),
    );
  });

  test('the whole Quran has 6,236 verses and 112 basmalas', () => {
    const kinds = cuesOf(WHOLE_QURAN).map(({ kind }) => kind);
    expect([kinds.length, kinds.filter((kind) => kind === 'basmala').length]).toEqual([6236 + 112, 112]);
  });

  test('steps from deep inside the largest drill without walking there', () => {
    const drill = { ...WHOLE_QURAN, each: 20, loops: 'endless', buildUp: true };
    const last = { kind: 'verse', verse: drill.to, joinedTo: drill.to, play: 1, pass: 1e9 };
    expect(cueAfter(drill, last)).toEqual({ ...cueAt(drill.from), pass: 1e9 + 1 });
  });
});

describe('a drill link', () => {
  const read = (query) => readDrillLink(Object.fromEntries(new URLSearchParams(query)));

  test('gives back the drill that it was made from', () => {
    fc.assert(
      fc.property(drills, fc.boolean(), (finite, endless) => {
        const drill = endless ? { ...finite, loops: 'endless' } : finite;
        expect(read(drillHref(drill).split('?')[1])).toEqual({ drill });
      }),
    );
  });

  test('is absent from a plain link', () => {
    expect([read('verse=2:255'), read('page=50')]).toEqual([null, null]);
  });

  test('takes Arabic digits, spaces, capitals, a decimal comma and a repeated parameter', () => {
    expect(
      readDrillLink({ verse: '٢:٢٥٥', each: ['9', ' ٣ '], loops: 'Endless', pause: '1,5X' }).drill,
    ).toMatchObject({
      to: { key: '2:255' },
      each: 3,
      loops: 'endless',
      pause: { unit: 'lengths', amount: 1.5 },
    });
  });

  test.each([
    ['verse=1:3&to=1:1', 'comes before the first'],
    ['verse=1:1&to=1:8', '“to” must be a verse'],
    ['to=1:3', '“verse” must be a verse'],
    ['verse=1:1&each=21', '“each” must be a whole number from 1 to 20'],
    ['verse=1:1&loops=0', '“loops” must be'],
    ['verse=1:1&pause=4x', '0.5x to 3x'],
    ['verse=1:1&rest=', '“rest” must be'],
    ['verse=1:1&recall=maybe', '0 or 1'],
  ])('%s names what is wrong', (query, message) => {
    expect(read(query).error(en)).toContain(message);
    expect(read(query).error(ar)).toMatch(/[ء-ي]/);
  });
});
