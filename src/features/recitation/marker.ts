import type { Verse } from '@/lib/quran';
import type { PlaylistStatus } from '@/platform/audio/playlist-types';

import type { Cue } from './order';
import { usePreferences } from './preferences';
import type { Reciter } from './reciters';
import type { RecitationState } from './state';
import { loadTiming } from './timing-files';
import { marksAt, type Timing } from './timings';

type Shading = Pick<RecitationState, 'shaded' | 'words'>;

export interface Marker {
  shadingAt(status: PlaylistStatus<Cue>): Shading;
  close(): void;
}

/**
 * Says what to shade and mark. It calls `refresh` when timings arrive and when the next word is due. That timer
 * moves only the marker: where timers stop, nobody sees the page.
 */
export function createMarker(reciter: Reciter, refresh: () => void): Marker {
  let loaded: { verse: Verse; timing: Timing | null } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function timingOf(verse: Verse): Timing | null {
    if (loaded?.verse === verse) return loaded.timing;
    const entry: typeof loaded = (loaded = { verse, timing: null });
    void loadTiming(reciter, verse).then((timing) => {
      entry.timing = timing;
      if (timing && loaded === entry) refresh();
    });
    return null;
  }

  return {
    shadingAt({ tag: cue, state, positionMs, durationMs }) {
      clearTimeout(timer);
      // The verse stays shaded while the listener recites it back.
      if (cue?.kind !== 'verse') return { shaded: cue?.kind === 'pause' ? cue.verse : null, words: null };
      const { markWords, speed } = usePreferences.getState();
      const timing = markWords && durationMs > 0 ? timingOf(cue.verse) : null;
      const { shaded, words, untilMs } = marksAt(timing, positionMs, durationMs);
      if (state === 'playing' && untilMs < Infinity)
        timer = setTimeout(refresh, Math.max(10, (untilMs - positionMs) / speed));
      return { shaded: shaded ? cue.verse : null, words };
    },
    close() {
      clearTimeout(timer);
      loaded = null;
    },
  };
}
