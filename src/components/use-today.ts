import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';

import { dayKey } from '@/lib/day';
import { onForeground } from '@/platform/foreground';

function watchDay(onChange: () => void): () => void {
  let midnight: ReturnType<typeof setTimeout> | undefined;
  // Timers stand still in the background, so a return checks the day and sets the timer again.
  const check = (): void => {
    clearTimeout(midnight);
    midnight = setTimeout(check, startOfTomorrow().getTime() - Date.now());
    onChange();
  };
  check();
  const stopWatching = onForeground(check);
  return () => {
    clearTimeout(midnight);
    stopWatching();
  };
}

/** The local day as YYYY-MM-DD. It changes at midnight, also if the app was in the background then. */
export function useToday(): string {
  return useSyncExternalStore(watchDay, () => dayKey(new Date()));
}
