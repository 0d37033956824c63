import { createHash } from 'node:crypto';

import type { Page } from '@playwright/test';

import { mirrored, type Remote } from './remote';

/** Runs in the page. It notes every track that an audio element really plays, and every change of shading. */
function spy() {
  const blobs = new Map();
  const tracks = [];
  const shades = [];
  const clicks = [];
  const elements = new Set<HTMLMediaElement>();
  const { createObjectURL } = URL;
  URL.createObjectURL = (blob) => {
    const url = createObjectURL(blob);
    blobs.set(url, blob);
    return url;
  };
  const digest = async (blob) =>
    [...new Uint8Array(await crypto.subtle.digest('SHA-1', await blob.arrayBuffer()))].join();

  function watch(audio: HTMLMediaElement) {
    let track;
    audio.addEventListener('playing', () => {
      if (track && !track.ended && track.src === audio.src) return;
      const blob = blobs.get(audio.src);
      track = {
        src: audio.src,
        blob,
        seconds: audio.duration,
        speed: audio.playbackRate,
        ended: false,
        starts: [],
        at: performance.now(),
      };
      tracks.push(track);
    });
    audio.addEventListener('timeupdate', () => {
      if (audio.currentTime > 0.2 && !audio.paused)
        track?.starts.push(performance.now() - (audio.currentTime * 1000) / audio.playbackRate);
    });
    audio.addEventListener('ended', () => (track.ended = true), { capture: true });
  }
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    if (!elements.has(this)) watch(this);
    elements.add(this);
    return play.call(this);
  };

  addEventListener('click', (event) => clicks.push(event.timeStamp), { capture: true });
  new MutationObserver(() => {
    const id = document.querySelector('[data-testid^="verse-shade-"]')?.getAttribute('data-testid');
    const key = id?.replace('verse-shade-', '');
    if (key && key !== shades.at(-1)?.key) shades.push({ key, at: performance.now() });
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['data-testid'] });

  window.audioLog = async () => ({
    shades,
    clicks,
    sounding: [...elements].filter((audio) => !audio.paused && !audio.ended).length,
    tracks: await Promise.all(
      tracks.map(async ({ blob, ...track }) => ({
        ...track,
        silent: blob.type === 'audio/wav',
        digest: await digest(blob),
      })),
    ),
  });
}

/** Call before `goto`. Tracks are named by their bytes: "2:255" for that verse's file, "3s" for a silence. */
export async function listenTo(page: Page, remote: Remote) {
  await page.addInitScript(spy);
  const nameOf = ({ digest, silent, seconds, speed }) => {
    if (silent) return `${Math.round(seconds / speed)}s`;
    const url = remote.requests.find((address) => {
      const file = address.endsWith('.mp3') && mirrored(address);
      return file && [...createHash('sha1').update(file).digest()].join() === digest;
    });
    const [, surah, ayah] = /(\d{3})(\d{3})\.mp3$/.exec(url ?? '') ?? [];
    return `${Number(surah)}:${Number(ayah)}`;
  };
  const log = async () => {
    const all = await page.evaluate(() => window.audioLog());
    return { ...all, tracks: all.tracks.map((track) => ({ ...track, name: nameOf(track) })) };
  };
  return { log, played: async () => (await log()).tracks.map(({ name }) => name) };
}
