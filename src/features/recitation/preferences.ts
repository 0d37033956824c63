import * as z from 'zod/mini';

import { createSavedStore } from '@/platform/saved';

import { drillOptionsSchema, PLAIN_OPTIONS } from './drill';
import { DEFAULT_RECITER, reciterById, type Reciter } from './reciters';

export const Speed = { min: 0.5, max: 2, step: 0.25 } as const;

export const usePreferences = createSavedStore({
  name: 'recitation',
  version: 1,
  fields: {
    reciter: z._default(z.string(), DEFAULT_RECITER.id),
    speed: z._default(z.number().check(z.gte(Speed.min), z.lte(Speed.max)), 1),
    markWords: z._default(z.boolean(), true),
    /** What the repeat sheet last saved. */
    repeat: z._default(drillOptionsSchema, { ...PLAIN_OPTIONS, each: 3 }),
  },
});

export function useReciter(): Reciter {
  return usePreferences(({ reciter }) => reciterById(reciter));
}

export function currentReciter(): Reciter {
  return reciterById(usePreferences.getState().reciter);
}
