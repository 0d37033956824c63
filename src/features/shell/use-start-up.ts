import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { Script } from '@/constants/tokens';
import { useSettings } from '@/features/settings/store';
import { loadLocale, useHasLocale } from '@/locales';
import { useSavedStatus } from '@/platform/saved';

import { languageOf } from './start-up';

const FONTS = {
  [Script.quran.fontFamily]: AmiriQuran_400Regular,
  [Script.naskh.fontFamily]: NotoNaskhArabic_400Regular,
};

/** True once saved state, the language and the fonts are there, so that the first paint is the right one. */
export function useStartUp(): boolean {
  const settled = useSavedStatus((status) => status.settled);
  const chosen = useSettings((settings) => settings.language);
  const language = languageOf(chosen, useLocales());
  const hasLocale = useHasLocale();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [failure, setFailure] = useState<Error>();

  useEffect(() => {
    if (settled) loadLocale(language).catch(setFailure);
  }, [settled, language]);
  if (failure) throw failure;

  // A browser redraws text when its font arrives; a phone does not.
  return hasLocale && (Platform.OS === 'web' || fontsLoaded || fontError !== null);
}
