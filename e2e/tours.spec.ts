import type { Page } from '@playwright/test';
import type { EditorTour } from '@/api/generated/types.gen';
import { expectAccessible } from './support/accessibility';
import { createText, createTour, createVenue } from './support/factories/content';
import { expect, test } from './support/fixtures';
import { closeTo, dragPanorama, readPixel, waitForScene } from './support/tours/scenes';

const ENTRANCE_BLUE = 40;
const MAIN_HALL_BLUE = 220;
const UNAVAILABLE = 'Tour unavailable, try later';

let tour: EditorTour;

/** Reads a pixel on the vertical center line, 19° above the hotspot. */
function readCenterPixel(page: Page) {
  return readPixel(page, 195, 300);
}

function emitOrientation(page: Page, alpha: number) {
  return page.evaluate(
    angles => window.dispatchEvent(new DeviceOrientationEvent('deviceorientation', angles)),
    { alpha, beta: 90, gamma: 0 },
  );
}

test.beforeEach(async ({ editor }) => {
  const venue = await createVenue(editor);
  tour = await createTour(editor, { venueId: venue.id });
});

test('acceptance 5: a guest opens a tour and follows a hotspot', async ({ app, page }) => {
  await app.open(`/venues/${tour.venueId}`);
  await page.getByRole('button', { name: /^Open .*tour/ }).tap();
  await waitForScene(page, 'Entrance');
  expect(await readCenterPixel(page)).toMatchObject({ blue: closeTo(ENTRANCE_BLUE) });

  await page.getByRole('button', { name: 'Go to Main hall' }).tap();

  await waitForScene(page, 'Main hall');
  expect(await readCenterPixel(page)).toMatchObject({ blue: closeTo(MAIN_HALL_BLUE) });
});

test('the picture is neither mirrored nor upside down', async ({ app, page }) => {
  await app.open(`/tours/${tour.id}`);
  await waitForScene(page, 'Entrance');

  expect(await readPixel(page, 10, 422)).toMatchObject({ yaw: closeTo(-28), pitch: closeTo(0) });
  expect(await readPixel(page, 380, 422)).toMatchObject({ yaw: closeTo(28), pitch: closeTo(0) });
  expect(await readPixel(page, 195, 218)).toMatchObject({ yaw: closeTo(0), pitch: closeTo(30) });
});

test('a hotspot stays on its point of the picture after a drag', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open(`/tours/${tour.id}`);
  await waitForScene(page, 'Entrance');

  await dragPanorama(page, -130, 40);

  await expect.poll(() => readCenterPixel(page)).toMatchObject({ yaw: closeTo(21) });
  const box = (await page.getByRole('button', { name: 'Go to Main hall' }).boundingBox())!;
  expect(await readPixel(page, box.x + box.width / 2, 380)).toMatchObject({ yaw: closeTo(0) });
});

test('turning the phone to the right turns the picture', async ({ app, page }) => {
  await app.open(`/tours/${tour.id}`);
  await waitForScene(page, 'Entrance');

  await emitOrientation(page, 200);
  await emitOrientation(page, 140);

  await expect.poll(() => readCenterPixel(page)).toMatchObject({ yaw: closeTo(60) });
});

test('a viewed scene opens offline after a restart', async ({ app, page, network }) => {
  await app.open(`/tours/${tour.id}`);
  await waitForScene(page, 'Entrance');
  await network.disconnect();

  await app.open(`/tours/${tour.id}`);

  await waitForScene(page, 'Entrance');
  expect(await readCenterPixel(page)).toMatchObject({ blue: closeTo(ENTRANCE_BLUE) });
});

test('Retry recovers from a corrupt file', async ({ app, page, network }) => {
  await network.stubResponses(/^\/media\//, 'not a JPEG');
  await app.open(`/tours/${tour.id}`);
  await expect(page.getByText(UNAVAILABLE)).toBeVisible();
  await network.restore();

  await page.getByRole('button', { name: 'Retry' }).tap();

  await waitForScene(page, 'Entrance');
});

test('Retry recovers from a lost GL context', async ({ app, page }) => {
  await app.open(`/tours/${tour.id}`);
  await waitForScene(page, 'Entrance');
  await page
    .locator('canvas[data-engine]')
    .evaluate((canvas: HTMLCanvasElement) =>
      canvas.getContext('webgl2')!.getExtension('WEBGL_lose_context')!.loseContext(),
    );
  await expect(page.getByText(UNAVAILABLE)).toBeVisible();

  await page.getByRole('button', { name: 'Retry' }).tap();

  await waitForScene(page, 'Entrance');
  expect(await readCenterPixel(page)).toMatchObject({ blue: closeTo(ENTRANCE_BLUE) });
});

test('the viewer has no accessibility violations', async ({ app, page }) => {
  await app.open(`/tours/${tour.id}`);
  await waitForScene(page, 'Entrance');
  await page.getByRole('button', { name: 'Turn and zoom buttons' }).tap();
  await expectAccessible(page);
});

test('a long venue name stays inside the header', async ({ app, page, editor }) => {
  const name = 'Museum of the History and Everyday Life of the Peoples of the Fergana Valley';
  const venue = await createVenue(editor, { name: createText(name) });
  const { id } = await createTour(editor, { venueId: venue.id });

  await app.open(`/tours/${id}`);

  await expect(page.getByText(name)).toBeInViewport({ ratio: 1 });
});
