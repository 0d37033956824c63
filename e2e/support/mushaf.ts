import type { Page } from '@playwright/test';

import { expect } from './test';

export const PAGE_IMAGES = /page\d{3}\.png$/;

export const pageInView = (page: Page, number: number) => page.getByTestId(`mushaf-page-${number}`);

/** Waits until the page is in view as a drawn image and has stopped sliding, and gives the image's box. */
export async function imageShown(page: Page, number: number) {
  const image = pageInView(page, number).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1920);
  await expect(pageInView(page, number).getByTestId('text-page')).toHaveCount(0);
  await expect
    .poll(() => image.evaluate((node) => node.checkVisibility({ opacityProperty: true })))
    .toBe(true);
  await settled(page, number);
  return (await image.boundingBox())!;
}

/** Waits until the page stands still for three frames. */
export function settled(page: Page, number: number) {
  return pageInView(page, number).evaluate(async (node) => {
    for (let [still, last] = [0, '']; still < 3;) {
      await new Promise(requestAnimationFrame);
      const now = JSON.stringify(node.getBoundingClientRect());
      [still, last] = [now === last ? still + 1 : 0, now];
    }
  });
}

export async function drag(page: Page, [x, y]: number[], [toX, toY]: number[]) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(toX, toY, { steps: 8 });
  await page.mouse.up();
}

export const swipeRight = (page: Page) => drag(page, [60, 300], [320, 300]);
export const swipeLeft = (page: Page) => drag(page, [320, 300], [60, 300]);

/** Presses until a verse is marked. The button stays down. */
export async function hold(page: Page, x: number, y: number) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(page.getByTestId(/^verse-mark-/).first()).toBeVisible();
}

export async function longPress(page: Page, x: number, y: number) {
  await hold(page, x, y);
  await page.mouse.up();
  await expect(page.getByTestId('verse-sheet')).toBeVisible();
}

/** Where a pixel of the 1920 by 3106 image is on the screen. */
export function onImage(box, x: number, y: number): [number, number] {
  return [box.x + (x / 1920) * box.width, box.y + (y / 3106) * box.height];
}
