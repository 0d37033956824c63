import { createAudioPlaylist, type AudioPlaylistStatus } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { DownloadError, type LocalFile } from '../files/types';
import { silentWav } from './playlist-silence';
import {
  KEPT_BEHIND,
  PATIENCE_MS,
  type Playlist,
  type PlaylistEvents,
  type PlaylistStatus,
  type Track,
} from './playlist-types';

export { prepareAudioSession as preparePlaylist } from './session';

const STATUS_INTERVAL_MS = 250;
const IOS_REBUILD_AT = 200;
const TRACK_START_SECONDS = 0.1;

let silences: Directory | undefined;

/** Lengths are rounded to two figures, so that few files are written. They last until the app's next start. */
function silentFile(durationMs: number): LocalFile {
  const rounded = Number(durationMs.toPrecision(2));
  if (!silences) {
    silences = new Directory(Paths.cache, 'silences');
    if (silences.exists) silences.delete();
  }
  const file = new File(silences, `${rounded}.wav`);
  try {
    silences.create({ idempotent: true });
    if (!file.exists) file.writeSync(silentWav(rounded));
  } catch {
    if (file.exists) file.delete();
    throw new DownloadError('storageFull');
  }
  return { uri: file.uri, release: () => undefined };
}

/**
 * The native list always ends with one long silence. While a download is late, it keeps the audio session, and
 * so the app, alive in the background; and neither system has to restart a list that has ended.
 */
export function openPlaylist<Tag>({ onStatus, onFailure }: PlaylistEvents<Tag>): Playlist<Tag> {
  const filler = { uri: silentFile(PATIENCE_MS).uri };
  const native = createAudioPlaylist({ sources: [filler], updateInterval: STATUS_INTERVAL_MS });
  const tracks: Track<Tag>[] = [];
  let wanted = true;
  let onLockScreen = false;

  // Events can be older than the last edit of the list, so their indexes are never used.
  function status(): PlaylistStatus<Tag> {
    const { currentIndex, currentTime, duration, playing, isBuffering } = native.currentStatus;
    return {
      tag: tracks[currentIndex]?.tag ?? null,
      state: playing ? 'playing' : isBuffering && wanted ? 'buffering' : 'paused',
      positionMs: currentTime * 1000 || 0,
      durationMs: Math.max(0, duration * 1000) || 0,
      upcoming: Math.max(0, tracks.length - 1 - currentIndex),
    };
  }

  function remove(index: number): void {
    native.remove(index);
    tracks.splice(index, 1)[0]?.release();
  }

  /** Removing a played track restarts the current one on iOS, so there it is done seldom, as a track begins. */
  function forgetPlayed(): void {
    const { currentIndex, currentTime, playing } = native.currentStatus;
    if (Platform.OS !== 'ios') {
      for (let extra = currentIndex - KEPT_BEHIND; extra > 0; extra--) remove(0);
    } else if (currentIndex >= IOS_REBUILD_AT && playing && currentTime < TRACK_START_SECONDS) {
      native.clear();
      for (const played of tracks.splice(0, currentIndex)) played.release();
      for (const { uri } of [...tracks, filler]) native.add({ uri });
      native.play();
    }
  }

  const subscription = native.addListener('playlistStatusUpdate', (event: AudioPlaylistStatus) => {
    // An event raised in the middle of an edit sees a list that `tracks` does not match yet.
    if (native.trackCount !== tracks.length + 1) return;
    forgetPlayed();
    const now = status();
    if ('error' in event || (event.didJustFinish && now.tag === null)) onFailure(now.tag);
    else onStatus(now);
  });
  native.play();

  return {
    status,
    add(sound, tag) {
      const file = 'silenceMs' in sound ? silentFile(sound.silenceMs) : sound;
      const before = status();
      // `insert` would restart the current track on iOS.
      native.add({ uri: file.uri });
      native.add(filler);
      native.remove(tracks.length);
      tracks.push({ ...file, tag });
      if (before.tag === null && before.state !== 'paused') native.play();
    },
    dropUpcoming() {
      while (tracks.length - 1 > native.currentIndex) remove(tracks.length - 1);
      return tracks.at(-1)?.tag ?? null;
    },
    setPlaying(playing) {
      wanted = playing;
      if (playing) native.play();
      else native.pause();
      onStatus(status());
    },
    seek: (positionMs) => void native.seekTo(positionMs / 1000),
    setSpeed(speed) {
      native.playbackRate = speed;
    },
    describe(text) {
      if (onLockScreen) return native.updateLockScreenMetadata(text);
      onLockScreen = true;
      native.setActiveForLockScreen(true, text, { showNextTrack: true, showPreviousTrack: true });
    },
    close() {
      subscription.remove();
      // `destroy` alone leaves the sound playing.
      native.pause();
      native.clear();
      native.destroy();
      native.release();
      for (const track of tracks.splice(0)) track.release();
    },
  };
}
