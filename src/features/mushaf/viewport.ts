// Zoom and scroll arithmetic. Gestures call it on the UI thread, so each function is a worklet and imports none.
import type { Box } from './geometry';

export const MAX_ZOOM = 4;
export const TAP_ZOOM = 2;
const TURN_SHARE = 0.3;
/** A release counts as the place that the finger would have reached this many seconds later. */
const THROW_SECONDS = 0.25;
const MIN_TURN_DRAG = 24;

/** A point of a leaf is drawn at `point * scale + (x, y)`. */
export interface Viewport {
  scale: number;
  x: number;
  y: number;
}

/** The stage's size, and the height of the leaf in it. */
export interface Extent {
  width: number;
  height: number;
  contentHeight: number;
}

export const AT_REST: Viewport = { scale: 1, x: 0, y: 0 };

/** The least `x` and `y` at a scale; the greatest are 0. */
export function farthest(scale: number, extent: Extent): { x: number; y: number } {
  'worklet';
  return {
    x: extent.width * (1 - scale),
    y: extent.height - Math.max(extent.height, extent.contentHeight) * scale,
  };
}

export function confined({ scale, x, y }: Viewport, extent: Extent): Viewport {
  'worklet';
  const least = farthest(scale, extent);
  return { scale, x: Math.min(0, Math.max(least.x, x)), y: Math.min(0, Math.max(least.y, y)) };
}

export function toLeaf({ scale, x, y }: Viewport, stageX: number, stageY: number): { x: number; y: number } {
  'worklet';
  return { x: (stageX - x) / scale, y: (stageY - y) / scale };
}

/** The viewport at a scale that draws a point of the leaf at a point of the stage. */
export function pinned(
  point: { x: number; y: number },
  stageX: number,
  stageY: number,
  wanted: number,
  extent: Extent,
): Viewport {
  'worklet';
  const scale = Math.min(MAX_ZOOM, Math.max(1, wanted));
  return confined({ scale, x: stageX - point.x * scale, y: stageY - point.y * scale }, extent);
}

/** 1 to go forward (a drag to the right), -1 to go back, 0 to stay. */
export function turnOf(dragged: number, velocity: number, width: number): number {
  'worklet';
  const reach = dragged + velocity * THROW_SECONDS;
  const turns = Math.abs(dragged) >= MIN_TURN_DRAG && Math.abs(reach) >= Math.min(width, 500) * TURN_SHARE;
  return turns && Math.sign(reach) === Math.sign(dragged) ? Math.sign(dragged) : 0;
}

/** The viewport that shows a box, moved only along an axis on which it does not. Null if it shows already. */
export function revealing({ scale, x, y }: Viewport, box: Box, extent: Extent): Viewport | null {
  'worklet';
  const across = box.left * scale + x >= -1 && box.right * scale + x <= extent.width + 1;
  const down = box.top * scale + y >= -1 && box.bottom * scale + y <= extent.height + 1;
  if (across && down) return null;
  return confined(
    {
      scale,
      x: across ? x : extent.width * 0.9 - box.right * scale,
      y: down ? y : extent.height * 0.15 - box.top * scale,
    },
    extent,
  );
}
