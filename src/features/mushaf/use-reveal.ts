import { useEffect } from 'react';

import { useRecitation } from '@/features/recitation/state';

import type { PlacedCell } from './geometry';
import { isRecitedWord } from './marks';
import { isInView, useReader, type ReaderState } from './reader';
import { slotLeft, type Stage } from './stage';
import { glideViewport, viewportOf, type Camera } from './use-camera';
import { revealing, type Extent, type Viewport } from './viewport';

/** The word to keep in sight: the start of a marked verse, or else the word being recited. */
function targetOf(state: ReaderState): PlacedCell | undefined {
  const { verse: recited, shaded, words } = useRecitation.getState();
  const verse = state.marked?.from ?? recited;
  if (!verse || !isInView(state, verse.page)) return undefined;
  return state.geometry[verse.page]?.cells.find((cell) =>
    words && shaded === verse && !state.marked ? isRecitedWord(cell, verse, words) : cell.verse === verse,
  );
}

/** Scrolls a zoomed or tall page after the recitation, or to the verse that a link marks. */
export function useReveal(camera: Camera, stage: Stage, extent: Extent): void {
  const reader = useReader();
  useEffect(() => {
    let last: PlacedCell | undefined;

    /** Null if the cell is in sight already. */
    function viewportFor(cell: PlacedCell): Viewport | null {
      const shift = slotLeft(stage, cell.verse.page);
      const view = viewportOf(camera);
      const next = revealing(view, { ...cell, left: cell.left + shift, right: cell.right + shift }, extent);
      return next.x === view.x && next.y === view.y ? null : next;
    }

    function reveal(): void {
      const state = reader.getState();
      const [target, before] = [targetOf(state), last];
      // Between two words the marker rests, and the view must not return to the verse's start.
      const resting = target?.verse === before?.verse && !state.marked && !useRecitation.getState().words;
      if (target === before || resting) return;
      last = target;
      if (!target || state.holding || state.sheet) return;
      // Someone who has scrolled away within a verse is left there until the next one.
      if (before?.verse === target.verse && target.word !== 0 && viewportFor(before)) return;
      const next = viewportFor(target);
      if (next) glideViewport(camera, next);
    }

    const scrolls = (): boolean => extent.contentHeight > extent.height + 1 || camera.scale.get() > 1;
    const update = (): void => void (scrolls() && reveal());
    update();
    const stops = [useRecitation.subscribe(update), reader.subscribe(update)];
    return () => stops.forEach((stop) => stop());
  }, [reader, camera, stage, extent]);
}
