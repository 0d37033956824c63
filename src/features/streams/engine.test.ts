import fc from 'fast-check';

import { claimSound, useNowPlaying } from '@/features/player/now-playing';
import { currentLocale, loadLocale } from '@/locales';
import { loadSaved } from '@/platform/saved';
import { device } from '@/testing/fake-stream-player';

import { playStream, seekStream, stopStream, toggleStream } from './engine';
import { clockTime } from './labels';
import { useListened, useStream } from './state';

jest.mock('expo-audio', () => jest.requireActual('@/testing/fake-stream-player'));

const named = (en) => ({ ar: en, en });
const lecture = {
  id: 'lecture',
  url: 'https://lectures.invalid/1.mp3',
  title: named('Lesson 1'),
  source: named('Series'),
  live: false,
  duration: 600,
};
const station = {
  id: 'station',
  url: 'https://radio.invalid/mix',
  title: named('Mix'),
  live: true,
  duration: 0,
};

const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const native = () => device.players.at(-1);
const shown = () => useNowPlaying.getState().current;
const saved = () => useListened.getState().lecture;

async function listen(stream, seconds) {
  playStream(stream);
  await wait(0);
  native().arrive(stream.duration);
  await wait(seconds);
}

function reset(os) {
  stopStream();
  jest.clearAllTimers();
  useListened.update({ lecture: undefined });
  device.reset(os);
}

