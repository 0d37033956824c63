import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { glide, glideViewport, goToLeaf, halt, setViewport, viewportOf, type Camera } from './use-camera';
import { confined, farthest, pinned, TAP_ZOOM, toLeaf, turnOf, type Extent } from './viewport';

const HOLD_MS = 400;
const SLOP = 10;
/** How much of a drag past a cover the page follows. */
const RESISTANCE = 0.2;

/** What a drag does, and where the camera was when it began. */
interface Drag {
  turning: boolean;
  x: number;
  y: number;
  position: number;
}

/** Points are in the coordinates of the leaf, whatever the zoom. These run on the JavaScript thread. */
export interface PageActions {
  onTurn(by: number): void;
  onTap(x: number, y: number): void;
  onHold(x: number, y: number): void;
  onHoldMove(x: number, y: number): void;
  onHoldEnd(): void;
  onZoom(): void;
}

export function usePageGestures(
  camera: Camera,
  extent: Extent,
  lastLeaf: number,
  { onTurn, onTap, onHold, onHoldMove, onHoldEnd, onZoom }: PageActions,
): ComposedGesture {
  const drag = useSharedValue<Drag | null>(null);
  const pinch = useSharedValue({ scale: 1, x: 0, y: 0 });
  const pinching = useSharedValue(false);
  /** A platform may count a drag from where it was recognised, so the finger's own start is kept. */
  const down = useSharedValue({ x: 0, y: 0 });

  const pan = usePanGesture({
    maxPointers: 1,
    minDistance: SLOP,
    onBegin: (event) => {
      'worklet';
      down.set({ x: event.x, y: event.y });
      halt(camera);
    },
    onActivate: (event) => {
      'worklet';
      const [across, along] = [event.x - down.get().x, event.y - down.get().y];
      if (pinching.get()) return drag.set(null);
      const { scale, x, y } = viewportOf(camera);
      const least = farthest(scale, extent);
      // A zoomed page is panned first, and turns only from its edge.
      const atEdge = across > 0 ? x > -1 : x < least.x + 1;
      const sideways = Math.abs(across) > Math.abs(along) || least.y > -1;
      drag.set({ turning: sideways && atEdge, x, y, position: camera.position.get() });
    },
    onUpdate: (event) => {
      'worklet';
      const start = drag.get();
      if (!start) return;
      const [across, along] = [event.x - down.get().x, event.y - down.get().y];
      if (start.turning) {
        const leaf = camera.leaf.get();
        const wanted = Math.min(leaf + 1, Math.max(leaf - 1, start.position + across / extent.width));
        const within = Math.min(lastLeaf, Math.max(0, wanted));
        camera.position.set(within + (wanted - within) * RESISTANCE);
      } else {
        const moved = { scale: camera.scale.get(), x: start.x + across, y: start.y + along };
        setViewport(camera, confined(moved, extent));
      }
    },
    onDeactivate: (event) => {
      'worklet';
      const start = drag.get();
      if (!start) return;
      if (start.turning) {
        const leaf = camera.leaf.get();
        const by = event.canceled ? 0 : turnOf(event.x - down.get().x, event.velocityX, extent.width);
        if (by === 0 || leaf + by < 0 || leaf + by > lastLeaf) return glide(camera.position, leaf);
        goToLeaf(camera, leaf + by);
        scheduleOnRN(onTurn, by);
      } else if (!event.canceled) {
        const least = farthest(camera.scale.get(), extent);
        if (least.x < 0) camera.x.set(withDecay({ velocity: event.velocityX, clamp: [least.x, 0] }));
        if (least.y < 0) camera.y.set(withDecay({ velocity: event.velocityY, clamp: [least.y, 0] }));
      }
    },
  });

  const zoom = usePinchGesture({
    onActivate: (event) => {
      'worklet';
      // iOS lets the first finger's drag go on when a second finger lands.
      drag.set(null);
      pinching.set(true);
      glide(camera.position, camera.leaf.get());
      const point = toLeaf(viewportOf(camera), event.focalX, event.focalY);
      pinch.set({ scale: camera.scale.get() / event.scale, x: point.x, y: point.y });
      scheduleOnRN(onZoom);
    },
    onUpdate: (event) => {
      'worklet';
      // As one finger lifts, the focus leaps to the other.
      if (event.numberOfPointers < 2) return;
      const start = pinch.get();
      setViewport(camera, pinned(start, event.focalX, event.focalY, start.scale * event.scale, extent));
    },
    onFinalize: () => {
      'worklet';
      pinching.set(false);
    },
  });

  const hold = usePanGesture({
    maxPointers: 1,
    activateAfterLongPress: HOLD_MS,
    onActivate: (event) => {
      'worklet';
      const point = toLeaf(viewportOf(camera), event.x, event.y);
      scheduleOnRN(onHold, point.x, point.y);
    },
    onUpdate: (event) => {
      'worklet';
      // A resting finger trembles, and must not take in the next verse.
      if (Math.hypot(event.x - down.get().x, event.y - down.get().y) < 2 * SLOP) return;
      const point = toLeaf(viewportOf(camera), event.x, event.y);
      scheduleOnRN(onHoldMove, point.x, point.y);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onHoldEnd);
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: 220,
    maxDistance: 4 * SLOP,
    onActivate: (event) => {
      'worklet';
      const view = viewportOf(camera);
      const scale = view.scale > 1.05 ? 1 : TAP_ZOOM;
      glideViewport(camera, pinned(toLeaf(view, event.x, event.y), event.x, event.y, scale, extent));
      scheduleOnRN(onZoom);
    },
  });

  const tap = useTapGesture({
    maxDistance: SLOP,
    onActivate: (event) => {
      'worklet';
      const point = toLeaf(viewportOf(camera), event.x, event.y);
      scheduleOnRN(onTap, point.x, point.y);
    },
  });

  const move = useSimultaneousGestures(pan, zoom);
  const taps = useExclusiveGestures(doubleTap, tap);
  return useCompetingGestures(move, hold, taps);
}
