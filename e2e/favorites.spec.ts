import { expect, needsMirror, test } from './support/test';
import { touchDrag } from './support/touch-drag';

test.use({ hasTouch: true });

const favorite = (kind: string, refId: number) => ({
  [`${kind}:${refId}`]: { kind, refId, createdAt: refId },
});

test('a supplication and a hadith show their text and open their own screens', async ({ page, seed }) => {
  needsMirror();
  await seed({ favorites: { ...favorite('dhikr', 130), ...favorite('hadith', 1001) } });
  await page.goto('/favorites');
  await expect(page.getByTestId('favorite-dhikr:130')).toContainText(/ablution.*\p{sc=Arabic}/iu);
  await page.getByTestId('favorite-dhikr:130').click();
  await expect(page).toHaveURL('/adhkar/after-ablution?dhikr=130');
  await page.goBack();
  await page.getByRole('button', { name: /^Sahih al-Bukhari 1,/ }).click();
  await expect(page).toHaveURL('/hadith/detail?id=1001');
});

test('a swipe or the button removes a row for good, unless it is undone', async ({ page, seed }) => {
  await seed({
    favorites: { ...favorite('story', 1), ...favorite('dhikr', 999_999) },
    bookmarks: { '2:255': { color: 'gold', note: '', createdAt: 1 } },
  });
  await page.goto('/favorites');
  const story = page.getByTestId('favorite-story:1');
  await expect(story).toContainText('Adam');
  await expect(page.getByTestId('favorite-dhikr:999999')).toContainText('Not in this build');
  await touchDrag(story, { x: -150 });
  await expect(story).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(story).toContainText('Adam');

  await page.reload();
  await page.getByRole('button', { name: 'Remove from favourites: Adam' }).click();
  await page.getByRole('button', { name: 'Remove from favourites: Not in this build' }).click();
  await page.getByRole('button', { name: 'Delete bookmark: Al-Baqarah 255' }).click();
  await page.reload();
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await page.getByRole('button', { name: 'Browse adhkar' }).click();
  await expect(page).toHaveURL('/adhkar');
});

test('a swipe with a mouse does not also open the row', async ({ page, seed }) => {
  await seed({ favorites: favorite('story', 1) });
  await page.goto('/favorites');
  const story = page.getByTestId('favorite-story:1');
  await expect(story).toContainText('Adam');
  const { y, height } = (await story.boundingBox())!;
  await page.mouse.move(250, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(100, y + height / 2, { steps: 6 });
  await page.mouse.up();
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await expect(page).toHaveURL(/\/favorites\/?$/);
});
