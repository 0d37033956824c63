import { useColorScheme } from 'react-native';

import type { Scheme } from '@/constants/colors';
import { useSunIsDown } from '@/features/prayer-times/use-sun-down';
import { useSettings } from '@/features/settings/store';

/** "Auto" is dark from sunset to sunrise, or follows the system while no place is set. */
export function useSchemeSetting(): Scheme {
  const mode = useSettings((settings) => settings.nightMode);
  const systemIsDark = useColorScheme() === 'dark';
  const night = useSunIsDown() ?? systemIsDark;
  return mode === 'on' || (mode === 'auto' && night) ? 'dark' : 'light';
}
