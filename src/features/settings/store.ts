import * as z from 'zod/mini';

import { ReadingSize } from '@/constants/tokens';
import { LANGUAGES, useLocale } from '@/locales';
import { createSavedStore } from '@/platform/saved';

export const NIGHT_MODES = ['off', 'on', 'auto'] as const;
export type NightMode = (typeof NIGHT_MODES)[number];

export const useSettings = createSavedStore({
  name: 'settings',
  version: 1,
  fields: {
    language: z._default(z.enum(['device', ...LANGUAGES]), 'device'),
    /** Null until chosen. */
    showTranslation: z._default(z.nullable(z.boolean()), null),
    fontSize: z._default(z.int().check(z.gte(ReadingSize.min), z.lte(ReadingSize.max)), ReadingSize.default),
    nightMode: z._default(z.enum(NIGHT_MODES), 'auto'),
  },
});

/** Translations are English, so until the user chooses they show only in the English interface. */
export function useShowTranslation(): boolean {
  const { language } = useLocale();
  return useSettings((settings) => settings.showTranslation) ?? language === 'en';
}
