import { randomInt, randomUUID } from 'node:crypto';
import type { Response } from '@playwright/test';
import type { Session } from '@/api/generated/types.gen';
import { createText, createTour, createVenue } from './support/factories/content';
import { uploadImage } from './support/factories/images';
import { expect, test } from './support/fixtures';
import { installRenderingProbe, waitForFrames } from './support/tours/renderingProbe';
import { dragPanorama, waitForScene } from './support/tours/scenes';

async function createTourPath(editor: Session) {
  const venue = await createVenue(editor);
  return `/tours/${(await createTour(editor, { venueId: venue.id })).id}`;
}

// Software WebGL takes time in proportion to the pixel count.
test.use({ viewport: { width: 320, height: 568 } });

test('the first view of a 20-scene tour needs at most 100 KB', async ({ app, page, editor }) => {
  // Noise is the worst case for JPEG.
  const panoramaKey = await uploadImage(editor, {
    imageType: 'panorama',
    getColor: () => [randomInt(256), randomInt(256), randomInt(256)],
  });
  const scenes = Array.from({ length: 20 }, (_, index) => ({
    id: randomUUID(),
    title: createText(`Hall ${index + 1}`),
    panoramaKey,
    initialYaw: 0,
    hotspots: [],
  }));
  const tour = await createTour(editor, { venueId: (await createVenue(editor)).id, scenes });
  const responses: Response[] = [];
  page.on(
    'response',
    response =>
      /\/(tours|media)\//.test(response.url()) &&
      !response.request().isNavigationRequest() &&
      responses.push(response),
  );
  await page.route(/size=(full|thumbnail)/, () => {});
  const readCounts = await installRenderingProbe(page);

  await app.open(`/tours/${tour.id}`);

  await expect.poll(async () => (await readCounts()).drawCount).toBeGreaterThan(0);
  const sizes = await Promise.all(responses.map(response => response.request().sizes()));
  const byteCount = sizes.reduce((sum, size) => sum + size.responseBodySize, 0);
  expect(byteCount).toBeGreaterThan(10_000);
  expect(byteCount).toBeLessThanOrEqual(100_000);
});

test('30 scene changes use one renderer and dispose the earlier textures', async ({
  app,
  page,
  editor,
}) => {
  test.slow();
  const readCounts = await installRenderingProbe(page);
  await app.open(await createTourPath(editor));
  await waitForScene(page, 'Entrance');

  for (let index = 0; index < 30; index += 1) {
    const title = index % 2 === 0 ? 'Main hall' : 'Entrance';
    await page.getByRole('button', { name: `Go to ${title}` }).tap();
    await waitForScene(page, title);
  }

  expect(await readCounts()).toMatchObject({
    contextCount: 1,
    textureCount: 1,
    maxFullTextureCount: 1,
  });
});

test('a drag draws frames without a React render', async ({ app, page, editor }) => {
  const readCounts = await installRenderingProbe(page);
  await app.open(await createTourPath(editor));
  await waitForScene(page, 'Entrance');
  await page.getByRole('button', { name: 'Got it' }).tap();
  await waitForFrames(page, 30);
  const before = await readCounts();

  await dragPanorama(page, -60, 30);

  const after = await readCounts();
  expect(before.reactCommitCount).toBeGreaterThan(0);
  expect(after.reactCommitCount).toBe(before.reactCommitCount);
  expect(after.drawCount - before.drawCount).toBeGreaterThan(10);
});

test('nothing is drawn while the view is still', async ({ app, page, editor }) => {
  const readCounts = await installRenderingProbe(page);
  await app.open(await createTourPath(editor));
  await waitForScene(page, 'Entrance');
  await waitForFrames(page, 5);
  const { drawCount } = await readCounts();

  await waitForFrames(page, 30);

  expect(await readCounts()).toMatchObject({ drawCount });
});

test('three is evaluated only when a tour opens', async ({ app, page, editor }) => {
  const isThreeEvaluated = () => page.evaluate(() => '__THREE__' in window);
  const tourPath = await createTourPath(editor);
  await app.open('/');
  await page.getByRole('tab', { name: 'Map' }).waitFor();
  expect(await isThreeEvaluated()).toBe(false);

  await app.open(tourPath);
  await waitForScene(page, 'Entrance');
  expect(await isThreeEvaluated()).toBe(true);
});

test('a GPU that cannot hold the full image keeps the preview', async ({ app, page, editor }) => {
  await page.addInitScript(() => {
    const { getParameter } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.getParameter = function (name) {
      return name === this.MAX_TEXTURE_SIZE ? 1024 : getParameter.call(this, name);
    };
  });
  const readCounts = await installRenderingProbe(page);

  await app.open(await createTourPath(editor));

  await waitForScene(page, 'Entrance');
  expect(await readCounts()).toMatchObject({ textureCount: 1, maxFullTextureCount: 0 });
});
