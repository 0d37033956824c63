import { foldText } from '../src/lib/fold';
import { expect, needsMirror, test } from './support/test';

const results = (page) => page.getByTestId(/^search-result-/);

test('check 10: رحمن is found whatever the diacritics, and a tap opens its page', async ({
  page,
  remote,
}) => {
  remote.offline = true;
  await page.goto('/search');
  await page.getByTestId('search-input').fill('رحمن');
  await expect(page.getByTestId('search-count')).toHaveText('64 verses');
  const result = page.getByTestId('search-result-2:163');
  expect(foldText(await result.getByTestId('match').innerText())).toBe('الرحمن');
  await result.click();
  await expect(page.getByTestId('mushaf-page-24')).toBeVisible();
  await page.goBack();
  await expect(page.getByTestId('search-input')).toHaveValue('رحمن');
});

test('short, unmatched and long queries', async ({ page }) => {
  await page.goto('/search?q=رب&scope=quran');
  await expect(page.getByTestId('search-count')).toHaveText('1069 verses');
  const input = page.getByTestId('search-input');
  await input.fill('ر');
  await expect(results(page)).toHaveCount(0);
  await expect(page.getByText('No matches')).toBeHidden();
  await input.fill('<b>%');
  await expect(page.getByText('No matches')).toBeVisible();
  await expect(page).toHaveURL(/q=%3Cb%3E%25/);
  await page.reload();
  await expect(input).toHaveValue('<b>%');
  await input.fill('a'.repeat(201));
  await expect(page.getByRole('alert')).toContainText('at most 200 characters');
  await page.goto('/search?q=رب&scope=other');
  await page.getByRole('button', { name: 'Search the Quran' }).click();
  await expect(page.getByTestId('search-count')).toHaveText('1069 verses');
});

test('scrolling reaches the last result', async ({ page }) => {
  await page.goto('/search?q=رحمن');
  await results(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByTestId('search-result-23:109')).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('adhkar and hadith results open their source', async ({ page }) => {
  needsMirror();
  await page.goto('/search?q=مقيم الصلاة&scope=adhkar');
  await results(page).first().click();
  await expect(page).toHaveURL(/\/adhkar\/[\w-]+\?dhikr=\d+/);
  await page.goBack();
  await page.getByRole('radio', { name: 'Hadith' }).click();
  await page.getByTestId('search-input').fill('reward of deeds depends');
  await page.getByTestId('search-result-hadith-1001').click();
  await expect(page).toHaveURL(/\/hadith\/detail\?id=1001/);
});

test('the Tafsir scope offers a download, names what it searches, and opens at the match', async ({
  page,
}) => {
  needsMirror();
  await page.goto('/search?q=ابن السبيل&scope=tafsir');
  await page.getByRole('button', { name: 'Download a tafsir' }).click();
  const card = page.getByTestId('tafsir-book-saadi');
  await card.getByRole('button', { name: /^Download/ }).click();
  await expect(card).toContainText('Ready', { timeout: 60_000 });
  await page.goBack();
  await expect(page.getByText('Searches As-Sa‘di.')).toBeVisible();
  await page.getByTestId('search-result-saadi-9:60').click();
  const match = page.getByTestId('tafsir-panel').getByTestId('match');
  await expect(match).toBeInViewport();
  expect(foldText(await match.innerText())).toContain('ابن السبيل');
});
