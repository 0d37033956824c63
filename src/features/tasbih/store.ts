import * as z from 'zod/mini';
import { useShallow } from 'zustand/react/shallow';

import { foldText } from '@/lib/fold';
import { vibrate } from '@/platform/haptics';
import { createSavedMap, createSavedStore } from '@/platform/saved';

import { carryRounds, counterSchema, MAX_PHRASE_LENGTH, NEW_COUNTER, type Counter } from './counter';
import { BUILT_IN_PHRASES, withOwnPhrases, type Phrase } from './phrases';

/** One counter for each phrase that has been used, by the phrase's key. */
export const useCounters = createSavedMap({ name: 'tasbih-counters', version: 1, item: counterSchema });

const useChoice = createSavedStore({
  name: 'tasbih',
  version: 1,
  fields: { current: z._default(z.string(), BUILT_IN_PHRASES[0].key) },
});

function ownPhrases(counters: Record<string, Counter>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(counters).flatMap(([key, { phrase }]) => (phrase ? [[key, phrase]] : [])),
  );
}

/** It does not change on a tap, so only what shows the count is drawn again. */
export function usePhrases(): Phrase[] {
  return withOwnPhrases(useCounters(useShallow(ownPhrases)));
}

export function useCurrentPhrase(): Phrase {
  const current = useChoice((choice) => choice.current);
  return usePhrases().find(({ key }) => key === current) ?? BUILT_IN_PHRASES[0];
}

export function useCounter(key: string): Counter {
  return useCounters((counters) => counters[key] ?? NEW_COUNTER);
}

export function useCounterField(key: string, field: 'count' | 'target' | 'rounds'): number {
  return useCounters((counters) => (counters[key] ?? NEW_COUNTER)[field]);
}

export function choosePhrase(key: string): void {
  useChoice.update({ current: key });
}

function change(key: string, patch: (counter: Counter) => Partial<Counter>): void {
  useCounters.update((counters) => {
    const counter = counters[key] ?? NEW_COUNTER;
    return { [key]: carryRounds({ ...counter, ...patch(counter), updatedAt: Date.now() }) };
  });
}

export function tap(key: string): void {
  change(key, ({ count }) => ({ count: count + 1 }));
  if (useCounters.getState()[key]?.count === 0) vibrate();
}

export function setTarget(key: string, target: number): void {
  change(key, () => ({ target }));
}

export function resetCounter(key: string): void {
  change(key, () => ({ count: 0, rounds: 0 }));
}

/** Gives a function that undoes the removal. */
export function removeCounter(key: string): () => void {
  const removed = useCounters.getState()[key];
  useCounters.update({ [key]: undefined });
  return () => useCounters.update({ [key]: removed });
}

/** Makes typed words the current phrase. Words that already have a counter, whatever their vowels, return to it. */
export function addPhrase(typed: string): 'empty' | 'tooLong' | null {
  const phrase = typed.replace(/\s+/g, ' ').trim();
  if (phrase.length > MAX_PHRASE_LENGTH) return 'tooLong';
  const folded = foldText(phrase);
  if (!folded) return 'empty';
  const known = withOwnPhrases(ownPhrases(useCounters.getState())).find(
    ({ text }) => foldText(text) === folded,
  );
  const key = known?.key ?? `own:${folded}`;
  if (!known) change(key, () => ({ phrase }));
  choosePhrase(key);
  return null;
}
