import { create } from 'zustand';

import type { PlayStatus } from '@/features/player/now-playing';
import { rangeHas, type Verse } from '@/lib/quran';
import type { DownloadFault } from '@/platform/files/types';

import type { Drill } from './drill';
import type { Cue } from './order';

/** Words of a verse, counted from 0 without its pause signs. `end` is exclusive. */
export interface WordSpan {
  first: number;
  end: number;
}

export interface RecitationState {
  /** An armed drill is paused at its first track. */
  status: 'idle' | PlayStatus;
  cue: Cue | null;
  /** The verse at the playhead; during a basmala or a pause, the verse that it belongs to. */
  verse: Verse | null;
  shaded: Verse | null;
  /** The words of `shaded` that are being recited. */
  words: WordSpan | null;
  /** Null in continuous recitation. */
  drill: Drill | null;
  fault: DownloadFault | null;
  /** Recall mode: the id of the last verse that this pass has recited, and the verses tapped open in it. */
  recitedTo: number;
  uncovered: readonly Verse[];
  /** When the sleep timer runs out, and how long it was set for. */
  sleep: { at: number; minutes: number } | null;
}

export const IDLE: RecitationState = {
  status: 'idle',
  cue: null,
  verse: null,
  shaded: null,
  words: null,
  drill: null,
  fault: null,
  recitedTo: 0,
  uncovered: [],
  sleep: null,
};

export const useRecitation = create<RecitationState>(() => IDLE);

/** The place within the track. It changes often, so it has a store of its own. */
export const usePlayhead = create(() => ({ positionMs: 0, durationMs: 0 }));

/** What changes when the playhead reaches a track. Recall mode uncovers a verse only once it sounds. */
export function arrivalAt(
  before: RecitationState,
  cue: Cue,
  sounding: boolean,
): Pick<RecitationState, 'cue' | 'verse' | 'recitedTo' | 'uncovered'> {
  const recited = cue.kind === 'verse' ? sounding || cue.play > 1 : cue.kind !== 'basmala';
  return {
    cue,
    verse: cue.verse,
    recitedTo: recited ? cue.verse.id : cue.verse.id - 1,
    uncovered: cue.pass === before.cue?.pass ? before.uncovered : IDLE.uncovered,
  };
}

export function isVeiled({ drill, recitedTo, uncovered }: RecitationState, verse: Verse): boolean {
  return !!drill?.recall && rangeHas(drill, verse) && verse.id > recitedTo && !uncovered.includes(verse);
}

export function uncover(verse: Verse): void {
  useRecitation.setState(({ uncovered }) => ({ uncovered: [...uncovered, verse] }));
}
