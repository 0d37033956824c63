import { listenTo } from './support/audio';
import { pageInView } from './support/mushaf';
import { expect, needsMirror, test } from './support/test';

needsMirror();

const B = '1:1';
const LONG = { timeout: 60_000 };

test.beforeEach(({ seed }) => seed({ recitation: { reciter: 'salama', speed: 2 } }));

const toggle = (page) => page.getByTestId('play-toggle');
const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Waits until the recitation has ended by itself, and gives what was played, all of it to its end. */
async function playedToEnd(page, audio) {
  await expect.poll(async () => (await audio.played()).length).toBeGreaterThan(0);
  await expect(button(page, 'Stop and close')).toHaveCount(0, LONG);
  const { tracks, sounding } = await audio.log();
  expect([sounding, tracks.filter(({ ended }) => !ended)]).toEqual([0, []]);
  return tracks.map(({ name }) => name);
}

test('check 7: Al-Fatihah plays, and the shading moves to verse 2 as its sound starts', async ({
  page,
  remote,
  seed,
}) => {
  await seed({ recitation: { speed: 1 } });
  const audio = await listenTo(page, remote);
  await page.goto('/mushaf?page=1');
  await toggle(page).click();
  await expect.poll(async () => (await audio.played()).slice(0, 3), LONG).toEqual(['1:1', '1:2', '1:3']);
  const { tracks, shades } = await audio.log();
  expect(shades.slice(0, 2).map(({ key }) => key)).toEqual(['1:1', '1:2']);
  // Verse 2 is shaded only once verse 1 has sounded for its whole length, and before verse 3 begins.
  expect(tracks[0].ended).toBe(true);
  expect(shades[1].at).toBeGreaterThan(Math.min(...tracks[0].starts, tracks[0].at) + tracks[0].seconds * 900);
  expect(shades[1].at).toBeLessThan(tracks[2].at);
});

test('check 8: verses 1 to 3, twice each, play as 1,1,2,2,3,3 and stop', async ({ page, remote }) => {
  const audio = await listenTo(page, remote);
  await page.goto('/mushaf?page=1');
  await button(page, 'Repeat settings').click();
  await page.getByTestId('repeat-from').fill('4');
  await page.getByTestId('repeat-to').fill(' ٣');
  await expect(page.getByTestId('repeat-save')).toBeDisabled();
  await expect(page.getByText('The last verse comes before the first.')).toBeVisible();
  await page.getByTestId('repeat-from').fill('8');
  await expect(page.getByText('Enter a whole number from 1 to 7.')).toBeVisible();
  await page.getByTestId('repeat-from').fill('1');
  await button(page, 'Decrease: Plays of each verse').click();
  await page.getByTestId('repeat-save').click();
  expect(await playedToEnd(page, audio)).toEqual(['1:1', '1:1', '1:2', '1:2', '1:3', '1:3']);
  expect(remote.requests.filter((url) => url.endsWith('.mp3'))).toHaveLength(3);

  await page.reload();
  await button(page, 'Repeat settings').click();
  await expect(page.getByText('Plays of each verse').locator('..')).toContainText('2');
});

for (const [query, expected] of [
  ['verse=112:1&each=3', [B, '112:1', '112:1', '112:1']],
  ['verse=113:5&to=114:1', ['113:5', B, '114:1']],
  ['verse=1:3&to=1:4&loops=2&rest=1', ['1:3', '1:4', '1s', '1:3', '1:4']],
  ['verse=1:3&to=1:4&build=1', ['1:3', '1:4', '1:3', '1:4']],
] as const) {
  test(`the link ${query} plays ${expected.join(', ')}`, async ({ page, remote }) => {
    const audio = await listenTo(page, remote);
    await page.goto(`/mushaf?${query}`);
    await toggle(page).click();
    expect(await playedToEnd(page, audio)).toEqual(expected);
  });
}

test('a pause of one length is as long as the verse, as the browser decodes it', async ({ page, remote }) => {
  const audio = await listenTo(page, remote);
  await page.goto('/mushaf?verse=1:2&pause=1x');
  await toggle(page).click();
  await playedToEnd(page, audio);
  const [verse, pause] = (await audio.log()).tracks;
  expect(pause.silent).toBe(true);
  expect(Math.abs(pause.seconds - verse.seconds)).toBeLessThan(0.2);
});

for (const [key, expected] of [
  ['20:1', [B, '20:1']],
  ['11:56', ['11:56']],
] as const) {
  test(`playing from ${key} starts there, and shades it`, async ({ page, remote }) => {
    const audio = await listenTo(page, remote);
    await page.goto(`/mushaf?verse=${key}`);
    await toggle(page).click();
    await expect.poll(async () => (await audio.played()).slice(0, expected.length)).toEqual(expected);
    await expect.poll(async () => (await audio.log()).shades[0]?.key).toBe(key);
  });
}

