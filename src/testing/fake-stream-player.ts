// expo-audio's AudioPlayer, as its sources describe it: AudioPlayer.kt, BaseAudioPlayer.kt and AudioModule.kt for
// Android, AudioPlayer.swift and AudioModule.swift for iOS. Time moves with jest's fake timers.

export const device = {
  os: 'android',
  players: [],
  mode: null,
  lockScreen: null,
  reset(os) {
    Object.assign(this, { os, players: [], mode: null, lockScreen: null });
  },
};

class FakePlayer {
  muted = false;
  released = false;
  /** The seconds of the recording that came out of the speaker. */
  heard = [];
  private state = 'buffering';
  private wantsToPlay = false;
  /** Android's `intendedPlayingState`: what it calls `playing` while it buffers. */
  private intended = false;
  private itemReady = false;
  private time = 0;
  private duration = 0;
  private listeners = new Set();
  private ticker;

  constructor(
    readonly uri,
    updateInterval,
  ) {
    this.ticker = setInterval(() => this.tick(updateInterval / 1000), updateInterval);
    if (device.os === 'android') this.emit();
  }

  get sounding() {
    return this.wantsToPlay && this.state === 'ready';
  }

  /** Android counts buffering as paused; iOS looks only at the rate. */
  get paused() {
    this.mustBeAlive();
    return device.os === 'android' ? !this.sounding : !this.wantsToPlay;
  }

  addListener(_event, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play() {
    this.mustBeAlive();
    this.change(() => (this.wantsToPlay = true));
  }

  /** Also what a call, pulled headphones and the lock screen do. */
  pause() {
    this.mustBeAlive();
    this.change(() => (this.wantsToPlay = false));
  }

  async seekTo(seconds, before, after) {
    this.mustBeAlive();
    if (device.os === 'ios' && !this.itemReady) throw new Error('The item is not ready to play');
    await new Promise((resolve) => setTimeout(resolve, 600));
    // iOS's default tolerance is infinite.
    const loose = device.os === 'ios' && (before === undefined || after === undefined);
    this.time = loose ? 0 : seconds;
    this.emit();
  }

  setActiveForLockScreen(active, metadata, options) {
    this.mustBeAlive();
    this.onLockScreen = active;
    device.lockScreen = active ? { ...metadata, ...options } : null;
  }

  clearLockScreenControls() {
    if (this.onLockScreen) this.setActiveForLockScreen(false);
  }

  /** Only forgets the player: the sound goes on. */
  remove() {}

  release() {
    this.released = true;
    // Android posts this to the main thread, and clears the lock screen whoever holds it by then.
    const free = () => {
      clearInterval(this.ticker);
      this.wantsToPlay = false;
      if (this.onLockScreen) device.lockScreen = null;
    };
    if (device.os === 'android') setTimeout(free, 10);
    else free();
  }

  /** The server's part: enough has arrived to play. A live stream has no duration. */
  arrive(duration = this.duration) {
    const first = !this.itemReady;
    this.change(() => Object.assign(this, { state: 'ready', itemReady: true, duration }));
    if (device.os === 'android' || first) this.emit();
  }

  stall() {
    this.change(() => (this.state = 'buffering'));
    if (device.os === 'android') this.emit();
  }

  /** iOS reports only an item that never became ready. A connection cut later just stalls it. */
  cut() {
    if (device.os === 'ios' && this.itemReady) return this.stall();
    this.state = 'idle';
    this.emit({ error: 'Source error' });
    this.emit();
  }

  end() {
    this.state = 'ended';
    this.emit({ didJustFinish: true, playing: false });
  }

  private tick(seconds) {
    if (!this.sounding) return;
    if (!this.muted) this.heard.push(this.time);
    this.time += seconds;
    if (this.duration > 0 && this.time >= this.duration) this.end();
    else this.emit();
  }

  /** Both report a start or stop of the sound, but Android not the stop that buffering causes. */
  private change(apply) {
    const before = this.sounding;
    apply();
    if (this.sounding === before || (device.os === 'android' && this.state === 'buffering')) return;
    this.intended = this.sounding;
    this.emit();
  }

  private emit(extra = {}) {
    const android = device.os === 'android';
    const isBuffering = this.state === 'buffering';
    const status = {
      currentTime: this.time,
      duration: this.duration,
      playing: android && isBuffering ? this.intended : this.sounding,
      isBuffering,
      isLoaded: android ? this.state === 'ready' || this.state === 'ended' : this.itemReady,
      didJustFinish: false,
      error: null,
      ...extra,
    };
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener(status)));
  }

  private mustBeAlive() {
    if (this.released) throw new Error('Cannot use shared object that was already released');
  }
}

export function createAudioPlayer({ uri }, { updateInterval = 500 } = {}) {
  const player = new FakePlayer(uri, updateInterval);
  device.players.push(player);
  return player;
}

export async function setAudioModeAsync(mode) {
  device.mode = mode;
}
