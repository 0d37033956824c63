import { getLocales } from 'expo-localization';

import { useSettings } from '@/features/settings/store';
import { LANGUAGES, loadLocale, type Language } from '@/locales';
import { loadSaved } from '@/platform/saved';

/** The chosen language, or else the first of the device's that the app has. */
export function languageOf(chosen: Language | 'device', device: { languageCode: string | null }[]): Language {
  const preferred = device.flatMap(({ languageCode }) => LANGUAGES.filter((code) => code === languageCode));
  return chosen === 'device' ? (preferred[0] ?? 'en') : chosen;
}

// The entry runs this, so that both loads overlap the router's first render. `useStartUp` retries and reports.
loadSaved()
  .then(() => loadLocale(languageOf(useSettings.getState().language, getLocales())))
  .catch(() => undefined);
