import * as z from 'zod/mini';

import { createSavedStore } from '@/platform/saved';

export const PAGE_VIEWS = ['image', 'text', 'translation'] as const;
export type PageView = (typeof PAGE_VIEWS)[number];

/** The night ink's strength in percent. At the least it still has a contrast of 4.5. */
export const Brightness = { min: 50, default: 90, max: 100 } as const;

export const useReaderPreferences = createSavedStore({
  name: 'mushaf',
  version: 1,
  fields: {
    view: z._default(z.enum(PAGE_VIEWS), 'image'),
    nightBrightness: z._default(
      z.int().check(z.gte(Brightness.min), z.lte(Brightness.max)),
      Brightness.default,
    ),
    /** A download of all pages was started, and neither paused nor finished. */
    downloadingAll: z._default(z.boolean(), false),
  },
});
