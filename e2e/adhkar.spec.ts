import type { Page } from '@playwright/test';

import { expect, needsMirror, test } from './support/test';

const cards = (page: Page) => page.getByTestId('dhikr-card');
const counts = (page: Page) => page.getByTestId('dhikr-remaining');
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Whether the card starts just under the header. */
const isAtTop = async (page: Page, index: number) => {
  const { y } = await cards(page).nth(index).boundingBox();
  return y > 50 && y < 90;
};

test('check 1: Adhkar, Morning shows all 26 with text and counts, and nothing leaves the app', async ({
  page,
  baseURL,
}) => {
  needsMirror();
  const outside: string[] = [];
  page.on('request', (request) => void (request.url().startsWith(baseURL) || outside.push(request.url())));
  await page.goto('/');
  await page.getByRole('tab', { name: 'Adhkar' }).click();
  await page.getByTestId('adhkar-category-morning').click();
  await expect(counts(page)).toHaveText(
    '1 1 3 3 3 1 1 1 4 1 3 7 1 1 3 3 1 1 1 1 10 10 3 100 100 100'.split(' '),
  );
  for (const text of await cards(page).allTextContents())
    expect(text).toMatch(/[\u0621-\u0652]{5}.*[a-z]{5}/s);
  expect(outside).toEqual([]);
});

test('check 2: three taps bring a card to 0, dim it and advance; a reload keeps that', async ({ page }) => {
  await page.goto('/adhkar/morning');
  await counts(page).first().waitFor();
  const index = (await counts(page).allTextContents()).indexOf('3');
  for (const left of ['2', '1', '0']) {
    await cards(page).nth(index).click();
    await expect(counts(page).nth(index)).toHaveText(left);
  }
  await expect(cards(page).nth(index)).toHaveCSS('opacity', '0.6');
  await expect.poll(() => isAtTop(page, index + 1)).toBe(true);
  await page.reload();
  await expect(counts(page).nth(index)).toHaveText('0');
});

test('a stray tap and a reset can be undone, and a finished category starts again', async ({ page }) => {
  await page.goto('/adhkar/pain');
  await expect(button(page, 'Undo the last tap')).toBeDisabled();
  await cards(page).first().click({ clickCount: 4 });
  await expect(counts(page)).toHaveText(['0', '7']);
  await button(page, 'Undo the last tap').click();
  await expect(counts(page)).toHaveText(['1', '7']);
  await button(page, 'Reset category').click();
  await expect(counts(page)).toHaveText(['3', '7']);
  await button(page, 'Undo').click();
  await expect(counts(page)).toHaveText(['1', '7']);

  await cards(page).last().click({ clickCount: 6 });
  await cards(page).first().click();
  await cards(page).last().click();
  await button(page, 'Start again').click();
  await expect(counts(page)).toHaveText(['3', '7']);
});

test('progress resets at midnight, whether the app is open or in the background', async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 0, 6, 12) });
  await page.goto('/adhkar/pain');
  await cards(page).first().click();
  await expect(counts(page).first()).toHaveText('2');
  await page.clock.fastForward('24:00:00');
  await expect(counts(page).first()).toHaveText('3');

  await cards(page).first().click();
  await expect(counts(page).first()).toHaveText('2');
  await page.clock.setSystemTime(new Date(2027, 0, 9, 12));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(counts(page).first()).toHaveText('3');
});

test('a category opens at its first unfinished card, or at the one that a link names', async ({ page }) => {
  needsMirror();
  await page.goto('/adhkar/morning?dhikr=10290');
  await expect.poll(() => isAtTop(page, 21)).toBe(true);
  await expect(counts(page).nth(21)).toHaveText('10');
  await expect(page.getByText('narrated by Al-Tabarani')).toBeInViewport();
  await cards(page).first().click();
  await page.goto('/adhkar/morning');
  await expect.poll(() => isAtTop(page, 1)).toBe(true);
});

test('a card can be favoured and shared without counting, and its text resized', async ({ page }) => {
  await page.addInitScript(() => (navigator.share = async ({ text }) => void (window['shared'] = text)));
  await page.goto('/adhkar/prophet-yunus');
  await button(page, 'Add to favourites').click();
  await expect(button(page, 'Remove from favourites')).toBeVisible();
  await button(page, 'Share').click();
  await expect.poll(() => page.evaluate('window.shared')).toMatch(/fish.*Prophet Yunus\n.* 87$/s);
  await expect(counts(page)).toHaveText(['1']);

  await button(page, 'Text options').click();
  await button(page, 'Increase: Font size').click();
  await page.getByRole('switch', { name: 'Show translation' }).click();
  await expect(cards(page)).not.toContainText('fish');
  await expect(cards(page).locator('[dir=rtl]').first()).toHaveCSS('font-size', '26px');
});

test('the filter and the groups narrow the list', async ({ page }) => {
  await page.goto('/adhkar');
  const rows = page.getByTestId(/^adhkar-category-/);
  await page.getByRole('radio', { name: 'Weather' }).click();
  await expect(rows).toHaveCount(7);
  await page.getByRole('textbox').fill('الغَضَب');
  await expect(rows).toHaveText([/Anger/]);
  await page.getByRole('textbox').fill('<b>zzz');
  await expect(page.getByText('No matches')).toBeVisible();
});

test('a bad link says what is wrong and leads on', async ({ page }) => {
  await page.goto('/adhkar/nonsense');
  await expect(page.getByText('There is no category')).toBeVisible();
  await page.goto('/adhkar/Morning?dhikr=abc');
  await expect(page.getByText('no supplication with this number')).toBeVisible();
  await button(page, 'Morning').click();
  await expect(cards(page).first()).toBeVisible();
});
