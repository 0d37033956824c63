// Stands in for expo-audio's playlist. It follows AudioPlaylist.kt, BaseAudioPlayer.kt and AudioPlaylist.swift,
// and plays on a clock of its own, so that JavaScript's timers can stay frozen.
import { existsSync, readFileSync } from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { memoryFiles } from './memory-files';

const FRAME = { bytes: 96, ms: 24 };

/** An MP3 of empty frames: MPEG 1, 32 kbit/s, 48 kHz. */
export function fakeMp3(durationMs) {
  const bytes = new Uint8Array(Math.round(durationMs / FRAME.ms) * FRAME.bytes);
  for (let at = 0; at < bytes.length; at += FRAME.bytes) bytes.set([0xff, 0xfb, 0x14, 0xc0], at);
  return bytes;
}

/** Null for a file that is gone. */
function durationOf(uri) {
  if (uri.startsWith('memory:')) {
    const bytes = memoryFiles.stored.get(uri.slice('memory:'.length))?.bytes;
    return bytes ? (bytes.length / FRAME.bytes) * FRAME.ms : null;
  }
  if (!existsSync(fileURLToPath(uri))) return null;
  const wav = readFileSync(fileURLToPath(uri));
  return (wav.readUInt32LE(40) / wav.readUInt32LE(28)) * 1000;
}

const initial = () => ({
  os: 'android',
  playlists: [],
  /** Each start of a track: its address, and for how long it has sounded by the clock. */
  heard: [] as { uri: string; ms: number }[],
  mostAtOnce: 0,
  longestList: 0,
  lockScreen: null,
  mode: null,
});

/** It outlives `jest.resetModules`. */
export const phone: ReturnType<typeof initial> = (globalThis.fakeAudioPhone ??= initial());

export function resetPhone(os) {
  Object.assign(phone, initial(), { os });
}

class FakePlaylist {
  sources = [];
  index = 0;
  positionMs = 0;
  durationMs = undefined;
  rate = 1;
  playWhenReady = false;
  ended = false;
  broken = false;
  released = false;
  entry = null;
  listeners = new Set();

  constructor({ sources }) {
    this.sources = [...sources];
  }

  get playing() {
    return this.playWhenReady && !this.ended && !this.broken && this.sources.length > 0;
  }
  get currentIndex() {
    return this.currentStatus.currentIndex;
  }
  get trackCount() {
    return this.currentStatus.trackCount;
  }
  get currentStatus() {
    if (this.released) throw new Error('Cannot use shared object that was already released');
    const source = this.sources[this.index];
    this.durationMs ??= source && durationOf(source.uri);
    return {
      currentIndex: this.index,
      trackCount: this.sources.length,
      currentTime: this.positionMs / 1000,
      duration: (this.durationMs ?? 0) / 1000,
      playing: this.playing,
      isBuffering: false,
      didJustFinish: false,
    };
  }
  set playbackRate(rate) {
    this.rate = Math.min(2, Math.max(0.1, rate));
  }

  addListener(name, listener) {
    if (name === 'playlistStatusUpdate') this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
  /** The payload is made now and delivered later, by when it may be stale. */
  emit(extra = {}) {
    const event = { ...this.currentStatus, ...extra };
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener(event)));
  }
  enter(index) {
    Object.assign(this, { index, positionMs: 0, durationMs: undefined, entry: null, ended: false });
    this.emit();
  }

  play() {
    this.playWhenReady = true;
    phone.mostAtOnce = Math.max(phone.mostAtOnce, sounding().length);
    this.emit();
  }
  pause() {
    this.playWhenReady = false;
    this.emit();
  }
  next() {
    if (this.index < this.sources.length - 1) this.enter(this.index + 1);
  }
  previous() {
    if (this.index > 0) this.enter(this.index - 1);
  }
  async seekTo(seconds) {
    this.positionMs = seconds * 1000;
    this.emit();
  }
  /** A list that has ended does not start again by itself. */
  add(source) {
    if (this.sources.push(source) === 1) this.enter(0);
    phone.longestList = Math.max(phone.longestList, this.sources.length);
    this.emit();
  }
  remove(index) {
    if (index < 0 || index >= this.sources.length) return;
    this.sources.splice(index, 1);
    if (index === this.index) this.enter(Math.min(index, this.sources.length - 1));
    // iOS rebuilds its queue, which restarts the current track.
    else if (index < this.index && phone.os === 'ios') this.enter(this.index - 1);
    else if (index < this.index) this.index -= 1;
    this.emit();
  }
  clear() {
    this.playWhenReady = false;
    this.sources = [];
    this.enter(0);
    if (phone.os === 'android') this.emit({ didJustFinish: true });
  }
  setActiveForLockScreen(active, metadata) {
    phone.lockScreen = active ? { playlist: this, metadata } : null;
  }
  updateLockScreenMetadata(metadata) {
    if (phone.lockScreen?.playlist === this) phone.lockScreen.metadata = metadata;
  }
  /** It does not stop the sound. */
  destroy() {
    if (phone.lockScreen?.playlist === this) phone.lockScreen = null;
  }
  release() {
    this.released = true;
  }

  msToEnd() {
    return (this.currentStatus.duration * 1000 - this.positionMs) / this.rate;
  }
  fail() {
    // iOS passes over the track; Android stops for good.
    if (phone.os === 'ios') return this.next();
    this.broken = true;
    this.emit({ error: { message: 'Source error', code: 2005 } });
  }
  sound(ms) {
    if (!this.currentStatus.duration) return this.fail();
    if (!this.entry) phone.heard.push((this.entry = { uri: this.sources[this.index].uri, ms: 0 }));
    this.entry.ms += ms;
    this.positionMs += ms * this.rate;
    if (this.msToEnd() > 0.001) return this.emit();
    if (this.index < this.sources.length - 1) return this.enter(this.index + 1);
    this.ended = true;
    this.emit({ didJustFinish: true });
  }
}

export function createAudioPlaylist(options) {
  const playlist = new FakePlaylist(options);
  phone.playlists.push(playlist);
  return playlist;
}

export async function setAudioModeAsync(mode) {
  phone.mode = mode;
}

export const sounding = () => phone.playlists.filter((playlist) => playlist.playing);

/** Lets events and downloads arrive. No timer fires. */
export async function settle() {
  await nextTurn();
}

/** Plays for a time, or until all is silent. The date moves on; no timer fires. */
export async function listen(ms = Infinity, stepMs = 1000) {
  await settle();
  for (let left = ms; left > 0 && sounding().length > 0;) {
    const step = Math.min(left, stepMs, ...sounding().map((playlist) => playlist.msToEnd()));
    jest.setSystemTime(Date.now() + Math.round(step));
    for (const playlist of sounding()) playlist.sound(step);
    left -= step;
    await settle();
  }
}
