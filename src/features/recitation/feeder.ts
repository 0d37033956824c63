import type { Playlist, Sound } from '@/platform/audio/playlist-types';
import { faultOf, type DownloadFault } from '@/platform/files';

import { openVerseFile, verseDurationMs } from './audio-cache';
import { BASMALA } from './chosen-downloads';
import type { Drill } from './drill';
import { cueAfter, type Cue } from './order';
import { usePreferences } from './preferences';
import type { Reciter } from './reciters';

/** Tracks kept ready after the one that plays. */
export const WINDOW = 8;

export interface Feeder {
  /** The first track that is not in the playlist yet; null once the drill's last is. */
  next(): Cue | null;
  /** Fills the window. After a failure it waits to be called again. */
  topUp(): void;
  /** Stops, and takes back every track after the one that plays. */
  rewind(): void;
  close(): void;
}

async function soundOf(drill: Drill, cue: Cue, reciter: Reciter, signal: AbortSignal): Promise<Sound> {
  if (cue.kind === 'basmala') return openVerseFile(reciter, BASMALA, signal);
  if (cue.kind === 'verse') return openVerseFile(reciter, cue.verse, signal);
  if (cue.kind === 'pause' && drill.pause.unit === 'lengths')
    return { silenceMs: drill.pause.amount * (await verseDurationMs(reciter, cue.verse, signal)) };
  // A silence is played at the recitation's speed, and these two are set by the clock.
  const seconds = cue.kind === 'pause' ? drill.pause.amount : drill.rest;
  return { silenceMs: seconds * 1000 * usePreferences.getState().speed };
}

/** Puts a drill's tracks in a playlist, in order, each only once its file is stored whole. */
export function createFeeder(
  playlist: Playlist<Cue>,
  { drill, first, reciter }: { drill: Drill; first: Cue; reciter: Reciter },
  onFault: (fault: DownloadFault) => void,
): Feeder {
  let next: Cue | null = first;
  let filling: AbortController | null = null;

  async function fill(signal: AbortSignal): Promise<void> {
    while (next && !signal.aborted && playlist.status().upcoming < WINDOW) {
      const cue: Cue = next;
      const sound = await soundOf(drill, cue, reciter, signal);
      if (signal.aborted) return 'release' in sound ? sound.release() : undefined;
      playlist.add(sound, cue);
      // Adding reports a status at once, which may rewind the feeder.
      if (!signal.aborted) next = cueAfter(drill, cue);
    }
  }

  function close(): void {
    filling?.abort();
    filling = null;
  }

  return {
    next: () => next,
    close,
    topUp() {
      if (filling) return;
      const controller = (filling = new AbortController());
      const finish = (fault?: DownloadFault): void => {
        if (controller.signal.aborted) return;
        filling = null;
        if (fault) onFault(fault);
      };
      fill(controller.signal).then(
        () => finish(),
        (error: unknown) => finish(faultOf(error)),
      );
    },
    rewind() {
      close();
      const last = playlist.dropUpcoming();
      if (last) next = cueAfter(drill, last);
    },
  };
}
