import type { Page } from '@playwright/test';

import { readColumn } from '../../scripts/content/built';
import { listRoutes } from '../../scripts/web/routes';
import { expect } from './test';

export { default as SAVED } from '../../src/testing/saved-1.0.0.json';

const PARAMETERS = {
  '/mushaf': '?page=50',
  '/search': '?q=mercy&scope=quran',
  '/tafsir/verse': '?verse=2:255',
  '/hadith/book': '?number=1',
  '/hadith/detail': '?id=1001',
  '/stories/read': '?id=1',
  '/lectures/series': `?id=${readColumn('catalog', 'lecture_series', 'id')[0]}`,
};

export const ROUTES = listRoutes().map(({ pattern }) => pattern.replace('[slug]', 'morning'));

/** Every route, with parameters that show content. */
export const SCREENS = ROUTES.map((route) => route + (PARAMETERS[route] ?? ''));

/** Waits until the screen has its controls and nothing on it is still loading. */
export async function openScreen(page: Page, address: string) {
  await page.goto(address);
  await expect(page.getByRole('button').first(), address).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Loading|جارٍ التحميل)$/ }), address).toHaveCount(0);
  await expect(
    page.getByText(/^(Something went wrong|This could not be opened|حدث خطأ|تعذّر الفتح)$/),
    address,
  ).toHaveCount(0);
}
