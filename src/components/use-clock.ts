import { useSyncExternalStore } from 'react';

import { MINUTE } from '@/lib/zoned-time';
import { onForeground } from '@/platform/foreground';

export const SECOND = 1000;

type Watch = (onTick: () => void) => () => void;

function watchEvery(step: number): Watch {
  return (onTick) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Timers stand still in the background, so a return reads the clock and sets the timer again.
    const tick = (): void => {
      clearTimeout(timer);
      timer = setTimeout(tick, step - (Date.now() % step));
      onTick();
    };
    tick();
    const stopWatching = onForeground(tick);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  };
}

const WATCHES = { second: watchEvery(SECOND), minute: watchEvery(MINUTE), never: () => () => undefined };

/** Reads the clock at each second or minute, and renders again only if what was read has changed. */
export function useClock<Value extends number | string | boolean | null>(
  every: keyof typeof WATCHES,
  read: (now: number) => Value,
): Value {
  return useSyncExternalStore(WATCHES[every], () => read(Date.now()));
}

/** The start of the current minute. Prayer times are whole minutes, so nothing changes between two. */
export function useMinute(): number {
  return useClock('minute', (now) => now - (now % MINUTE));
}
