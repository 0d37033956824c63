import * as z from 'zod/mini';

import { clamp } from '@/lib/numbers';
import { createSavedMap, createSavedStore } from '@/platform/saved';

import type { Dhikr } from './queries';

const progressSchema = z.object({
  /** The local day that these counts belong to. On any other day they are ignored. */
  day: z.string(),
  /** By dhikr id. One that is absent has not been started. */
  remaining: z.record(z.string(), z.int().check(z.gte(0))),
});

type Progress = Record<string, z.output<typeof progressSchema>>;
type Counted = Pick<Dhikr, 'id' | 'category' | 'repeat'>;

/** By category slug. */
export const useProgress = createSavedMap({ name: 'adhkar-progress', version: 1, item: progressSchema });

export const useLastCategory = createSavedStore({
  name: 'adhkar',
  version: 1,
  fields: { lastCategory: z._default(z.nullable(z.string()), null) },
});

function countsOn(progress: Progress, category: string, day: string): Record<string, number> {
  const saved = progress[category];
  return saved?.day === day ? saved.remaining : {};
}

export function remainingOf(progress: Progress, { id, category, repeat }: Counted, day: string): number {
  return Math.min(repeat, countsOn(progress, category, day)[id] ?? repeat);
}

export function finishedCount(progress: Progress, adhkar: Counted[], day: string): number {
  return adhkar.filter((dhikr) => remainingOf(progress, dhikr, day) === 0).length;
}

/** The first unfinished one from `start` on, or else the first that was skipped before it. */
export function nextUnfinished<Item extends Counted>(
  progress: Progress,
  adhkar: Item[],
  day: string,
  start = 0,
): Item | undefined {
  const inTurn = [...adhkar.slice(start), ...adhkar.slice(0, start)];
  return inTurn.find((dhikr) => remainingOf(progress, dhikr, day) > 0);
}

/** Moves a remaining count by -1 for a tap or 1 for its undo. Gives the new count, or null if it could not move. */
export function moveCount(dhikr: Counted, day: string, by: -1 | 1): number | null {
  const progress = useProgress.getState();
  const before = remainingOf(progress, dhikr, day);
  const after = clamp(before + by, 0, dhikr.repeat);
  if (after === before) return null;
  const remaining = { ...countsOn(progress, dhikr.category, day), [dhikr.id]: after };
  useProgress.update({ [dhikr.category]: { day, remaining } });
  return after;
}

/** Restores every count of a category, and gives a function that undoes this. */
export function resetCategory(category: string): () => void {
  const before = useProgress.getState()[category];
  useProgress.update({ [category]: undefined });
  return () => useProgress.update({ [category]: before });
}
