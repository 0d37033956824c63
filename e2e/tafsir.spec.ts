import { BOOKS } from '../src/features/tafsir/books';
import { dropAt, mirrored } from './support/remote';
import { expect, needsMirror, test } from './support/test';

needsMirror();

const IMPORT = { timeout: 60_000 };
const [MUYASSAR] = BOOKS.muyassar.files;

const muyassarOf = (sura, aya) =>
  JSON.parse(mirrored(MUYASSAR.url).toString()).find((row) => row.sura === sura && row.aya === aya).text;

const storedVolumes = (page) =>
  page.evaluate(async () => (await (await caches.open('volumes')).keys()).length);

test('check 9: a cut download fails with retry, and the retry shows the tafsir', async ({ page, remote }) => {
  await page.goto('/tafsir/verse?verse=2:2&book=muyassar');
  let button = page.getByRole('button', { name: 'Download (3.1 MB)' });
  for (const byte of [0, 1, 1_500_000, MUYASSAR.size - 1]) {
    const restore = remote.on(/muyassar/, dropAt(byte));
    const before = remote.requests.length;
    await button.click();
    await expect.poll(() => remote.requests.length).toBeGreaterThan(before);
    await expect(page.getByRole('alert')).toHaveText('The download failed. Check your connection.');
    expect(await storedVolumes(page)).toBe(0);
    restore();
    button = page.getByRole('button', { name: 'Retry' });
  }
  await button.click();
  await expect(page.getByTestId('tafsir-text')).toHaveText(muyassarOf(2, 2), IMPORT);

  remote.offline = true;
  await page.reload();
  await expect(page.getByTestId('tafsir-text')).toHaveText(muyassarOf(2, 2));
  await page.getByRole('button', { name: 'Next verse' }).click();
  await expect(page.getByTestId('tafsir-text')).toHaveText(muyassarOf(2, 3));
});

test('the library shows progress, survives a kill, and deletes', async ({ page, remote }) => {
  const restore = remote.on(/saadi/, (response, file) => {
    response.writeHead(200, { 'content-length': file.length });
    response.write(file.subarray(0, file.length / 2));
  });
  await page.goto('/tafsir');
  const card = page.getByTestId('tafsir-book-saadi');
  await expect(card).toContainText('Not downloaded');
  await card.getByRole('button', { name: 'Download (1.8 MB)' }).click();
  await expect(card).toContainText('Downloading 50%');

  await page.reload();
  await expect(card).toContainText('The app closed before the download finished.');
  restore();
  await card.getByRole('button', { name: 'Retry' }).click();
  await expect(card).toContainText('Ready', IMPORT);
  await card.getByRole('button', { name: 'Read' }).click();
  await expect(page.getByTestId('tafsir-text').first()).toBeVisible();
  await page.goBack();

  await card.getByRole('button', { name: 'Delete As-Sa‘di' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(card).toContainText('Not downloaded');
  expect(await storedVolumes(page)).toBe(0);
});

test('verses explained together show their range, and the chosen title is remembered', async ({ page }) => {
  await page.goto('/tafsir/verse?verse=114:5');
  await page.getByTestId('tafsir-title').click();
  await page.getByRole('radio', { name: 'As-Sa‘di' }).click();
  await page.getByRole('button', { name: /^Download/ }).click();
  await expect(page.getByText('Explained together: An-Nas 1–5')).toBeVisible(IMPORT);
  await page.getByRole('button', { name: 'Next verse' }).click();
  await expect(page.getByRole('button', { name: 'Next verse' })).toBeDisabled();
  await page.reload();
  await expect(page.getByTestId('tafsir-title')).toContainText('As-Sa‘di');
});

test('a full disk is named, and a damaged stored file harms no other content', async ({ page, context }) => {
  await page.goto('/tafsir/verse?verse=1:1&book=jalalayn');
  const session = await context.newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 500_000 });
  await page.getByRole('button', { name: /^Download/ }).click();
  await expect(page.getByRole('alert')).toContainText('not enough free storage', IMPORT);
  await session.send('Storage.overrideQuotaForOrigin', { origin });

  await page.evaluate(async () => {
    await (await caches.open('volumes')).put('/volumes/tafsir_jalalayn_v1', new Response('x'.repeat(5000)));
  });
  await page.reload();
  await expect(page.getByText('This could not be opened')).toHaveCount(1);
  await page.getByRole('button', { name: 'Next verse' }).click();
  await expect(page.getByText('\u06DD٢')).toBeVisible();
});

test('a bad link names its fault', async ({ page }) => {
  await page.goto('/tafsir/verse?verse=2:287');
  await expect(page.getByText('This link names no verse')).toBeVisible();
  await page.goto('/tafsir/verse?verse=2:255&book=other');
  await expect(page.getByText('a tafsir that the app does not have')).toBeVisible();
});
