import { useEffect } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { useRecitation } from '@/features/recitation/state';

import type { Box, PlacedCell } from './geometry';
import { isRecitedWord } from './marks';
import { isInView, useReader, type ReaderState } from './reader';
import { leafOf, slotLeft, type Stage } from './stage';
import { glideViewport, goToLeaf, viewportOf, type Camera } from './use-camera';
import { revealing, type Extent } from './viewport';

/** The word to keep in sight: the start of a marked verse, or else the word being recited. */
function targetOf(state: ReaderState): PlacedCell | undefined {
  const { verse: recited, shaded, words } = useRecitation.getState();
  const verse = state.marked?.from ?? recited;
  if (!verse || !isInView(state, verse.page)) return undefined;
  return state.geometry[verse.page]?.cells.find((cell) =>
    words && shaded === verse && !state.marked ? isRecitedWord(cell, verse, words) : cell.verse === verse,
  );
}

/** Brings a box into sight, unless the one before it was out of sight too: the user has scrolled away. */
function bringIntoSight(camera: Camera, leaf: number, box: Box, before: Box | null, extent: Extent): void {
  'worklet';
  goToLeaf(camera, leaf);
  const view = viewportOf(camera);
  const next = revealing(view, box, extent);
  if (next && !(before && revealing(view, before, extent))) glideViewport(camera, next);
}

/** Scrolls a zoomed or tall page after the recitation, or to the verse that a link marks. */
export function useReveal(camera: Camera, stage: Stage, extent: Extent): void {
  const reader = useReader();
  useEffect(() => {
    let last: PlacedCell | undefined;
    const onLeaf = ({ verse, left, right, top, bottom }: PlacedCell): Box => {
      const shift = slotLeft(stage, verse.page);
      return { left: left + shift, right: right + shift, top, bottom };
    };

    function reveal(): void {
      const state = reader.getState();
      const [target, before] = [targetOf(state), last];
      const sameVerse = !!target && target.verse === before?.verse;
      // Between two words the marker rests, and the view must not return to the verse's start.
      if (target === before || (sameVerse && !state.marked && !useRecitation.getState().words)) return;
      last = target;
      if (!target || state.holding || state.sheet) return;
      const previous = before && sameVerse && target.word ? onLeaf(before) : null;
      scheduleOnUI(
        bringIntoSight,
        camera,
        leafOf(state.page, stage.perLeaf),
        onLeaf(target),
        previous,
        extent,
      );
    }

    reveal();
    const stops = [useRecitation.subscribe(reveal), reader.subscribe(reveal)];
    return () => stops.forEach((stop) => stop());
  }, [reader, camera, stage, extent]);
}
