import {
  claimSound,
  releaseSound,
  reportSound,
  type SoundOwner,
  type SoundState,
} from '@/features/player/now-playing';
import { verseLabel } from '@/features/quran/labels';
import type { Verse } from '@/lib/quran';
import { currentLocale } from '@/locales';
import type { DownloadFault } from '@/platform/files/types';

import { WHOLE_QURAN, type Drill } from './drill';
import { drillHref } from './drill-link';
import type { Run } from './engine';
import { drillPlaceLabel } from './labels';
import { cueAt, nextVerseCue, previousVerseCue, type Cue } from './order';
import { currentReciter, usePreferences } from './preferences';
import { savedDrill, saveDrill } from './saved-drill';
import { IDLE, usePlayhead, useRecitation, type RecitationState } from './state';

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
  const samePass = drill === before.drill && cue.pass === before.cue?.pass;
  usePlayhead.setState({ positionMs: 0, durationMs: 0 });
  useRecitation.setState({
    status,
    fault,
    drill,
    cue,
    verse: cue.verse,
    shaded: null,
    words: null,
    recitedTo: cue.verse.id - 1,
    uncovered: samePass ? before.uncovered : [],
  });
  const state = soundState(useRecitation.getState());
  if (state) claimSound(owner, state);
}

function play(drill: Drill | null, cue: Cue): void {
  moveTo(drill, cue, 'buffering');
  const mine = request;
  const halt = (at: Cue | null, fault?: DownloadFault): void => {
    if (mine !== request) return;
    if (at) moveTo(drill, at, fault ? 'failed' : 'paused', fault);
    else stopRecitation();
  };
  import('./engine')
    .then(({ startRun }) => {
      if (mine === request) run = startRun(drill ?? WHOLE_QURAN, cue, currentReciter(), halt);
    })
    .catch(() => halt(cue, 'network'));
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
  const { status, drill, cue } = useRecitation.getState();
  if (!cue) return;
  const sounding = status === 'playing' || status === 'buffering';
  if (run) run.setPlaying(!sounding);
  else if (sounding) moveTo(drill, cue, 'paused');
  else play(drill, cue);
}

/** Recites from a verse to the end of the Quran, ending any drill. */
export function playFrom(verse: Verse): void {
  play(null, cueAt(verse));
}

/** Pauses, resumes, retries or starts the armed drill. With nothing under way, it recites from the verse. */
export function togglePlay(verseIfIdle: Verse): void {
  if (useRecitation.getState().status === 'idle') playFrom(verseIfIdle);
  else toggle();
}

export function startDrill(drill: Drill): void {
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
  const { drill, cue, status } = state;
  const moved = cue !== before.cue || drill !== before.drill;
  if (moved && (drill || before.drill || cue)) saveDrill(drill && cue && { drill, cue });
  if (moved || status !== before.status) report();
});

usePreferences.subscribe(({ reciter }, before) => {
  const { cue } = useRecitation.getState();
  if (cue && reciter !== before.reciter) continueAt(cue);
});
