import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { ReadingSizeContext, ReducedMotionContext, SchemeContext } from '@/components/appearance';
import { DirectedView } from '@/components/ui/direction';
import { Palettes } from '@/constants/colors';
import { useSettings } from '@/features/settings/store';
import { useLocale } from '@/locales';

import { useSchemeSetting } from './use-scheme-setting';

function useSystemReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

/** Gives everything below it the theme, the font size and the direction of the language. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const scheme = useSchemeSetting();
  const fontSize = useSettings((settings) => settings.fontSize);
  const reducedMotion = useSystemReducedMotion();
  const { language, direction, common } = useLocale();
  const { page } = Palettes[scheme];
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.title = common.appName;
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = scheme;
  }, [common, language, scheme]);

  return (
    <SchemeContext value={scheme}>
      <ReadingSizeContext value={fontSize}>
        <ReducedMotionContext value={reducedMotion}>
          <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
            <LocaleProvider direction={direction}>
              <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
              <DirectedView direction={direction} style={[styles.fill, { backgroundColor: page }]}>
                {children}
              </DirectedView>
            </LocaleProvider>
          </ThemeProvider>
        </ReducedMotionContext>
      </ReadingSizeContext>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
