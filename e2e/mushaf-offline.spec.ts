import { imageShown, longPress, PAGE_IMAGES, pageInView, settled, swipeRight } from './support/mushaf';
import { dropAt } from './support/remote';
import { expect, needsMirror, test } from './support/test';

const cachedPages = (page) =>
  page.evaluate(async () =>
    (await (await caches.open('files')).keys()).flatMap(({ url }) => /pages\/(\d+)/.exec(url)?.[1] ?? []),
  );

/** The centre of a verse's number on a text page. */
async function numberAt(page, digits: string): Promise<[number, number]> {
  const word = page.getByTestId('text-page').getByText(`\u06DD${digits}`, { exact: true });
  const box = (await word.boundingBox())!;
  return [box.x + box.width / 2, box.y + box.height / 2];
}

test('with no network a page is text on its 15 lines, which turns and answers a long press', async ({
  page,
  remote,
}) => {
  remote.offline = true;
  await page.goto('/mushaf?page=49');
  await expect(page.getByTestId('text-page')).toBeVisible();
  await swipeRight(page);
  const text = pageInView(page, 50).getByTestId('text-page');
  await expect(text).toContainText('سورة آل عمران');
  await page.evaluate(() => document.fonts.ready);
  await settled(page, 50);

  const boxes = await text
    .locator('[dir=rtl]')
    .evaluateAll((words) =>
      words
        .filter((word) => /[ء-ي]/.test(word.textContent!) && word.checkVisibility({ opacityProperty: true }))
        .map((word) => word.getBoundingClientRect().toJSON()),
    );
  expect(new Set(boxes.map(({ top }) => Math.round(top))).size).toBe(15);
  expect(boxes.filter(({ left, right }) => left < 0 || right > 390)).toEqual([]);

  await longPress(page, ...(await numberAt(page, '٦')));
  await expect(page.getByTestId('verse-mark-3:6')).toBeVisible();
});

test('at font size 40 the text reflows with its translation, scrolls to a linked verse and picks it', async ({
  page,
  seed,
  remote,
}) => {
  await seed({ settings: { fontSize: 40 }, mushaf: { view: 'translation' } });
  await page.goto('/mushaf?verse=114:2');
  await expect(page.getByTestId('text-page')).toContainText('2. The Sovereign of mankind');
  await page.evaluate(() => document.fonts.ready);
  await expect(page.getByTestId('verse-mark-114:2')).toBeInViewport({ ratio: 0.9 });
  await settled(page, 604);
  const mark = (await page.getByTestId('verse-mark-114:2').boundingBox())!;
  await page.mouse.click(mark.x + mark.width / 2, mark.y + mark.height / 2, { delay: 900 });
  await expect(page.getByRole('heading', { name: 'An-Nas 2' })).toBeVisible();
  expect(remote.requests.filter((url) => PAGE_IMAGES.test(url))).toEqual([]);
});

test.describe('downloads', () => {
  needsMirror();

  test('an error page or a cut-off file is never cached, and the page comes once it can', async ({
    page,
    remote,
  }) => {
    const mends = [
      remote.on(/page050/, (response) => response.end('<html>Sign in to this network</html>')),
      remote.on(/page051/, (response, file) => response.end(file!.subarray(0, 9000))),
      remote.on(/page052/, dropAt(9000)),
    ];
    await page.goto('/mushaf?page=50');
    await expect(page.getByRole('button', { name: 'Download page images' })).toBeVisible();
    await expect(page.getByTestId('text-page')).toBeVisible();
    await expect.poll(() => cachedPages(page)).toEqual(['049']);

    mends.forEach((mend) => mend());
    remote.on(/page(00[4-9]|0[1-3]\d)/, () => undefined);
    await page.getByRole('button', { name: 'Download page images' }).click();
    await page.getByRole('button', { name: 'Download all (118 MB)' }).click();
    // The queue is stuck at page 4, and the page in view does not wait for it.
    await imageShown(page, 50);
  });

  test('the download of all pages resumes after a kill, fails with retry, pauses and deletes', async ({
    page,
    remote,
  }) => {
    const open = async () => {
      await page.getByRole('button', { name: 'Reading options' }).click();
      await page.getByRole('button', { name: 'Download page images' }).last().click();
    };
    const card = page.getByTestId('page-storage');
    const stallFrom = (pages: RegExp) => remote.on(pages, () => undefined);
    let release = stallFrom(/page01\d/);
    await page.goto('/mushaf?page=1');
    await imageShown(page, 1);
    await open();
    await page.getByRole('button', { name: /^Download all \(11\d MB\)/ }).click();
    await expect(card).toContainText('9 of 604 pages');

    await page.goto('about:blank');
    release();
    release = remote.on(/page02\d/, (response) => response.destroy());
    remote.requests.length = 0;
    await page.goto('/mushaf?page=1');
    await open();
    await expect(card).toContainText('The download failed');
    await expect(card).toContainText('19 of 604 pages');
    expect(remote.requests.filter((url) => /page00/.test(url))).toEqual([]);

    release();
    stallFrom(/page03\d/);
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(card).toContainText('29 of 604 pages');
    await page.getByRole('button', { name: 'Pause download' }).click();
    await page.getByRole('button', { name: 'Delete page images' }).click();
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(card).toContainText('0 of 604 pages · 0.0 MB');
    expect(await cachedPages(page)).toEqual([]);
  });
});
