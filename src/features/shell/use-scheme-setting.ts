import { useColorScheme } from 'react-native';

import type { Scheme } from '@/constants/colors';
import { useSettings } from '@/features/settings/store';

export function useSchemeSetting(): Scheme {
  const mode = useSettings((settings) => settings.nightMode);
  const systemIsDark = useColorScheme() === 'dark';
  return mode === 'on' || (mode === 'auto' && systemIsDark) ? 'dark' : 'light';
}
