import type { Locator } from '@playwright/test';

const SWIPE_DISTANCE = 120;

/** Drags a finger to the left from the center of `target`. */
export async function swipeLeft(target: Locator): Promise<void> {
  const page = target.page();
  const box = await target.boundingBox();
  if (!box) throw new Error('target is not visible');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.synthesizeScrollGesture', {
    x: box.x + box.width / 2,
    y: box.y + box.height / 2,
    xDistance: -SWIPE_DISTANCE,
    gestureSourceType: 'touch',
    // Chromium sends no click for the first tap after a fling.
    preventFling: true,
  });
}
