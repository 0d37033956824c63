import { create } from 'zustand';

export type PlayStatus = 'buffering' | 'playing' | 'paused' | 'failed';

/** What the shared player's buttons do to whatever is sounding. */
export interface SoundOwner {
  kind: 'recitation' | 'stream';
  /** Pauses, resumes, or retries after a failure. */
  toggle(): void;
  /** Silences the owner at once and frees its native player. */
  stop(): void;
  previous?(): void;
  next?(): void;
}

export interface SoundState {
  status: PlayStatus;
  title: string;
  /** After a failure, its cause. */
  subtitle: string;
}

export const useNowPlaying = create<{ current: (SoundState & { owner: SoundOwner }) | null }>(() => ({
  current: null,
}));

function owns(owner: SoundOwner): boolean {
  return useNowPlaying.getState().current?.owner === owner;
}

/** Call before making a sound. It stops the previous owner, so that only one thing ever plays. */
export function claimSound(owner: SoundOwner, state: SoundState): void {
  if (!owns(owner)) useNowPlaying.getState().current?.owner.stop();
  useNowPlaying.setState({ current: { ...state, owner } });
}

/** Ignored once another owner has claimed the sound. */
export function reportSound(owner: SoundOwner, state: SoundState): void {
  if (owns(owner)) useNowPlaying.setState({ current: { ...state, owner } });
}

export function releaseSound(owner: SoundOwner): void {
  if (owns(owner)) useNowPlaying.setState({ current: null });
}
