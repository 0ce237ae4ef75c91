import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

/** Waits until the full image of the scene `title` has faded in. */
export async function waitForScene(page: Page, title: string): Promise<void> {
  await expect(page.getByRole('img', { name: `360° panorama: ${title}` })).toHaveAttribute(
    'aria-busy',
    'false',
    { timeout: 60_000 },
  );
}

/**
 * Decodes one screen pixel of a panorama from `createTour`, whose red grows with yaw, whose green
 * falls with pitch, and whose blue identifies the scene.
 */
export async function readPixel(page: Page, x: number, y: number) {
  const screenshot = await page.screenshot({ clip: { x, y, width: 1, height: 1 } });
  const [red, green, blue] = PNG.sync.read(screenshot).data;
  return { yaw: (red / 255) * 360 - 180, pitch: 90 - (green / 255) * 180, blue };
}

/** Matches within 5, which covers the rounding of 8-bit color and JPEG. */
export function closeTo(expected: number) {
  return expect.closeTo(expected, -1);
}

export async function dragPanorama(page: Page, distanceX: number, stepCount = 10): Promise<void> {
  await page.mouse.move(300, 300);
  await page.mouse.down();
  await page.mouse.move(300 + distanceX, 300, { steps: stepCount });
  await page.mouse.up();
}
