import { create } from 'zustand';

import type { Strings } from './en';

export const LANGUAGES = ['ar', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Direction = 'ltr' | 'rtl';

/** The strings of the language in use, with what formatting needs to know about it. */
export type Locale = Strings & { language: Language; direction: Direction };

const useLocaleStore = create<{ locale: Locale | null }>(() => ({ locale: null }));

let wanted: Language | undefined;

/** Fetches only the language asked for. If calls overlap, the last one wins. */
export async function loadLocale(language: Language): Promise<void> {
  wanted = language;
  const { strings } = await (language === 'ar' ? import('./ar') : import('./en'));
  if (wanted !== language || useLocaleStore.getState().locale?.language === language) return;
  useLocaleStore.setState({ locale: { ...strings, language, direction: language === 'ar' ? 'rtl' : 'ltr' } });
}

function loaded({ locale }: { locale: Locale | null }): Locale {
  if (!locale) throw new Error('No language is loaded yet');
  return locale;
}

export function useLocale(): Locale {
  return useLocaleStore(loaded);
}

/** For code outside React, such as notifications and lock-screen titles. */
export function currentLocale(): Locale {
  return loaded(useLocaleStore.getState());
}

export function useHasLocale(): boolean {
  return useLocaleStore(({ locale }) => locale !== null);
}

export function onLocaleChange(callback: () => void): () => void {
  return useLocaleStore.subscribe(callback);
}
