import fc from 'fast-check';

import { sequence } from '@/lib/numbers';
import { PAGE_COUNT, VERSE_COUNT } from '@/lib/quran';
import { verseWords } from '@/lib/verse-cells';
import { describeWithMirror, readMirrored } from '@/testing/mirror';

import pin from '../../../scripts/content/mushaf/pins.json';
import { bandsOf, imageFrame, imageGeometry, verseNear } from './geometry';
import { loadPage } from './page-content';
import { leafOf, pageAt, slotLeft, stageFor } from './stage';
import { setLine, textFrame } from './typeset';
import { confined, pinned, revealing, toLeaf, turnOf } from './viewport';

const STAGES = [
  [320, 568, 412],
  [390, 844, 688],
  [844, 390, 278],
  [1180, 820, 708],
].map(([width, height, room]) => stageFor({ width, height }, { width, height: room }));
const PHONE = STAGES[1];

let pages;
beforeAll(async () => {
  pages = await Promise.all(sequence(1, PAGE_COUNT).map(loadPage));
}, 120_000);

test('the lines of the pages hold every letter of every verse, in order, under 114 titles and 112 basmalas', () => {
  const bare = (text) => text.replace(/ |\u06DD[٠-٩]+/g, '');
  for (const { lines, verses } of pages) {
    const drawn = lines.flatMap((line) => line.cells.map((cell) => cell.text + (cell.sign ?? ''))).join('');
    expect(bare(drawn)).toBe(bare(verses.map(({ text }) => text).join('')));
  }
  const lines = pages.flatMap((page) => page.lines);
  expect(lines.flatMap((line) => line.surah ?? [])).toEqual(sequence(1, 114));
  expect(lines.filter(({ kind }) => kind === 'basmala')).toHaveLength(112);
  expect(lines.flatMap((line) => line.cells).filter(({ text }) => text[0] === '\u06DD')).toHaveLength(
    VERSE_COUNT,
  );
});

test('words are counted without pause signs, ornaments and the number', () => {
  const cellsOf = (page, key) =>
    pages[page - 1].lines.flatMap((line) => line.cells.filter((cell) => cell.verse.key === key));
  expect(cellsOf(2, '2:2').map(({ word }) => word)).toEqual([...sequence(0, 6), null]);
  expect(cellsOf(5, '2:26').map(({ word }) => word)).toEqual([null, ...sequence(0, 38), null]);
});

test('the page and the recitation count the same words in every verse', () => {
  const differing = pages.flatMap(({ lines, verses }) => {
    const words = lines.flatMap((line) => line.cells).filter(({ word }) => word !== null);
    return verses.filter(
      ({ verse, text }) => words.filter((cell) => cell.verse === verse).length !== verseWords(text).length,
    );
  });
  expect(differing).toEqual([]);
});

