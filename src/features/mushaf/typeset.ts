import { clamp } from '@/lib/numbers';
import { isOpeningPage } from '@/lib/printed-line';

import type { Stage } from './stage';

const LINES = 15;
const MARGIN = 10;
/** For the pause signs above the first line. */
const HEADROOM = 10;
/** Of the line's width. A line that would need wider spaces is centred. */
const MAX_SPACE = 0.06;
/** The width of a line in ems. At this size half of the lines are a little stretched, and half narrowed. */
const LINE_EMS = 17.6;
const MAX_STRETCH = 1.12;
const Aspect = { least: 1.6, most: 1.9 } as const;
/** The opening pages' lines are short, so they are set larger. */
const OPENING_SCALE = 1.15;

export interface TextFrame {
  left: number;
  top: number;
  width: number;
  lineHeight: number;
  fontSize: number;
}

/** How a text page with the printed lines stands in its slot. */
export function textFrame(page: number, lineCount: number, { slotWidth, height, scrolls }: Stage): TextFrame {
  const room = height - HEADROOM;
  const width = Math.floor(Math.min(slotWidth - 2 * MARGIN, scrolls ? Infinity : room / Aspect.least));
  const lineHeight = clamp(room, width * Aspect.least, width * Aspect.most) / LINES;
  const scale = isOpeningPage(page) ? OPENING_SCALE : 1;
  return {
    width,
    left: (slotWidth - width) / 2,
    top: HEADROOM + Math.max(0, (room - lineCount * lineHeight * scale) / 2),
    lineHeight: lineHeight * scale,
    fontSize: (width / LINE_EMS) * scale,
  };
}

export interface SetLine {
  /** The horizontal scale that the line is drawn at, about its centre. */
  stretch: number;
  /** Its width before that scale. */
  width: number;
  /** Where its cells meet afterwards, from right to left, measured from the frame's left. */
  edges: number[];
}

/** Fits words of known widths to a line: first by a slight stretch, then by spacing them out. */
export function setLine(widths: number[], frameWidth: number, centered: boolean): SetLine {
  const natural = widths.reduce((sum, width) => sum + width, 0);
  const stretch = Math.min(frameWidth / natural, centered ? 1 : MAX_STRETCH);
  const spaces = Math.max(1, widths.length - 1);
  const space = Math.min(
    (frameWidth / stretch - natural) / spaces,
    frameWidth * MAX_SPACE * (centered ? 0.1 : 1),
  );
  const width = natural + space * (widths.length - 1);

  const start = (frameWidth + width * stretch) / 2;
  let run = -space / 2;
  const inner = widths.slice(0, -1).map((cell) => start - (run += cell + space) * stretch);
  return { stretch, width, edges: [start, ...inner, frameWidth - start] };
}
