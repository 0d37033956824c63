import { lineStrip, PAGE_IMAGE, type PrintedLine } from '../../../src/lib/printed-line';
import { PAUSE_SIGN } from '../../../src/lib/verse-cells';
import { expectCount } from '../step';
import type { SetVerse } from './lines';
import pin from './pins.json';

export type Glyph = [
  id: number,
  line: number,
  surah: number,
  ayah: number,
  position: number,
  x1: number,
  x2: number,
  y1: number,
  y2: number,
];

/** The source's verse rectangles are not read: they are unordered, and two cover the next verse's first word. */
export interface BoxSource {
  pages: Record<string, { glyphs: Glyph[] }>;
}

interface Box {
  line: number;
  left: number;
  right: number;
  middle: number;
}

/** One glyph draws two words of the text ("ba'da ma"): its position, and the first word's share of its width. */
const JOINED_WORDS: Record<string, { position: number; share: number }> = {
  '13:37': { position: 9, share: 0.66 },
};

const PADDING = 14;
const NARROWEST_WORD = 30;
/** A line that ends this near the page's margin is taken to reach it, so that bands line up. */
const MARGIN_REACH = 70;

/** A box for each cell of a verse. Pause signs have glyphs of their own, which take no room on the line. */
function cellBoxes({ verse, text }: SetVerse, source: BoxSource): Box[] {
  const joined = JOINED_WORDS[verse.key];
  const boxes = (source.pages[verse.page]?.glyphs ?? [])
    .filter(([, , surah, ayah]) => surah === verse.surah && ayah === verse.ayah)
    .sort((a, b) => a[4] - b[4])
    .flatMap(([, line, , , position, x1, x2, y1, y2]) => {
      // Thousands of glyphs have their least and greatest values swapped.
      const box = { line: line - 1, left: Math.min(x1, x2), right: Math.max(x1, x2), middle: (y1 + y2) / 2 };
      if (position !== joined?.position) return [box];
      const cut = box.right - (box.right - box.left) * joined.share;
      return [
        { ...box, left: cut },
        { ...box, right: cut },
      ];
    });
  const tokens = text.split(' ');
  expectCount(pin.name, `glyphs in ${verse.key}`, boxes.length, tokens.length + 1);
  return boxes.filter((_, index) => !PAUSE_SIGN.test(tokens[index] ?? ''));
}

/**
 * Neighbours meet halfway between their ink, so a line has no gaps. Some fifty boxes, such as the numbers of
 * 7:111 and 38:18, run on over the next word; where boxes overlap, the next word's start is trusted.
 */
function edgesOf(boxes: Box[], page: Box[]): number[] {
  const toMargin = (x: number, margin: number): number => (Math.abs(x - margin) < MARGIN_REACH ? margin : x);
  const right = toMargin(boxes[0]!.right, Math.max(...page.map((box) => box.right)));
  const left = toMargin(boxes.at(-1)!.left, Math.min(...page.map((box) => box.left)));
  return [
    Math.min(PAGE_IMAGE.width, right + PADDING),
    ...boxes
      .slice(1)
      .map((box, index) => Math.round(Math.max(box.right, (box.right + boxes[index]!.left) / 2))),
    Math.max(0, left - PADDING),
  ];
}

/** Gives every line of words its edges. It fails if any word's ink is not inside the cell made for it. */
export function addEdges(pages: PrintedLine[][], verses: SetVerse[], source: BoxSource): void {
  const boxesByPage: Box[][] = pages.map(() => []);
  for (const set of verses) {
    const boxes = cellBoxes(set, source);
    const misplaced = boxes.filter((box, index) => box.line !== set.cellLines[index]);
    expectCount(pin.name, `words of ${set.verse.key} on another line than the text's`, misplaced.length, 0);
    boxesByPage[set.verse.page - 1]!.push(...boxes);
  }
  boxesByPage.forEach((pageBoxes, pageIndex) => {
    pages[pageIndex]!.forEach((line, index) => {
      if (line.kind !== 'words') return;
      const boxes = pageBoxes.filter((box) => box.line === index);
      const edges = edgesOf(boxes, pageBoxes);
      const { top, bottom } = lineStrip(pageIndex + 1, index);
      const strays = boxes.filter(({ left, right, middle }, cell) => {
        const inkInCell = Math.min(right, edges[cell]!) - Math.max(left, edges[cell + 1]!);
        return inkInCell < NARROWEST_WORD || middle <= top || middle >= bottom;
      });
      expectCount(pin.name, `stray words on page ${pageIndex + 1}, line ${index + 1}`, strays.length, 0);
      line.edges = edges;
    });
  });
}
