import {
  claimSound,
  releaseSound,
  reportSound,
  type SoundOwner,
  type SoundState,
} from '@/features/player/now-playing';
import { verseLabel } from '@/features/quran/labels';
import { recordPlace } from '@/features/quran/places';
import type { Verse } from '@/lib/quran';
import { currentLocale, onLocaleChange } from '@/locales';
import { faultOf, type DownloadFault } from '@/platform/files/types';

import { WHOLE_QURAN, type Drill } from './drill';
import { drillHref } from './drill-link';
import type { Halt, Run } from './engine';
import { drillPlaceLabel } from './labels';
import { cueAfter, cueAt, nextVerseCue, previousVerseCue, type Cue } from './order';
import { currentReciter, usePreferences } from './preferences';
import { noteRetry } from './ragged-ends';
import { savedDrill, saveDrill } from './saved-drill';
import { arrivalAt, IDLE, usePlayhead, useRecitation, type RecitationState } from './state';

const owner: SoundOwner = {
  kind: 'recitation',
  toggle,
  stop: stopRecitation,
  previous: () => skip(previousVerseCue),
  next: () => skip(nextVerseCue),
};

let run: Run | null = null;
/** Counts the runs asked for, so that one which was still loading when it was replaced never starts. */
let request = 0;

/** The last verse heard in this listening: the reading position moves on from it. */
let lastHeard: Verse | null = null;
let silentSince = 0;

const isSounding = ({ status }: RecitationState): boolean => status === 'playing' || status === 'buffering';

function silence(): void {
  request += 1;
  run?.close();
  run = null;
}

function soundState({ status, cue, drill, fault }: RecitationState): SoundState | null {
  if (status === 'idle' || !cue) return null;
  const t = currentLocale();
  const place = drill && drillPlaceLabel(t, drill, cue);
  const subtitle = fault ? t.common.downloadFault[fault] : place || currentReciter().name[t.language];
  return { status, title: verseLabel(t, cue.verse), subtitle };
}

function report(): void {
  const state = soundState(useRecitation.getState());
  if (state) reportSound(owner, state);
}

/** Silences what was sounding and puts the playhead at the start of a track. */
function moveTo(
  drill: Drill | null,
  cue: Cue,
  status: 'paused' | 'buffering' | 'failed',
  fault: DownloadFault | null = null,
): void {
  silence();
  const before = useRecitation.getState();
  const arrival = arrivalAt(drill === before.drill ? before : IDLE, cue, false);
  usePlayhead.setState({ positionMs: 0, durationMs: 0 });
  useRecitation.setState({ ...arrival, status, fault, drill, shaded: null, words: null });
  const state = soundState(useRecitation.getState());
  if (state) claimSound(owner, state);
}

function play(drill: Drill | null, cue: Cue): void {
  // Nobody who presses play wants to wait through a silence first.
  if (drill && (cue.kind === 'pause' || cue.kind === 'rest')) {
    const next = cueAfter(drill, cue);
    return next ? play(drill, next) : stopRecitation();
  }
  moveTo(drill, cue, 'buffering');
  const mine = request;
  const halt: Halt = (at, fault) => {
    if (mine !== request) return;
    if (!at) return stopRecitation();
    moveTo(drill, at, fault ? 'failed' : 'paused', fault);
    if (!fault) setSleepTimer(null);
  };
  import('./engine')
    .then(async ({ preparePlaylist, startRun }) => {
      await preparePlaylist();
      if (mine === request) run = startRun(drill ?? WHOLE_QURAN, cue, currentReciter(), halt);
    })
    .catch((error: unknown) => halt(cue, faultOf(error)));
}

/** Goes to a track, playing only if the recitation was not paused. */
function continueAt(cue: Cue): void {
  const { drill, status } = useRecitation.getState();
  if (status === 'paused') moveTo(drill, cue, 'paused');
  else play(drill, cue);
}

function skip(find: (drill: Drill, cue: Cue) => Cue | null): void {
  const { drill, cue } = useRecitation.getState();
  const target = cue && find(drill ?? WHOLE_QURAN, cue);
  if (target) continueAt(target);
}

function toggle(): void {
  const { drill, cue, fault } = useRecitation.getState();
  if (!cue) return;
  noteRetry(currentReciter(), fault);
  const sounding = isSounding(useRecitation.getState());
  if (run) run.setPlaying(!sounding);
  else if (sounding) moveTo(drill, cue, 'paused');
  else play(drill, cue);
}

/** Loads the engine ahead of the first tap, and before a browser may go offline. `play` reports a failure. */
export function prepareRecitation(): void {
  import('./engine').catch(() => undefined);
}

/** Recites from a verse to the end of the Quran, ending any drill. */
export function playFrom(verse: Verse): void {
  lastHeard = null;
  play(null, cueAt(verse));
}

/** Pauses, resumes, retries or starts the armed drill. With nothing under way, it recites from the verse. */
export function togglePlay(verseIfIdle: Verse): void {
  if (useRecitation.getState().status === 'idle') playFrom(verseIfIdle);
  else toggle();
}

export function startDrill(drill: Drill): void {
  lastHeard = null;
  play(drill, cueAt(drill.from));
}

/** Brings back, paused, the drill that was under way when the app last closed. Call it once saved state has loaded. */
export function restoreDrill(): void {
  const place = useRecitation.getState().status === 'idle' ? savedDrill() : null;
  if (place) moveTo(place.drill, place.cue, 'paused');
}

/** Makes a drill ready for the play button. The drill that is already under way keeps its place. */
export function armDrill(drill: Drill): void {
  restoreDrill();
  const current = useRecitation.getState().drill;
  if (!current || drillHref(current) !== drillHref(drill)) moveTo(drill, cueAt(drill.from), 'paused');
}

export function stopRecitation(): void {
  silence();
  lastHeard = null;
  useRecitation.setState(IDLE);
  releaseSound(owner);
}

export function skipVerse(direction: 'previous' | 'next'): void {
  owner[direction]?.();
}

export function seekTo(positionMs: number): void {
  run?.seek(positionMs);
}

export function setSleepTimer(minutes: number | null): void {
  useRecitation.setState({ sleep: minutes ? { minutes, at: Date.now() + minutes * 60_000 } : null });
}

useRecitation.subscribe((state, before) => {
  const { drill, cue, status, shaded, sleep } = state;
  const moved = cue !== before.cue || drill !== before.drill;
  if (moved) saveDrill(drill && cue && { drill, cue });
  if (moved || status !== before.status) report();
  if (shaded && shaded !== lastHeard) {
    recordPlace(shaded, lastHeard ? { fromPage: lastHeard.page } : 'opened');
    lastHeard = shaded;
  }
  if (isSounding(state) === isSounding(before)) return;
  if (!isSounding(state)) silentSince = Date.now();
  // A timer that ran out during a pause has done its work.
  else if (sleep && sleep.at > silentSince && sleep.at <= Date.now()) setSleepTimer(null);
});

onLocaleChange(report);

usePreferences.subscribe(({ reciter }, before) => {
  const { cue } = useRecitation.getState();
  if (cue && reciter !== before.reciter) continueAt(cue);
});
