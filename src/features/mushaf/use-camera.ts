import { useState } from 'react';
import { cancelAnimation, Easing, makeMutable, withTiming, type SharedValue } from 'react-native-reanimated';

import { AT_REST, type Viewport } from './viewport';

/** What the gestures move, on the UI thread. */
export interface Camera {
  /** The leaf in the middle of the stage; a fraction during a turn. */
  position: SharedValue<number>;
  /** The leaf that `scale`, `x` and `y` belong to. */
  leaf: SharedValue<number>;
  scale: SharedValue<number>;
  x: SharedValue<number>;
  y: SharedValue<number>;
  /** The leaf last left keeps its viewport, so that it does not jump as it slides away. */
  left: SharedValue<Viewport & { leaf: number }>;
}

const GLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };

export function useCamera(leaf: number): Camera {
  const [camera] = useState<Camera>(() => ({
    position: makeMutable(leaf),
    leaf: makeMutable(leaf),
    scale: makeMutable(1),
    x: makeMutable(0),
    y: makeMutable(0),
    left: makeMutable({ ...AT_REST, leaf: -1 }),
  }));
  return camera;
}

/** Reanimated skips the motion where the system asks for less of it. */
export function glide(value: SharedValue<number>, to: number): void {
  'worklet';
  value.set(withTiming(to, GLIDE));
}

export function viewportOf({ scale, x, y }: Camera): Viewport {
  'worklet';
  return { scale: scale.get(), x: x.get(), y: y.get() };
}

export function setViewport(camera: Camera, { scale, x, y }: Viewport): void {
  'worklet';
  camera.scale.set(scale);
  camera.x.set(x);
  camera.y.set(y);
}

export function glideViewport(camera: Camera, { scale, x, y }: Viewport): void {
  'worklet';
  glide(camera.scale, scale);
  glide(camera.x, x);
  glide(camera.y, y);
}

export function halt(camera: Camera): void {
  'worklet';
  cancelAnimation(camera.x);
  cancelAnimation(camera.y);
}

/** Slides to the next or the previous leaf, and cuts to any other. */
export function goToLeaf(camera: Camera, leaf: number): void {
  'worklet';
  const from = camera.leaf.get();
  if (from === leaf) return;
  const viewport = viewportOf(camera);
  setViewport(camera, AT_REST);
  camera.left.set({ scale: viewport.scale, x: viewport.x, y: viewport.y, leaf: from });
  camera.leaf.set(leaf);
  if (Math.abs(leaf - from) > 1) return camera.position.set(leaf);
  // In a run of quick turns the slide never starts from a leaf that is no longer mounted.
  if (Math.abs(leaf - camera.position.get()) > 1) camera.position.set(from);
  glide(camera.position, leaf);
}
