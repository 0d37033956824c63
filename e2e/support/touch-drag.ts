import type { Locator } from '@playwright/test';

/** Drags a real touch from the middle of an element, so that the browser's own scrolling competes for it. */
export async function touchDrag(target: Locator, by: { x?: number; y?: number }) {
  await target.scrollIntoViewIfNeeded();
  const box = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());
  const at = (part: number) => [
    { x: box.x + box.width / 2 + (by.x ?? 0) * part, y: box.y + box.height / 2 + (by.y ?? 0) * part },
  ];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= 6; step++) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / 6) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
