import type { LocalFile } from '../files/types';

/** A stored file, which the playlist releases when it drops the track, or a silence. */
export type Sound = LocalFile | { silenceMs: number };

export interface PlaylistStatus<Tag> {
  /** Null while the playlist has run dry and waits for another track. */
  tag: Tag | null;
  state: 'playing' | 'paused' | 'buffering';
  positionMs: number;
  /** 0 until it is known. */
  durationMs: number;
  /** The number of tracks after this one. */
  upcoming: number;
}

export interface PlaylistEvents<Tag> {
  /** On every change, and a few times a second while it plays. It arrives in the background too. */
  onStatus(status: PlaylistStatus<Tag>): void;
  /** A track could not be played, or (null) the playlist waited too long for one. */
  onFailure(tag: Tag | null): void;
}

export interface LockScreenText {
  title: string;
  artist: string;
}

/** A gapless queue. It starts playing and dry; a track added while it is dry starts at once. */
export interface Playlist<Tag> {
  add(sound: Sound, tag: Tag): void;
  /** Returns the last track that is left, which may have ended meanwhile. */
  dropUpcoming(): Tag | null;
  status(): PlaylistStatus<Tag>;
  setPlaying(playing: boolean): void;
  seek(positionMs: number): void;
  setSpeed(speed: number): void;
  describe(text: LockScreenText): void;
  /** Silences it at once. No event follows. */
  close(): void;
}

export interface Track<Tag> extends LocalFile {
  tag: Tag;
}

/** How long a dry playlist waits, at normal speed. */
export const PATIENCE_MS = 90_000;
/** Played tracks that are kept for the lock screen's "previous". */
export const KEPT_BEHIND = 10;
