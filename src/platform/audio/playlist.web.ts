import type { LocalFile } from '../files/types';
import { silentWav } from './playlist-silence';
import {
  KEPT_BEHIND,
  PATIENCE_MS,
  type Playlist,
  type PlaylistEvents,
  type PlaylistStatus,
  type Track,
} from './playlist-types';

/** An element takes a little longer than this from `play()` to its first sample. */
const HEAD_START_MS = 60;

export async function preparePlaylist(): Promise<void> {}

function silentFile(durationMs: number): LocalFile {
  const uri = URL.createObjectURL(new Blob([silentWav(durationMs)], { type: 'audio/wav' }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

/**
 * Two audio elements take turns: while one plays, the other holds the next track, decoded and ready.
 * expo-audio's web playlist costs about 100 ms a track and hides failures.
 */
export function openPlaylist<Tag>({ onStatus, onFailure }: PlaylistEvents<Tag>): Playlist<Tag> {
  const tracks: Track<Tag>[] = [];
  const loaded = new Map<Track<Tag>, HTMLAudioElement>();
  const listening = new AbortController();
  const session: MediaSession | undefined = navigator.mediaSession;
  let index = 0;
  let wanted = true;
  let speed = 1;
  let headStart: ReturnType<typeof setTimeout> | undefined;
  let patience: ReturnType<typeof setTimeout> | undefined;

  function current(): HTMLAudioElement | undefined {
    const track = tracks[index];
    return track && loaded.get(track);
  }

  function status(): PlaylistStatus<Tag> {
    const audio = current();
    const ready = audio && audio.readyState >= audio.HAVE_CURRENT_DATA;
    return {
      tag: tracks[index]?.tag ?? null,
      state: !wanted ? 'paused' : ready || audio?.seeking ? 'playing' : 'buffering',
      positionMs: (audio?.currentTime ?? 0) * 1000,
      durationMs: (audio?.duration ?? 0) * 1000 || 0,
      upcoming: Math.max(0, tracks.length - 1 - index),
    };
  }

  function report(): void {
    if (!listening.signal.aborted) onStatus(status());
  }

  function load(track: Track<Tag>): HTMLAudioElement {
    const audio = loaded.get(track) ?? new Audio(track.uri);
    if (loaded.has(track)) return audio;
    loaded.set(track, audio);
    audio.playbackRate = speed;
    const whileCurrent = (type: string, act: () => void): void =>
      audio.addEventListener(type, () => audio === current() && act(), { signal: listening.signal });
    whileCurrent('ended', () => goTo(index + 1));
    whileCurrent('error', () => onFailure(track.tag));
    // The system also pauses and resumes elements: for a call, or when headphones are pulled.
    for (const type of ['play', 'pause']) whileCurrent(type, () => followSystem(audio));
    for (const type of ['playing', 'timeupdate', 'loadeddata']) whileCurrent(type, report);
    whileCurrent('timeupdate', () => planHeadStart(audio));
    return audio;
  }

  function following(): HTMLAudioElement | undefined {
    const track = tracks[index + 1];
    return track && loaded.get(track);
  }

  /** Starts the next element so that it sounds as this one ends. If the timer is late, "ended" starts it. */
  function planHeadStart(audio: HTMLAudioElement): void {
    clearTimeout(headStart);
    if (audio.paused || !audio.duration) return;
    const leftMs = ((audio.duration - audio.currentTime) * 1000) / speed;
    // A refusal comes again, and is handled, when the track's turn comes.
    headStart = setTimeout(
      () =>
        following()
          ?.play()
          .catch(() => undefined),
      leftMs - HEAD_START_MS,
    );
  }

  function cancelHeadStart(): void {
    clearTimeout(headStart);
    const next = following();
    if (!next || next.paused) return;
    next.pause();
    next.currentTime = 0;
  }

  function followSystem(audio: HTMLAudioElement): void {
    if (audio.ended) return;
    if (audio.paused) cancelHeadStart();
    wanted = !audio.paused;
    report();
  }

  function keepLoaded(needed: Track<Tag>[]): void {
    for (const [track, audio] of loaded) {
      if (needed.includes(track)) continue;
      loaded.delete(track);
      audio.pause();
      audio.removeAttribute('src');
      audio.load();
    }
    needed.forEach(load);
  }

  function applyWanted(): void {
    const track = tracks[index];
    clearTimeout(patience);
    if (!wanted) return current()?.pause();
    if (!track) return void (patience = setTimeout(() => onFailure(null), PATIENCE_MS));
    const audio = load(track);
    audio.play().catch(({ name }: Error) => {
      if (audio !== current() || name === 'AbortError') return;
      if (name === 'NotAllowedError') setPlaying(false);
      else onFailure(track.tag);
    });
  }

  function goTo(target: number): void {
    clearTimeout(headStart);
    const left = current();
    if (left && !left.ended) {
      left.pause();
      left.currentTime = 0;
    }
    index = target;
    applyWanted();
    keepLoaded(tracks.slice(index, index + 2));
    for (; index > KEPT_BEHIND; index--) tracks.shift()?.release();
    report();
  }

  function setPlaying(playing: boolean): void {
    wanted = playing;
    cancelHeadStart();
    applyWanted();
    report();
  }

  const actions: [MediaSessionAction, () => void][] = [
    ['play', () => setPlaying(true)],
    ['pause', () => setPlaying(false)],
    ['nexttrack', () => index < tracks.length && goTo(index + 1)],
    ['previoustrack', () => index > 0 && goTo(index - 1)],
  ];
  for (const [action, handler] of actions) session?.setActionHandler(action, handler);
  applyWanted();

  return {
    status,
    setPlaying,
    add(sound, tag) {
      tracks.push({ ...('silenceMs' in sound ? silentFile(sound.silenceMs) : sound), tag });
      if (index === tracks.length - 1) goTo(index);
      else keepLoaded(tracks.slice(index, index + 2));
    },
    dropUpcoming() {
      keepLoaded(tracks.slice(index, index + 1));
      for (const track of tracks.splice(index + 1)) track.release();
      return tracks.at(-1)?.tag ?? null;
    },
    seek(positionMs) {
      cancelHeadStart();
      const audio = current();
      if (audio) audio.currentTime = positionMs / 1000;
    },
    setSpeed(next) {
      speed = next;
      cancelHeadStart();
      for (const audio of loaded.values()) audio.playbackRate = next;
    },
    describe(text) {
      if (session) session.metadata = new MediaMetadata(text);
    },
    close() {
      listening.abort();
      clearTimeout(headStart);
      clearTimeout(patience);
      keepLoaded([]);
      for (const track of tracks.splice(0)) track.release();
      for (const [action] of actions) session?.setActionHandler(action, null);
      if (session) session.metadata = null;
    },
  };
}
