import { isOpeningPage, lineStrip, PAGE_IMAGE } from '@/lib/printed-line';
import type { Verse } from '@/lib/quran';

import type { PageCell, PageContent } from './page-content';
import type { Stage } from './stage';

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export type PlacedCell = PageCell & Box;

/** Where every word of a page is, in points from the corner of its slot. Images and text pages both have one. */
export interface Geometry {
  /** In reading order. */
  cells: PlacedCell[];
  height: number;
}

const OPENING_PAGE_HEIGHT = 1500;

/** How a page image stands in its slot: as large as fits, with its ink centred. */
export function imageFrame(
  page: number,
  { slotWidth, height, scrolls }: Stage,
): { left: number; top: number; scale: number; height: number } {
  const scale = Math.min(slotWidth / PAGE_IMAGE.width, scrolls ? Infinity : height / PAGE_IMAGE.height);
  const inked = scale * (isOpeningPage(page) ? OPENING_PAGE_HEIGHT : PAGE_IMAGE.height);
  return {
    scale,
    left: (slotWidth - scale * PAGE_IMAGE.width) / 2,
    top: Math.max(0, (height - inked) / 2),
    height: inked,
  };
}

/** Places a line's cells between its edges, which run from right to left. */
export function placeLine(cells: PageCell[], edges: number[], top: number, bottom: number): PlacedCell[] {
  return cells.map((cell, index) => ({
    ...cell,
    right: edges[index] ?? 0,
    left: edges[index + 1] ?? 0,
    top,
    bottom,
  }));
}

export function imageGeometry({ page, lines }: PageContent, stage: Stage): Geometry {
  const { left, top, scale, height } = imageFrame(page, stage);
  const cells = lines.flatMap((line, index) => {
    if (line.kind !== 'words' || !line.edges) return [];
    const strip = lineStrip(page, index);
    const edges = line.edges.map((x) => left + x * scale);
    return placeLine(line.cells, edges, top + strip.top * scale, top + strip.bottom * scale);
  });
  return { cells, height };
}

const gap = (value: number, min: number, max: number): number => Math.max(0, min - value, value - max);

/** The verse under a point; failing that, the nearest one on the nearest line. */
export function verseNear({ cells }: Geometry, x: number, y: number): Verse | null {
  let best: { verse: Verse; down: number; across: number } | undefined;
  for (const { verse, left, right, top, bottom } of cells) {
    const down = gap(y, top, bottom);
    const across = gap(x, left, right);
    if (!best || down < best.down || (down === best.down && across < best.across)) {
      best = { verse, down, across };
    }
  }
  return best?.verse ?? null;
}

export function boundsOf(boxes: Box[]): Box {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    right: Math.max(...boxes.map((box) => box.right)),
    top: Math.min(...boxes.map((box) => box.top)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

/** One band for each unbroken run of picked cells on a line. */
export function bandsOf({ cells }: Geometry, picks: (cell: PlacedCell) => boolean): Box[] {
  const bands: Box[] = [];
  let unbroken = false;
  for (const cell of cells) {
    const { left, right, top, bottom } = cell;
    const last: Box | undefined = unbroken ? bands.at(-1) : undefined;
    unbroken = picks(cell);
    if (unbroken && last?.top === top) last.left = left;
    else if (unbroken) bands.push({ left, right, top, bottom });
  }
  return bands;
}
