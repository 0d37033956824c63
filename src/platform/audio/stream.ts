import { createAudioPlayer, type AudioStatus } from 'expo-audio';

import { prepareAudioSession } from './session';

export const SKIP_SECONDS = 15;

export interface StreamRequest {
  url: string;
  live: boolean;
  /** In seconds, as are all times here. */
  startAt: number;
  title: string;
  artist: string;
}

export type StreamReading =
  | { phase: 'waiting' | 'ended' | 'failed' }
  /** The duration is 0 where it is unknown. */
  | { phase: 'sounding' | 'paused'; position: number; duration: number };

export interface OpenStream {
  play(): void;
  pause(): void;
  seek(position: number): void;
  /** Silences it and frees the player. No reading follows. */
  close(): void;
}

/**
 * Plays one address, with lock-screen controls. Readings come twice a second while it sounds, and on most
 * changes, but a browser reports no stall and iOS no cut connection: the caller must notice silence.
 */
export function openStream(request: StreamRequest, onReading: (reading: StreamReading) => void): OpenStream {
  const { url, live, title, artist } = request;
  const player = createAudioPlayer({ uri: url }, { updateInterval: 500 });
  let closed = false;
  let sessionReady = false;
  let wanted = true;
  let loaded = false;
  /** Where the player is on its way to. Until it is there, its own position is the wrong one. */
  let target = request.startAt > 0 ? request.startAt : null;
  // It plays while it loads, since a browser may load nothing otherwise, so the start must not be heard.
  player.muted = target !== null;

  const fail = (): void => void (closed || onReading({ phase: 'failed' }));

  function seekTo(position: number): void {
    // Without tolerances, iOS may land anywhere.
    player.seekTo(position, 0, 0).then(() => {
      if (closed || target !== position) return;
      target = null;
      player.muted = false;
    }, fail);
  }

  function read({ error, didJustFinish, playing, isBuffering, ...status }: AudioStatus): StreamReading {
    if (error) return { phase: 'failed' };
    if (didJustFinish) return { phase: 'ended' };
    if (!sessionReady || target !== null || isBuffering) return { phase: 'waiting' };
    // In a browser, only `paused` tells a pause from a wait for data.
    if (!playing && !player.paused) return { phase: 'waiting' };
    return {
      phase: playing ? 'sounding' : 'paused',
      position: status.currentTime,
      duration: status.duration,
    };
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (closed) return;
    // iOS cannot seek in an item that is not ready.
    if (status.isLoaded && !loaded && target !== null) seekTo(target);
    loaded ||= status.isLoaded;
    onReading(read(status));
  });

  prepareAudioSession()
    .then(() => {
      if (closed) return;
      sessionReady = true;
      player.setActiveForLockScreen(
        true,
        { title, artist },
        {
          isLiveStream: live,
          showSeekBackward: !live,
          showSeekForward: !live,
          seekBackwardIntervalSeconds: SKIP_SECONDS,
          seekForwardIntervalSeconds: SKIP_SECONDS,
        },
      );
      if (wanted) player.play();
    })
    .catch(fail);

  return {
    play() {
      wanted = true;
      if (sessionReady) player.play();
    },
    pause() {
      wanted = false;
      player.pause();
    },
    seek(position) {
      target = position;
      if (loaded) seekTo(position);
      else player.muted = true;
    },
    close() {
      closed = true;
      subscription.remove();
      player.pause();
      // Android releases later, and would then take the lock screen from whatever plays next.
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
  };
}
