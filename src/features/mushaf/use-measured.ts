import { useEffectEvent, useLayoutEffect, useState } from 'react';
import type { ViewInstance } from 'react-native';

/** What a browser's elements and React Native's both tell at once: their layout, before any transform. */
export interface Laid {
  offsetLeft: number;
  offsetTop: number;
  offsetWidth: number;
  offsetHeight: number;
  children: ArrayLike<unknown>;
}

export function childrenOf(node: Laid | undefined): Laid[] {
  return Array.from(node?.children ?? []) as Laid[];
}

/**
 * Calls `read` with a view's layout before it is painted, whenever `inputs` changes. Give `onLayout` to
 * something whose size follows the font, which a browser may load later.
 */
export function useMeasured(
  inputs: string,
  read: (root: Laid) => void,
): [ref: (view: ViewInstance | null) => void, onLayout: () => void] {
  const [root, setRoot] = useState<ViewInstance | null>(null);
  const [layouts, setLayouts] = useState(0);
  const measure = useEffectEvent(read);
  useLayoutEffect(() => {
    // A screen that lies under another has no layout on the web.
    if (root && root.offsetWidth > 0) measure(root);
  }, [root, inputs, layouts]);
  return [setRoot, () => setLayouts((count) => count + 1)];
}
