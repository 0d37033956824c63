import { useIsFocused } from 'expo-router';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { useColors } from '@/components/appearance';
import { Space } from '@/constants/tokens';
import { sequence } from '@/lib/numbers';
import { PAGE_COUNT } from '@/lib/quran';

import { Page } from './page';
import { pageActions } from './page-actions';
import { pagesInView, useReader, useReaderState } from './reader';
import { leafOf, pagesOf, type Stage } from './stage';
import { goToLeaf, setViewport, useCamera, viewportOf, type Camera } from './use-camera';
import { useDesktopInput } from './use-desktop-input';
import { usePageGestures } from './use-page-gestures';
import { useReveal } from './use-reveal';
import { AT_REST, confined, type Extent } from './viewport';

/** Leaves kept fetched and decoded on each side. Reading goes forward, so more lie ahead. */
const Kept = { behind: 1, ahead: 2 } as const;
/** After a jump the neighbours wait this long, so that the page asked for is drawn first. */
const NEIGHBOUR_DELAY_MS = 150;

interface LeafProps {
  index: number;
  camera: Camera;
  stage: Stage;
  inView: boolean;
  sharp: boolean;
}

function Leaf({ index, camera, stage, inView, sharp }: LeafProps): ReactElement {
  const colors = useColors();
  const { position, leaf, left, scale, x, y } = camera;
  const { width } = stage;
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: (position.get() - index) * width }] }));
  const zoom = useAnimatedStyle(() => {
    const kept = left.get().leaf === index ? left.get() : AT_REST;
    const view = leaf.get() === index ? { scale: scale.get(), x: x.get(), y: y.get() } : kept;
    return { transform: [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }] };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.leaf, slide]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.zoomed, zoom]}>
        {stage.perLeaf === 2 && <View style={[styles.spine, { backgroundColor: colors.divider }]} />}
        {pagesOf(index, stage.perLeaf).map((page) => (
          <Page key={page} page={page} stage={stage} inView={inView} sharp={sharp} />
        ))}
      </Animated.View>
    </Animated.View>
  );
}

/** The leaves to mount: the one in view at once, with those of its neighbours that are mounted already. */
function useMountedLeaves(leaf: number, lastLeaf: number): number[] {
  const [settled, setSettled] = useState<number | null>(null);
  const near = settled !== null && Math.abs(leaf - settled) <= 1;
  if (near && settled !== leaf) setSettled(leaf);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(leaf), NEIGHBOUR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [leaf]);
  return near ? sequence(Math.max(0, leaf - Kept.behind), Math.min(lastLeaf, leaf + Kept.ahead)) : [leaf];
}

function scrollBy(camera: Camera, by: number, extent: Extent): void {
  'worklet';
  const { scale, x, y } = viewportOf(camera);
  const next = confined({ scale, x, y: y - by }, extent);
  // Setting a value would also stop a glide that is under way.
  if (next.x !== x || next.y !== y) setViewport(camera, next);
}

/** The leaves side by side, the next one to the left, with every gesture on them. */
export function Pager({ stage }: { stage: Stage }): ReactElement {
  const reader = useReader();
  const leaf = useReaderState(({ page }) => leafOf(page, stage.perLeaf));
  const lastLeaf = leafOf(PAGE_COUNT, stage.perLeaf);
  const contentHeight = useReaderState((state) =>
    Math.max(stage.height, ...pagesInView(state).map((page) => state.geometry[page]?.height ?? 0)),
  );
  const hasKeyboard = useReaderState(({ sheet }) => sheet === null);
  const focused = useIsFocused();
  const [zoomedLeaf, setZoomedLeaf] = useState<number | null>(null);
  const mounted = useMountedLeaves(leaf, lastLeaf);
  const camera = useCamera(leaf);
  const extent = { width: stage.width, height: stage.height, contentHeight };

  useLayoutEffect(() => scheduleOnUI(goToLeaf, camera, leaf), [camera, leaf]);
  // A page that has become shorter must not stay scrolled past its end.
  useEffect(() => {
    scheduleOnUI(scrollBy, camera, 0, { width: stage.width, height: stage.height, contentHeight });
  }, [camera, stage, contentHeight]);
  useReveal(camera, stage, extent);

  const actions = pageActions(reader, stage);
  const gesture = usePageGestures(camera, extent, lastLeaf, {
    ...actions,
    onZoom: () => setZoomedLeaf(leafOf(reader.getState().page, stage.perLeaf)),
  });
  const ref = useDesktopInput({
    onTurn: focused && hasKeyboard ? actions.onTurn : null,
    onScroll: (by) => scrollBy(camera, by, extent),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View ref={ref} aria-hidden collapsable={false} style={styles.pager}>
        {mounted.map((index) => (
          <Leaf
            key={index}
            index={index}
            camera={camera}
            stage={stage}
            inView={index === leaf && focused}
            sharp={index === zoomedLeaf}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  leaf: { overflow: 'hidden' },
  zoomed: { transformOrigin: 'left top' },
  spine: { position: 'absolute', left: '50%', top: Space.md, bottom: Space.md, width: 1 },
});
