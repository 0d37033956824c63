import { useClock } from '@/components/use-clock';

import { isSunDown } from './solar';
import { usePrayerSettings } from './store';

/** True from sunset to sunrise at the user's place; null while no place is set. */
export function useSunIsDown(): boolean | null {
  const place = usePrayerSettings((settings) => settings.place);
  return useClock(place ? 'minute' : 'never', (now) => place && isSunDown(place, now));
}
