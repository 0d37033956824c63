import * as z from 'zod/mini';

import type { WordSpan } from './state';

const whole = z.int().check(z.gte(0));
const place = z.object({ surah: whole, ayah: whole });
const spanEntry = z.object({ startMs: z.number(), endMs: z.number() });
const wordsEntry = z.object({ segments: z.array(z.tuple([whole, whole, z.number(), z.number()])) });

/** Aligners round, and decoders disagree about a file's end by a few frames. */
const SLACK_MS = 500;

interface Span {
  startMs: number;
  endMs: number;
}

/** Times within a verse's own file. */
export type Timing = { verse: Span; words?: undefined } | { verse?: undefined; words: (Span & WordSpan)[] };

/** A file's entries by verse key. Each is checked only when its verse plays, so a bad one costs nothing else. */
export function indexTimings(json: unknown): Map<string, unknown> {
  const index = new Map<string, unknown>();
  for (const entry of z.array(z.unknown()).parse(json)) {
    const { data } = place.safeParse(entry);
    if (data) index.set(`${data.surah}:${data.ayah}`, entry);
  }
  return index;
}

const lasts = ({ startMs, endMs }: Span): boolean => endMs > startMs;

/** Reads an entry of either format. Null unless it fits a verse of so many words. */
export function readTiming(entry: unknown, wordCount: number): Timing | null {
  const verse = spanEntry.safeParse(entry).data;
  if (verse) return lasts(verse) ? { verse } : null;
  const segments = wordsEntry.safeParse(entry).data?.segments ?? [];
  if (Math.max(...segments.map(([, end]) => end)) !== wordCount) return null;
  const words = segments
    .map(([first, end, startMs, endMs]) => ({ first, end, startMs, endMs }))
    .filter((word) => lasts(word) && word.end > word.first)
    .sort((a, b) => a.startMs - b.startMs);
  return { words };
}

export interface Marks {
  shaded: boolean;
  words: WordSpan | null;
  /** The position at which they next change. */
  untilMs: number;
}

/** What to mark at a position. A timing that outlasts the file was made for another recording, and is ignored. */
export function marksAt(timing: Timing | null, positionMs: number, durationMs: number): Marks {
  const endMs = (timing?.verse ?? timing?.words.at(-1))?.endMs ?? Infinity;
  if (!timing || endMs > durationMs + SLACK_MS) return { shaded: true, words: null, untilMs: Infinity };
  if (positionMs >= endMs) return { shaded: !timing.verse, words: null, untilMs: Infinity };
  if (timing.verse) {
    const shaded = positionMs >= timing.verse.startMs;
    return { shaded, words: null, untilMs: shaded ? endMs : timing.verse.startMs };
  }
  // A word stays marked through the breath that follows it.
  const index = timing.words.findLastIndex(({ startMs }) => startMs <= positionMs);
  return {
    shaded: true,
    words: timing.words[index] ?? null,
    untilMs: timing.words[index + 1]?.startMs ?? endMs,
  };
}