test('a cut-off file stops at its verse, and retry plays on from it', async ({ page, remote }) => {
  const audio = await listenTo(page, remote);
  const mend = remote.on(/001004\.mp3$/, (response, file) =>
    response.end(file!.subarray(0, file!.length >> 1)),
  );
  await page.goto('/mushaf?verse=1:3&to=1:5');
  await toggle(page).click();
  await expect(page.getByTestId('reader-status')).toContainText('The file arrived damaged.');
  await expect(toggle(page)).toHaveAccessibleName('Retry');
  expect(await audio.played()).toEqual(['1:3']);
  mend();
  await toggle(page).click();
  expect(await playedToEnd(page, audio)).toEqual(['1:3', '1:4', '1:5']);
});

test('a drill comes back at the same play after a reload', async ({ page, remote }) => {
  const audio = await listenTo(page, remote);
  await page.goto('/mushaf?verse=13:43&each=2');
  await toggle(page).click();
  await expect(page.getByTestId('reader-status')).toContainText('Play 2 of 2', LONG);
  await page.reload();
  await expect(page.getByTestId('reader-status')).toContainText('Play 2 of 2');
  await toggle(page).click();
  expect(await playedToEnd(page, audio)).toEqual(['13:43']);
});

test('the sheet shares a drill across surahs as a link', async ({ page, context, baseURL }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/mushaf?verse=113:2');
  await button(page, 'Repeat settings').click();
  await page.getByRole('radio', { name: 'Surah' }).click();
  await page.getByRole('button', { name: /^To surah/ }).click();
  await page.getByRole('textbox', { name: 'Find a surah' }).fill('١١٤');
  await page.getByRole('radio', { name: /An-Nas/ }).click();
  await page.getByRole('switch', { name: 'Without end' }).click();
  await page.getByRole('switch', { name: 'Recall mode' }).click();
  await button(page, 'Share this drill').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`${baseURL}/mushaf?verse=113:1&to=114:6&each=3&loops=endless&recall=1`);
});

test('a downloaded surah plays offline, and can be deleted', async ({ page, remote }) => {
  const audio = await listenTo(page, remote);
  await page.goto('/downloads/recitation');
  await page.getByRole('textbox', { name: 'Find a surah' }).fill('الكوثر');
  await button(page, 'Download Al-Kawthar').click();
  await expect(page.getByTestId('portion-salama/surah/108')).toContainText(/Downloaded, [\d.]+ MB/);

  remote.offline = true;
  await page.goto('/mushaf?verse=108:1&to=108:3');
  await toggle(page).click();
  expect(await playedToEnd(page, audio)).toEqual([B, '108:1', '108:2', '108:3']);

  await page.goto('/downloads/recitation');
  await page.getByRole('textbox', { name: 'Find a surah' }).fill('108');
  await button(page, 'Delete Al-Kawthar').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Download Al-Kawthar')).toBeVisible();
  const audioFiles = async () =>
    (await (await caches.open('files')).keys()).filter(({ url }) => url.endsWith('.mp3')).length;
  await expect.poll(() => page.evaluate(audioFiles)).toBe(0);
});

test('the full player changes reciter on the same verse, marks words, skips and leads back to the page', async ({
  page,
  remote,
}) => {
  const audio = await listenTo(page, remote);
  await page.goto('/mushaf?verse=1:7&to=2:2&each=20');
  await expect(page.getByTestId('reader-status')).toContainText('Play 1 of 20');
  await page.goto('/more');
  await page.getByRole('button', { name: /^Open the player/ }).click();
  await page.getByTestId('player-toggle').click();
  await expect.poll(audio.played).toContain('1:7');
  await page.getByRole('button', { name: /^Reciter/ }).click();
  await page.getByRole('radio', { name: 'Al-Minshawi (mujawwad)' }).click();
  await expect.poll(async () => new Set((await audio.log()).tracks.map(({ digest }) => digest)).size).toBe(2);
  expect(new Set(await audio.played())).toEqual(new Set(['1:7']));
  await expect(page.getByTestId('player-word')).not.toBeEmpty();
  expect(await page.evaluate(() => navigator.mediaSession.metadata!.artist)).toBe('Al-Minshawi (mujawwad)');

  await button(page, 'Next').click();
  await expect.poll(async () => (await audio.played()).at(-1), LONG).toBe('2:1');
  await page.getByTestId('player-toggle').click();
  expect((await audio.log()).sounding).toBe(0);
  await button(page, 'Show in the Mushaf').click();
  await expect(pageInView(page, 2)).toBeVisible();
});
