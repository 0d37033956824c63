import AxeBuilder from '@axe-core/playwright';

import { openScreen, ROUTES, SAVED, SCREENS } from './support/screens';
import { expect, test } from './support/test';

test.describe.configure({ timeout: 300_000 });

/** Text that a horizontal edge of the window cuts, outside the rows and pages that are meant to scroll. */
function clippedText() {
  return [...document.querySelectorAll('div[dir]')]
    .filter((node) => node.childElementCount === 0 && node.textContent && node.checkVisibility())
    .filter((node) => {
      const { left, right } = node.getBoundingClientRect();
      if (left >= -1 && right <= innerWidth + 1) return false;
      for (let up = node.parentElement; up; up = up.parentElement) {
        if (getComputedStyle(up).overflowX === 'auto' || up.ariaHidden === 'true') return false;
      }
      return true;
    })
    .map((node) => node.textContent);
}

for (const [language, nightMode, width, fontSize] of [
  ['en', 'off', 390, 22],
  ['ar', 'on', 320, 40],
] as const) {
  test(`no screen is clipped or fails axe: ${language}, night ${nightMode}, ${width} wide, font ${fontSize}`, async ({
    page,
    seed,
  }) => {
    await seed({ ...SAVED, settings: { language, nightMode, fontSize, showTranslation: true } });
    await page.setViewportSize({ width, height: 844 });
    for (const address of SCREENS) {
      await openScreen(page, address);
      const { violations } = await new AxeBuilder({ page }).options({ preload: false }).analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`),
          address,
        )
        .toEqual([]);
      expect.soft(await page.evaluate(clippedText), address).toEqual([]);
    }
  });
}

test('every screen opens on a fresh install with no network', async ({ page, remote }) => {
  remote.offline = true;
  for (const address of SCREENS) await openScreen(page, address);
  expect(remote.requests.filter((url) => !url.endsWith('.png'))).toEqual([]);
});

test('every route survives nonsense parameters, and an unknown one leads Home', async ({ page }) => {
  const names = ['id', 'number', 'page', 'verse', 'to', 'each', 'loops', 'q', 'scope', 'book', 'dhikr'];
  const nonsense = names.map((name) => `${name}=%3Cb%3E'%22&${name}=-1`).join('&');
  for (const route of ROUTES) await openScreen(page, `${route}?${nonsense}`);

  for (const address of ['/no/such/place', '/adhkar/no-such-category', '/mushaf?page=605', '/stories/read']) {
    await openScreen(page, address);
    await expect(page.getByText('Nothing is here')).toBeVisible();
  }
  await openScreen(page, '/no/such/place');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByTestId('continue-quran')).toBeVisible();
});

test('every screen opens with every saved value damaged, and none is erased', async ({ page, context }) => {
  const keys = Object.entries(SAVED).flatMap(([store, entries]) =>
    Object.keys(entries).map((key) => `${store}/${key}`),
  );
  await context.addInitScript((damaged) => {
    if (localStorage.length > 0) return;
    damaged.forEach((key, index) =>
      localStorage.setItem(`saved/${key}`, index % 2 ? '{"v":1,"da' : '{"v":1,"data":[[]]}'),
    );
  }, keys);
  await openScreen(page, '/');
  await expect(page.getByText('A saved item was damaged and has been set aside.')).toBeVisible();
  for (const address of SCREENS) await openScreen(page, address);

  const stored = await page.evaluate(() => Object.keys(localStorage));
  const kept = (key) =>
    stored.includes(`saved/${key}`) || stored.some((name) => name.startsWith(`damaged/${key}/`));
  expect(keys.filter((key) => !kept(key))).toEqual([]);
});