beforeAll(async () => {
  await Promise.all([loadSaved(), loadLocale('en')]);
  jest.useFakeTimers();
});

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => reset(os));

  test('a station buffers, then plays, set up for the background and the lock screen', async () => {
    playStream(station);
    await wait(5);
    expect(shown()).toMatchObject({ status: 'buffering', title: 'Mix' });
    native().arrive();
    await wait(60);
    expect(shown()).toMatchObject({ status: 'playing', subtitle: 'Live' });
    expect(device.mode).toMatchObject({ shouldPlayInBackground: true, interruptionMode: 'doNotMix' });
    expect(device.lockScreen).toMatchObject({ title: 'Mix', isLiveStream: true, showSeekForward: false });
    expect(useListened.getState()).toEqual({});
  });

  test('a station that never sounds is unavailable after 15 seconds, and its player is freed', async () => {
    playStream(station);
    await wait(14.9);
    expect(shown().status).toBe('buffering');
    await wait(0.1);
    expect(shown()).toMatchObject({ status: 'failed', subtitle: 'Station unavailable' });
    expect(native().released).toBe(true);
    expect(device.lockScreen).toBeNull();
  });

  test.each(['stall', 'cut', 'end'])('a playing station is unavailable after its %s', async (trouble) => {
    await listen(station, 3);
    native()[trouble]();
    await wait(15);
    expect(shown()).toMatchObject({ status: 'failed', subtitle: 'Station unavailable' });
  });

  test('a short stall shows as buffering and passes', async () => {
    await listen(station, 3);
    native().stall();
    await wait(10);
    expect(shown().status).toBe('buffering');
    native().arrive();
    await wait(20);
    expect(shown().status).toBe('playing');
  });

  test('a refusal fails at once, and retry connects again', async () => {
    playStream(station);
    native().cut();
    await wait(0);
    expect(shown().status).toBe('failed');
    shown().owner.toggle();
    native().arrive();
    await wait(1);
    expect(shown().status).toBe('playing');
  });

  test('a paused station resumes on a new connection', async () => {
    await listen(station, 3);
    toggleStream();
    await wait(60);
    expect(shown().status).toBe('paused');
    toggleStream();
    expect(device.players.map(({ released }) => released)).toEqual([true, false]);
  });

  test('a pause before the sound begins holds', async () => {
    playStream(lecture);
    toggleStream();
    await wait(20);
    native().arrive(600);
    await wait(20);
    expect([shown().status, native().heard]).toEqual(['paused', []]);
  });

  test('a call or the lock screen pauses and resumes without a failure', async () => {
    await listen(lecture, 7);
    native().pause();
    await wait(120);
    expect([shown().status, saved().position]).toEqual(['paused', 7]);
    native().play();
    await wait(1);
    expect(shown().status).toBe('playing');
  });

  test('the position is saved while playing, so a kill loses at most five seconds', async () => {
    await listen(lecture, 64);
    expect(saved()).toEqual({ position: 60, finished: false });
  });

  test('a lecture resumes where it was left, and nothing before that is heard', async () => {
    await listen(lecture, 42);
    stopStream();
    await listen(lecture, 2);
    expect(native().heard[0]).toBe(42);
  });

  test('a failed start keeps the saved position', async () => {
    useListened.update({ lecture: { position: 300, finished: false } });
    playStream(lecture);
    await wait(15);
    expect(shown()).toMatchObject({ status: 'failed', subtitle: 'Recording unavailable' });
    expect(saved().position).toBe(300);
  });

  test('seeking works while loading and while playing, and stays within the lecture', async () => {
    playStream(lecture);
    seekStream(200);
    native().arrive(600);
    await wait(2);
    expect(native().heard[0]).toBe(200);
    seekStream(-15);
    await wait(0.5);
    expect(useStream.getState().position).toBe(0);
    await wait(2);
    expect(useStream.getState().position).toBeLessThan(3);
  });

  test('the end marks a lecture finished, and play starts it again', async () => {
    await listen({ ...lecture, duration: 10 }, 30);
    expect([shown().status, saved()]).toEqual(['paused', { position: 0, finished: true }]);
    toggleStream();
    native().arrive(10);
    await wait(1);
    expect(native().heard[0]).toBe(0);
  });

  test('the next stream keeps the lock screen, and another owner silences it', async () => {
    await listen(station, 1);
    await listen(lecture, 3);
    expect(device.lockScreen).toMatchObject({ title: 'Lesson 1', artist: 'Series', showSeekForward: true });
    const recitation = { kind: 'recitation', toggle() {}, stop: jest.fn() };
    claimSound(recitation, { status: 'playing', title: '', subtitle: '' });
    expect(native().sounding).toBe(false);
    await wait(30);
    expect([shown().owner, saved().position]).toEqual([recitation, 3]);
    playStream(station);
    expect(recitation.stop).toHaveBeenCalledTimes(1);
  });

  test('whatever happens, one player at most is alive, and the status comes to match the sound', () => {
    const alive = () => device.players.filter(({ released }) => !released);
    const events = {
      lecture: () => playStream(lecture),
      station: () => playStream(station),
      toggle: toggleStream,
      stop: stopStream,
      seek: () => seekStream(100),
      arrive: () => alive()[0]?.arrive(useStream.getState().stream.duration),
      stall: () => alive()[0]?.stall(),
      cut: () => alive()[0]?.cut(),
      systemPause: () => alive()[0]?.pause(),
      systemPlay: () => alive()[0]?.play(),
    };
    const step = fc.tuple(fc.constantFrom(...Object.keys(events)), fc.constantFrom(0, 0.3, 3));
    return fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 20, size: 'max' }), async (steps) => {
        reset(os);
        for (const [event, seconds] of steps) {
          events[event]();
          await wait(seconds);
          expect(alive().length).toBeLessThanOrEqual(1);
        }
        await wait(16);
        const audible = device.players.some((player) => player.sounding && !player.muted);
        expect(audible ? ['playing'] : [undefined, 'paused', 'failed']).toContain(shown()?.status);
      }),
    );
  });
});

test('times show hours only when there are some', () => {
  expect([0, 65.9, 600, 3845, 36_000].map((seconds) => clockTime(currentLocale(), seconds))).toEqual([
    '0:00',
    '1:05',
    '10:00',
    '1:04:05',
    '10:00:00',
  ]);
});

test('the player follows a change of language', async () => {
  reset('ios');
  await listen(station, 1);
  await loadLocale('ar');
  expect(shown().subtitle).toBe('بث مباشر');
  await loadLocale('en');
});
