import type { Locator } from '@playwright/test';

const SWIPE_DISTANCE = 120;
const MOVE_COUNT = 8;

/** Drags a finger to the left from the center of `target`. */
export async function swipeLeft(target: Locator): Promise<void> {
  const page = target.page();
  const box = await target.boundingBox();
  if (!box) throw new Error('target is not visible');
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let index = 1; index <= MOVE_COUNT; index += 1) {
    const touchPoints = [{ x: x - (SWIPE_DISTANCE * index) / MOVE_COUNT, y }];
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
