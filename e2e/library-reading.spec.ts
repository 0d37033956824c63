import { mirror } from '../scripts/mirror';
import { expect, needsMirror, test } from './support/test';

test.describe('Bukhari', () => {
  needsMirror();

  test('a book leads through its chapters to a hadith, with no request leaving the app', async ({
    page,
    remote,
  }) => {
    await page.goto('/hadith');
    await page.getByRole('button', { name: /^Belief/ }).click();
    await page.getByLabel('Find a chapter').fill(' BROTHER like');
    await expect(page.getByTestId('hadith-2001')).toBeHidden();
    await page.getByTestId('hadith-2006').click();
    await expect(page.getByRole('heading', { name: 'Hadith 13' })).toBeVisible();
    await expect(page.getByTestId('hadith-text')).toContainText(/^\p{sc=Arabic}/u);
    await expect(page.getByTestId('hadith-translation')).toContainText('Narrated Anas: The Prophet');
    await expect(page.getByTestId('hadith-narrator')).toHaveText('Anas');
    await page.getByRole('button', { name: 'Next' }).click();
    await expect(page.getByRole('heading', { name: 'Hadith 14' })).toBeVisible();
    expect(remote.requests).toEqual([]);
  });

  test('a number finds its hadith, in any digits, and one out of range names the range', async ({ page }) => {
    await page.goto('/hadith');
    const field = page.getByTestId('hadith-find');
    await field.fill('7564');
    await expect(page.getByText('from 1 to 7,563')).toBeVisible();
    await field.fill(' ٣٠٠ ');
    await expect(page.getByRole('button', { name: /^Hadith 299–301/ })).toBeVisible();
    await field.press('Enter');
    await expect(page.getByRole('heading', { name: 'Hadith 299–301' })).toBeVisible();
  });

  test('a hadith is shared with its reference, and stays a favourite after a restart', async ({ page }) => {
    await page.addInitScript(() => (navigator.share = async ({ text }) => void (window.shared = text)));
    await page.goto('/hadith/detail?id=2006');
    await page.getByRole('button', { name: 'Share' }).click();
    const shown = await page.getByTestId(/^hadith-(text|translation)$/).allTextContents();
    expect(await page.evaluate(() => window.shared)).toBe([...shown, '[Sahih al-Bukhari 13]'].join('\n\n'));
    await page.getByRole('button', { name: 'Add to favourites' }).click();
    await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();
    await page.reload();
    await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();
  });

  test('a wrong link says why and leads to the books', async ({ page }) => {
    await page.goto('/hadith/detail?id=1001&id=x');
    await expect(page.getByText('This link names no hadith')).toBeVisible();
    await page.goto('/hadith/book?number=98');
    await expect(page.getByText('numbered from 1 to 97')).toBeVisible();
    await page.getByRole('button', { name: 'All books' }).click();
    await expect(page.getByRole('button', { name: /^Revelation/ })).toBeVisible();
  });
});

// Only a build that reached no source lacks content, so this cannot run beside the tests above.
if (mirror === null) {
  test('screens whose content was left out say so', async ({ page }) => {
    const links = ['/hadith', '/hadith/book?number=1', '/hadith/detail?id=1001'];
    for (const link of [...links, '/lectures/series?id=sharh-riyad-alsalihin']) {
      await page.goto(link);
      await expect(page.getByText('Not in this build')).toBeVisible();
    }
  });
}

test('a story is read offline, without Bukhari, and its passage opens in the Mushaf', async ({
  page,
  remote,
}) => {
  const volumes = [];
  page.on('request', (request) => request.url().endsWith('.db') && volumes.push(request.url()));
  await page.goto('/stories');
  await page.getByRole('button', { name: /^Idris/ }).click();
  await expect(page.getByTestId(/^story-verse-/)).toHaveCount(4);
  await expect(page.getByTestId('story-verse-19:56')).toContainText('Idrees');
  expect(remote.requests).toEqual([]);
  expect(volumes.join()).toContain('quran');
  expect(volumes.join()).not.toContain('hadith');
  await page.getByRole('button', { name: /^Maryam 56–57/ }).click();
  await expect(page.getByTestId('mushaf-page-309')).toBeVisible();
});

test('a wrong link to a story or a series says why', async ({ page }) => {
  await page.goto('/stories/read?id=26');
  await expect(page.getByText('This link names no story.')).toBeVisible();
  await page.goto('/lectures/series');
  await expect(page.getByText('This link names no series.')).toBeVisible();
});
