import { useEffect, useEffectEvent, useState } from 'react';

import type { DesktopInput } from './use-desktop-input';

/** The next page lies to the left. */
const TURNS: Record<string, number> = { ArrowLeft: 1, PageDown: 1, ArrowRight: -1, PageUp: -1 };
const SCROLLS: Record<string, number> = { ArrowDown: 80, ArrowUp: -80 };

export function useDesktopInput({ onTurn, onScroll }: DesktopInput): (stage: unknown) => void {
  const [stage, setStage] = useState<unknown>(null);

  const onKey = useEffectEvent(({ key, altKey, ctrlKey, metaKey, defaultPrevented }: KeyboardEvent) => {
    if (!onTurn || altKey || ctrlKey || metaKey || defaultPrevented) return;
    if (TURNS[key]) onTurn(TURNS[key]);
    else if (SCROLLS[key]) onScroll(SCROLLS[key]);
  });
  const onWheel = useEffectEvent(({ deltaY }: WheelEvent) => onScroll(deltaY));

  useEffect(() => {
    if (!(stage instanceof HTMLElement)) return;
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('keydown', (event) => onKey(event), { signal });
    stage.addEventListener('wheel', (event) => onWheel(event), { signal, passive: true });
    // A browser follows a lifted finger with a click, which would land on the sheet that it has just opened.
    stage.addEventListener('touchend', (event) => event.cancelable && event.preventDefault(), { signal });
    return () => listening.abort();
  }, [stage]);

  return setStage;
}