describeWithMirror('the page images', () => {
  let source;
  beforeAll(() => {
    source = JSON.parse(readMirrored(`${pin.base}ayahinfo_1920.json`).toString()).pages;
  });
  const pick = (page, x, y, stage = PHONE) => {
    const { left, top, scale } = imageFrame(page, stage);
    return verseNear(imageGeometry(pages[page - 1], stage), left + x * scale, top + y * scale).key;
  };

  test.each(STAGES)(
    "at $width wide and any zoom, the middle of each of the source's verse boxes picks that verse",
    (stage) => {
      const picked = new Set();
      const wrong = [];
      for (const content of pages) {
        const { page } = content;
        const geometry = imageGeometry(content, stage);
        const { left, top, scale } = imageFrame(page, stage);
        const extent = { ...stage, contentHeight: geometry.height };
        for (const [surah, ayah, , x1, x2, y1, y2] of source[page].ayahRects) {
          const x = slotLeft(stage, page) + left + ((x1 + x2) / 2) * scale;
          const y = top + ((y1 + y2) / 2) * scale;
          for (const zoom of [1, 2, 4]) {
            const view = pinned({ x, y }, 100, 100, zoom, extent);
            const point = toLeaf(view, x * view.scale + view.x, y * view.scale + view.y);
            const under = pageAt(stage, leafOf(page, stage.perLeaf), point.x);
            const key = verseNear(geometry, point.x - slotLeft(stage, under), point.y).key;
            picked.add(key);
            if (under !== page || key !== `${surah}:${ayah}`) wrong.push(`${surah}:${ayah} gave ${key}`);
          }
        }
      }
      expect(wrong).toEqual([]);
      expect(picked.size).toBe(VERSE_COUNT);
    },
  );

  test('the first words of 7:112 and 38:19 belong to them, though the source also gives them to the verse before', () => {
    expect([pick(164, 180, 1340), pick(164, 380, 1340)]).toEqual(['7:112', '7:111']);
    expect([pick(454, 210, 330), pick(454, 400, 330)]).toEqual(['38:19', '38:18']);
  });

  test('a press between lines, on a title or in the margin picks the nearest verse', () => {
    expect([pick(50, 1780, 615), pick(50, 1780, 645)]).toEqual(['3:1', '3:3']);
    expect(pick(50, 1780, 100)).toBe('3:1');
    expect(pick(1, 0, 3000)).toBe('1:7');
  });

  test("a verse's bands are equally high and leave no gap between its lines", () => {
    const bands = bandsOf(imageGeometry(pages[41], PHONE), ({ verse }) => verse.key === '2:255');
    expect(bands).toHaveLength(6);
    bands.slice(1).forEach((band, index) => {
      expect(band.top).toBeCloseTo(bands[index].bottom);
      expect(band.bottom - band.top).toBeCloseTo(bands[0].bottom - bands[0].top);
      expect(band.right).toBe(bands[1].right);
    });
  });
});

test('pages 1 and 2 are centred, and a text page stays inside a stage that does not scroll', () => {
  const { top, height } = imageFrame(1, PHONE);
  expect(top + height / 2).toBeCloseTo(PHONE.height / 2);
  for (const stage of STAGES.filter(({ scrolls }) => !scrolls)) {
    const frame = textFrame(50, 15, stage);
    expect(frame.left).toBeGreaterThan(0);
    expect(frame.top + 15 * frame.lineHeight).toBeLessThanOrEqual(stage.height + 1e-6);
  }
});

test('a set line stays in its frame, centred, and gives each word at least its drawn width', () => {
  const widths = fc.array(fc.integer({ min: 8, max: 90 }), { minLength: 1, maxLength: 16 });
  fc.assert(
    fc.property(widths, fc.boolean(), (words, centered) => {
      const { edges, stretch } = setLine(words, 370, centered);
      expect(edges[0]).toBeLessThanOrEqual(370 + 1e-6);
      expect(edges[0] + edges.at(-1)).toBeCloseTo(370);
      words.forEach((width, index) =>
        expect(edges[index] - edges[index + 1]).toBeGreaterThan(width * stretch - 1e-6),
      );
    }),
  );
});

test('revealing a word brings it into sight from any viewport, and never leaves the page', () => {
  const extent = { width: 390, height: 688, contentHeight: 3000 };
  const upTo = (max) => fc.integer({ min: 0, max });
  fc.assert(
    fc.property(upTo(3), upTo(2000), upTo(12_000), upTo(330), upTo(2950), (zoom, x, y, left, top) => {
      const box = { left, top, right: left + 60, bottom: top + 50 };
      const view = confined({ scale: 1 + zoom, x: -x, y: -y }, extent);
      const next = revealing(view, box, extent) ?? view;
      expect(revealing(next, box, extent)).toBeNull();
      expect(confined(next, extent)).toEqual(next);
    }),
  );
});

test.each([
  ['a long drag to the right', 200, 0, 1],
  ['a flick to the left', -40, -900, -1],
  ['a short slow drag', 60, 0, 0],
  ['a drag thrown back', 200, -1500, 0],
  ['a twitch', 12, 2000, 0],
])('%s', (_name, dragged, velocity, turn) => {
  expect(turnOf(dragged, velocity, 390)).toBe(turn);
});
