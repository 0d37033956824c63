import * as z from 'zod/mini';

export const TARGET = { min: 1, max: 10_000, presets: [33, 99, 100] } as const;
export const MAX_PHRASE_LENGTH = 120;

const whole = z.int().check(z.gte(0));

export const counterSchema = z.object({
  /** The user's own words. A built-in phrase is named by the counter's key instead. */
  phrase: z.optional(z.string()),
  count: whole,
  target: z.int().check(z.gte(TARGET.min), z.lte(TARGET.max)),
  rounds: whole,
  updatedAt: z.number(),
});

export type Counter = z.output<typeof counterSchema>;

export const NEW_COUNTER: Counter = { count: 0, target: TARGET.presets[0], rounds: 0, updatedAt: 0 };

/** A count that has reached its target becomes rounds, so that lowering the target loses no tap. */
export function carryRounds(counter: Counter): Counter {
  const { count, target, rounds } = counter;
  return { ...counter, count: count % target, rounds: rounds + Math.floor(count / target) };
}
