import {
  claimSound,
  releaseSound,
  reportSound,
  type PlayStatus,
  type SoundOwner,
  type SoundState,
} from '@/features/player/now-playing';
import { clamp } from '@/lib/numbers';
import { currentLocale, onLocaleChange } from '@/locales';
import { openStream, type OpenStream, type StreamReading } from '@/platform/audio/stream';
import { contentAddress } from '@/platform/files/address';

import { statusLabel, streamSource, streamTitle } from './labels';
import { IDLE, useListened, useStream, type Stream } from './state';

/** Without sound for this long, a stream shows as buffering, and then as unavailable. */
export const HICCUP_MS = 2000;
export const SILENCE_MS = 15_000;
const SAVE_EVERY_SECONDS = 5;

const owner: SoundOwner = { kind: 'stream', toggle: toggleStream, stop: stopStream };

/** Null after a failure or the end, since no platform can restart a failed player. */
let player: OpenStream | null = null;
let timers: ReturnType<typeof setTimeout>[] = [];

function describe(stream: Stream, status: PlayStatus): SoundState {
  const t = currentLocale();
  const subtitle = status === 'failed' ? statusLabel(t, stream, status) : streamSource(t, stream);
  return { status, title: streamTitle(t, stream), subtitle };
}

function report(): void {
  const { stream, status } = useStream.getState();
  if (stream) reportSound(owner, describe(stream, status));
}

onLocaleChange(report);

function show(status: PlayStatus): void {
  if (status === useStream.getState().status) return;
  useStream.setState({ status });
  report();
}

/** Saves the position, if it is at least `distance` seconds from the saved one. */
function remember(distance = 1): void {
  const { stream, position } = useStream.getState();
  if (!stream || stream.live) return;
  const second = Math.floor(position);
  if (Math.abs(second - (useListened.getState()[stream.id]?.position ?? 0)) < distance) return;
  useListened.update({ [stream.id]: { position: second, finished: false } });
}

function stopWatching(): void {
  timers.forEach(clearTimeout);
  timers = [];
}

function watchForSilence(): void {
  stopWatching();
  timers = [setTimeout(() => show('buffering'), HICCUP_MS), setTimeout(fail, SILENCE_MS)];
}

function closePlayer(): void {
  stopWatching();
  remember();
  player?.close();
  player = null;
}

function fail(): void {
  closePlayer();
  show('failed');
}

function finish({ id }: Stream): void {
  useStream.setState({ position: 0 });
  closePlayer();
  useListened.update({ [id]: { position: 0, finished: true } });
  show('paused');
}

function rest(): void {
  stopWatching();
  remember();
  show('paused');
}

function follow(stream: Stream, reading: StreamReading): void {
  if ('position' in reading && !stream.live) {
    useStream.setState(({ duration }) => ({
      position: reading.position,
      duration: reading.duration || duration,
    }));
  }
  switch (reading.phase) {
    case 'sounding':
      watchForSilence();
      remember(SAVE_EVERY_SECONDS);
      return show('playing');
    case 'waiting':
      // A paused player loads too, which is no reason to show it as busy.
      return useStream.getState().status === 'playing' ? show('buffering') : undefined;
    case 'paused':
      return rest();
    case 'ended':
      return stream.live ? fail() : finish(stream);
    case 'failed':
      return fail();
  }
}

/** Plays a station, or a lecture from where it was left, in place of whatever is sounding. */
export function playStream(stream: Stream): void {
  closePlayer();
  const position = useListened.getState()[stream.id]?.position ?? 0;
  const state = describe(stream, 'buffering');
  claimSound(owner, state);
  useStream.setState({ stream, status: 'buffering', position, duration: stream.duration });
  watchForSilence();
  player = openStream(
    {
      url: contentAddress(stream.url),
      live: stream.live,
      startAt: position,
      title: state.title,
      artist: state.subtitle,
    },
    (reading) => follow(stream, reading),
  );
}

/** Pauses, resumes or retries. A station resumes with a new connection, so that it is live again. */
export function toggleStream(): void {
  const { stream, status } = useStream.getState();
  if (!stream) return;
  if (status === 'playing' || status === 'buffering') {
    player?.pause();
    rest();
  } else if (player && !stream.live) {
    player.play();
    watchForSilence();
    show('buffering');
  } else {
    playStream(stream);
  }
}

export function seekStream(seconds: number): void {
  const { stream, status, duration } = useStream.getState();
  if (!stream || stream.live || duration === 0) return;
  const position = clamp(seconds, 0, duration);
  useStream.setState({ position });
  remember();
  player?.seek(position);
  if (status === 'playing' || status === 'buffering') watchForSilence();
}

export function stopStream(): void {
  closePlayer();
  useStream.setState(IDLE);
  releaseSound(owner);
}
