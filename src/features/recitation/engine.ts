import { verseLabel } from '@/features/quran/labels';
import { currentLocale } from '@/locales';
import { openPlaylist } from '@/platform/audio/playlist';
import type { PlaylistStatus } from '@/platform/audio/playlist-types';
import type { DownloadFault } from '@/platform/files';

import { discardVerseFile } from './audio-cache';
import { BASMALA } from './chosen-downloads';
import type { Drill } from './drill';
import { createFeeder } from './feeder';
import { createMarker } from './marker';
import type { Cue } from './order';
import { usePreferences } from './preferences';
import type { Reciter } from './reciters';
import { arrivalAt, usePlayhead, useRecitation } from './state';

export { preparePlaylist } from '@/platform/audio/playlist';

/** One reciter sounding one drill through one playlist. Any jump closes it and starts another. */
export interface Run {
  setPlaying(playing: boolean): void;
  seek(positionMs: number): void;
  close(): void;
}

/** The run cannot go on: it failed at a track, fell asleep before one, or (null) reached the drill's end. */
export type Halt = (at: Cue | null, fault?: DownloadFault) => void;

/** Everything that decides the sound follows from the playlist's events, which a locked phone still delivers. */
export function startRun(drill: Drill, first: Cue, reciter: Reciter, halt: Halt): Run {
  const playlist = openPlaylist<Cue>({ onStatus, onFailure });
  const feeder = createFeeder(playlist, { drill, first, reciter }, (fault) => {
    // A verse further ahead gets another try at each track, and fails only when it is due.
    if (playlist.status().tag === null) halt(feeder.next(), fault);
  });
  const refresh = (): void => onStatus(playlist.status());
  const marker = createMarker(reciter, refresh);
  let heard: Cue | null | undefined;
  let described: string | undefined;
  /** The sleep timer makes the track that plays the last. */
  let sleepy = false;

  function onFailure(cue: Cue | null): void {
    if (!cue) return halt(feeder.next(), 'network');
    if (cue.kind === 'verse' || cue.kind === 'basmala')
      discardVerseFile(reciter, cue.kind === 'verse' ? cue.verse : BASMALA).catch(() => undefined);
    halt(cue, 'damaged');
  }

  function sleepIsDue({ tag, positionMs, durationMs }: PlaylistStatus<Cue>): boolean {
    const { sleep } = useRecitation.getState();
    if (!sleep || tag?.kind === 'basmala') return false;
    if (!tag) return sleepy || Date.now() >= sleep.at;
    return Date.now() + Math.max(0, durationMs - positionMs) / usePreferences.getState().speed >= sleep.at;
  }

  function describe({ verse }: Cue): void {
    const t = currentLocale();
    const title = verseLabel(t, verse);
    if (title !== described) playlist.describe({ title, artist: reciter.name[t.language] });
    described = title;
  }

  function onStatus(status: PlaylistStatus<Cue>): void {
    const { tag, state, positionMs, durationMs } = status;
    const wasSleepy = sleepy;
    sleepy = sleepIsDue(status);
    if (sleepy && (!wasSleepy || status.upcoming > 0)) feeder.rewind();
    const cue = tag ?? feeder.next();
    if (!cue) return halt(null);
    if (!tag && sleepy) return halt(cue);
    if (!sleepy && (wasSleepy || tag !== heard)) feeder.topUp();
    heard = tag;

    const before = useRecitation.getState();
    const shown = {
      ...arrivalAt(before, cue, tag !== null),
      ...marker.shadingAt(status),
      status: tag || state === 'paused' ? state : 'buffering',
    } as const;
    if (Object.entries(shown).some(([key, value]) => before[key as keyof typeof shown] !== value))
      useRecitation.setState(shown);
    usePlayhead.setState(tag ? { positionMs, durationMs } : { positionMs: 0, durationMs: 0 });
    describe(cue);
  }

  const unwatch = usePreferences.subscribe(({ speed, markWords }, before) => {
    if (speed !== before.speed) {
      playlist.setSpeed(speed);
      // The silences ahead were cut for the old speed.
      feeder.rewind();
      if (!sleepy) feeder.topUp();
    }
    if (markWords !== before.markWords) refresh();
  });

  playlist.setSpeed(usePreferences.getState().speed);
  describe(first);
  feeder.topUp();

  return {
    setPlaying: playlist.setPlaying,
    seek: playlist.seek,
    close() {
      unwatch();
      marker.close();
      feeder.close();
      playlist.close();
    },
  };
}
