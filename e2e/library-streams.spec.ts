import type { Page } from '@playwright/test';

import { serveLive, serveRecording } from './support/stream-server';
import { expect, needsMirror, test } from './support/test';

const STATIONS = /qurango/;
const RECORDINGS = /binothaimeen/;

/** Lists the addresses of the audio elements that are sounding. */
async function watchSound(page: Page) {
  await page.addInitScript(() => {
    const play = HTMLMediaElement.prototype.play;
    window.played = new Set();
    HTMLMediaElement.prototype.play = function () {
      window.played.add(this);
      return play.call(this);
    };
  });
  return () =>
    page.evaluate(() =>
      [...window.played]
        .filter((media) => !media.paused && !media.muted && media.currentTime > 0)
        .map(({ src }) => src),
    );
}

test('a slow station buffers, plays, gives way to the next, and goes on while one browses', async ({
  page,
  remote,
}) => {
  const sounding = await watchSound(page);
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  remote.on(STATIONS, async (response) => {
    await held;
    serveLive(response, 120);
  });
  await page.goto('/radio');
  const [mix, maher] = [page.getByTestId('stream-radio-mix'), page.getByTestId('stream-radio-maher')];
  await mix.click();
  await expect(mix).toContainText('Buffering');
  answer();
  await expect(mix).toContainText('Playing');

  await maher.click();
  await expect(maher).toContainText('Playing');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page).toHaveURL('/');
  expect(await sounding()).toEqual(['https://backup.qurango.net/radio/maher']);
  await page.getByRole('button', { name: 'Stop and close' }).click();
  await expect(page.getByTestId('mini-player')).toBeHidden();
  expect(await sounding()).toEqual([]);
});

for (const [refusal, refuse] of Object.entries({
  'an error status': (response) => response.writeHead(503).end(),
  'a cut connection': (response) => response.destroy(),
  'a web page': (response) => response.writeHead(200, { 'content-type': 'text/html' }).end('<p>Sign in</p>'),
})) {
  test(`a station that answers with ${refusal} is unavailable until a retry works`, async ({
    page,
    remote,
  }) => {
    remote.on(STATIONS, (response) => serveLive(response, 120));
    const recover = remote.on(STATIONS, refuse);
    await page.goto('/radio');
    await page.getByTestId('stream-radio-mix').click();
    await expect(page.getByTestId('mini-player')).toContainText('Station unavailable');
    recover();
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByTestId('stream-radio-mix')).toContainText('Playing');
  });
}

test('a station that stalls shows buffering, and is unavailable after its silence', async ({
  page,
  remote,
}) => {
  remote.on(STATIONS, (response) => serveLive(response, 4));
  await page.goto('/radio');
  const station = page.getByTestId('stream-radio-mix');
  await station.click();
  await expect(station).toContainText('Playing');
  await expect(station).toContainText('Buffering');
  await expect(station).toContainText('Station unavailable', { timeout: 40_000 });
});

test('a sermon seeks, resumes there after a restart, and ends as finished', async ({ page, remote }) => {
  const sounding = await watchSound(page);
  remote.on(RECORDINGS, serveRecording(120));
  await page.goto('/lectures');
  await page.getByRole('button', { name: /^Sermons/ }).click();
  const sermon = page.getByTestId('stream-sermon-alzakah');
  const [status, position] = [page.getByTestId('stream-status'), page.getByTestId('stream-position')];
  const slider = page.getByRole('slider', { name: 'Position' });
  await sermon.click();
  await expect(status).toHaveText('Playing');
  await expect(page.getByTestId('stream-duration')).toHaveText('2:00');

  await page.getByRole('button', { name: 'Pause' }).click();
  await slider.click();
  await expect(position).toHaveText('1:00');
  await page.getByRole('button', { name: 'Forward 15 seconds' }).click();
  await expect(position).toHaveText('1:15');
  await expect(status).toHaveText('Paused');

  await page.goto('/lectures/series?id=sermons');
  await expect(sermon).toContainText('Resume at 1:15');
  await sermon.click();
  await expect(status).toHaveText('Playing');
  await expect(position).toHaveText(/^1:[1-5]\d$/);
  expect(await sounding()).toHaveLength(1);

  await slider.click({ position: { x: (await slider.boundingBox()).width - 1, y: 20 } });
  await expect(status).toHaveText('Paused');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(sermon).toContainText('Finished');
});

test('a lecture that stalls and is then refused keeps its place for the retry', async ({
  page,
  remote,
  seed,
}) => {
  await seed({ listened: { 'sermon-alzakah': { position: 70, finished: false } } });
  remote.on(RECORDINGS, serveRecording(120));
  const waiting = [];
  const recover = remote.on(RECORDINGS, (response) => waiting.push(response));
  await page.goto('/lectures/series?id=sermons');
  await page.getByTestId('stream-sermon-alzakah').click();
  const status = page.getByTestId('stream-status');
  await expect(status).toHaveText('Buffering…');
  await expect.poll(() => waiting.length).toBe(1);
  waiting[0].writeHead(404).end();
  await expect(status).toHaveText('Recording unavailable');
  await expect(page.getByTestId('stream-position')).toHaveText('1:10');
  recover();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(status).toHaveText('Playing');
  await expect(page.getByTestId('stream-position')).toHaveText(/^1:[1-5]\d$/);
});

test('a lesson plays from the address in the catalogue', async ({ page, remote }) => {
  needsMirror();
  remote.on(RECORDINGS, serveRecording(60));
  await page.goto('/lectures');
  await page.getByRole('button', { name: /^Tafsir of Juz Amma.*36 recordings/s }).click();
  await page.getByRole('button', { name: /^Surah An-Naba/ }).click();
  await expect(page.getByTestId('stream-status')).toHaveText('Playing');
  expect(remote.requests[0]).toMatch(/^https:\/\/sounds\.binothaimeen\.net\/.+\.mp3$/);
});
