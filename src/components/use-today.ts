import { dayKey } from '@/lib/day';

import { useClock } from './use-clock';

/** The local day as YYYY-MM-DD. It changes at midnight, also if the app was in the background then. */
export function useToday(): string {
  return useClock('minute', (now) => dayKey(new Date(now)));
}
