import { sequence } from '@/lib/numbers';
import { PAGE_IMAGE } from '@/lib/printed-line';

const SPREAD_FROM_WIDTH = 900;
/** A window lower than this, and wider than high, is a phone on its side. */
const PHONE_ON_ITS_SIDE = 500;
const SPREAD_GUTTER = 48;

export interface Size {
  width: number;
  height: number;
}

/** The room between the bars, and how pages stand in it. A leaf is what one turn shows: a page, or two. */
export interface Stage extends Size {
  perLeaf: 1 | 2;
  /** The page fits the width and scrolls, rather than fitting whole. */
  scrolls: boolean;
  /** The width that one page has. */
  slotWidth: number;
}

/** The window chooses the arrangement, so that showing the bars never changes it. */
export function arrangement(window: Size): Pick<Stage, 'perLeaf' | 'scrolls'> {
  const scrolls = window.width > window.height && window.height < PHONE_ON_ITS_SIDE;
  return { scrolls, perLeaf: window.width >= SPREAD_FROM_WIDTH && !scrolls ? 2 : 1 };
}

export function stageFor(window: Size, { width, height }: Size): Stage {
  const { perLeaf, scrolls } = arrangement(window);
  const fitted = (height * PAGE_IMAGE.width) / PAGE_IMAGE.height + SPREAD_GUTTER;
  return { width, height, perLeaf, scrolls, slotWidth: perLeaf === 2 ? Math.min(width / 2, fitted) : width };
}

/** Leaves count from 0. */
export function leafOf(page: number, perLeaf: number): number {
  return Math.floor((page - 1) / perLeaf);
}

export function pagesOf(leaf: number, perLeaf: number): number[] {
  return sequence(leaf * perLeaf + 1, (leaf + 1) * perLeaf);
}

/** In a spread the odd page is on the right. */
export function slotLeft({ width, perLeaf, slotWidth }: Stage, page: number): number {
  if (perLeaf === 1) return 0;
  return page % 2 === 1 ? width / 2 : width / 2 - slotWidth;
}

/** The page of a leaf that lies at, or nearest to, a distance from its left edge. */
export function pageAt({ width, perLeaf }: Stage, leaf: number, x: number): number {
  return leaf * perLeaf + (perLeaf === 2 && x < width / 2 ? 2 : 1);
}
