import * as z from 'zod/mini';

import { partRange, type VerseRange } from '@/lib/quran';

export const MAX_REPEATS = 20;
export const MAX_PAUSE_SECONDS = 60;
export const MAX_PAUSE_LENGTHS = 3;

const repeats = z.int().check(z.gte(1), z.lte(MAX_REPEATS));
const seconds = z.int().check(z.gte(0), z.lte(MAX_PAUSE_SECONDS));

export const drillOptionsSchema = z.object({
  /** Plays of each verse, in all. */
  each: repeats,
  /** Passes through the range, in all. */
  loops: z.union([repeats, z.literal('endless')]),
  /** The silence after each play: fixed, or a multiple of the verse's length. */
  pause: z.union([
    z.object({ unit: z.literal('seconds'), amount: seconds }),
    z.object({ unit: z.literal('lengths'), amount: z.number().check(z.gte(0.5), z.lte(MAX_PAUSE_LENGTHS)) }),
  ]),
  /** Seconds of silence between passes. */
  rest: seconds,
  buildUp: z.boolean(),
  recall: z.boolean(),
});

export type DrillOptions = z.output<typeof drillOptionsSchema>;
export type Drill = VerseRange & DrillOptions;

export const PLAIN_OPTIONS: DrillOptions = {
  each: 1,
  loops: 1,
  pause: { unit: 'seconds', amount: 0 },
  rest: 0,
  buildUp: false,
  recall: false,
};

/** Continuous recitation is this drill, entered at any verse. */
export const WHOLE_QURAN: Drill = {
  ...PLAIN_OPTIONS,
  from: partRange('surah', 1).from,
  to: partRange('surah', 114).to,
};
