import { openScreen, SAVED, SCREENS } from './support/screens';
import { expect, test } from './support/test';

const paper = (page) => page.evaluate(() => getComputedStyle(document.body).backgroundColor);
const [DAY, NIGHT] = ['rgb(247, 243, 234)', 'rgb(11, 11, 13)'];

test('every row of More opens its screen, and back returns', async ({ page }) => {
  await openScreen(page, '/more');
  const names = await page.getByRole('button').evaluateAll((rows) => rows.map((row) => row.ariaLabel));
  expect(names).toHaveLength(12);
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).click();
    await expect(page).not.toHaveURL(/\/more/);
    await expect(page.getByText('Nothing is here')).toHaveCount(0);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await expect(page).toHaveURL(/\/more/);
  }
});

test('Home continues the Mushaf, the adhkar and the tasbih where they were left', async ({ page, seed }) => {
  await seed(SAVED);
  for (const [card, arrival] of [
    [page.getByTestId('continue-quran'), page.getByTestId('mushaf-page-50')],
    [page.getByRole('button', { name: /^Morning/ }).first(), page.getByTestId('dhikr-card').first()],
    [page.getByRole('button', { name: /10 of 99|10 \/ 99/ }), page.getByTestId('tasbih-count')],
  ]) {
    await openScreen(page, '/');
    await card.click();
    await expect(arrival).toBeVisible();
  }
  await expect(page.getByTestId('tasbih-count')).toHaveText('10');
});

test('settings apply at once and survive a restart', async ({ page }) => {
  await openScreen(page, '/settings');
  await page.getByRole('radio', { name: 'On', exact: true }).click();
  await page.getByRole('button', { name: 'Increase: Font size' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  await page.reload();
  await expect(page.getByText('٢٤', { exact: true })).toBeVisible();
  await expect.poll(() => paper(page)).toBe(NIGHT);
});

test.describe('on an Arabic device in dark mode', () => {
  test.use({ locale: 'ar-EG', colorScheme: 'dark' });

  test('the app starts in Arabic, mirrored and dark', async ({ page }) => {
    await openScreen(page, '/');
    const [home, more] = await Promise.all(
      ['الرئيسية', 'المزيد'].map((name) => page.getByRole('tab', { name }).boundingBox()),
    );
    expect(home!.x).toBeGreaterThan(more!.x);
    expect(await paper(page)).toBe(NIGHT);
  });

  test('with a place, auto follows the sun and not the device', async ({ page, seed }) => {
    await seed({ prayer: { place: SAVED.prayer.place } });
    await page.clock.install({ time: new Date('2027-02-20T18:15:00+03:00') });
    await openScreen(page, '/more');
    await expect.poll(() => paper(page)).toBe(DAY);
    await page.clock.fastForward('10:00');
    await expect.poll(() => paper(page)).toBe(NIGHT);
  });
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('after one visit every screen opens offline', async ({ page, context, remote }) => {
    test.slow();
    await openScreen(page, '/');
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
    remote.offline = true;
    await context.setOffline(true);
    for (const address of SCREENS) await openScreen(page, address);
    await openScreen(page, '/adhkar/morning');
    await expect(page.getByTestId('dhikr-card').first()).toBeVisible();
  });
});
