import type { Page } from '@playwright/test';
import { createApiClient } from './support/api';
import { createArticle, createText, createTour, createVenue } from './support/factories/content';
import { uploadImage } from './support/factories/images';
import { createReview } from './support/factories/reviews';
import { expect, test } from './support/fixtures';
import { getMarkers, getVenueRows } from './support/mapScreen';
import { waitForScene } from './support/tours/scenes';

const TASH_RABAT = {
  name: createText('Tash Rabat'),
  description: createText('A stone caravanserai at 3,200 m.'),
  type: 'monument',
  region: 'naryn',
  lat: 40.8231,
  lon: 75.2887,
} as const;

const getBanner = (page: Page) => page.getByText('Offline – showing saved data');
const getStoredImage = (page: Page) =>
  page.locator('img[src^="blob:"]').filter({ visible: true }).first();

test('acceptance 9: a viewed venue and article open offline, and Write review is disabled', async ({
  page,
  app,
  network,
  editor,
  visitor,
}) => {
  const venue = await createVenue(editor, {
    ...TASH_RABAT,
    photoKeys: [await uploadImage(editor)],
  });
  await createReview(visitor, venue.id, { text: 'We had the place to ourselves.' });
  const article = await createArticle(editor, { imageKeys: [await uploadImage(editor)] });
  await app.open(`/venues/${venue.id}`);
  await expect(page.getByText('We had the place to ourselves.')).toBeVisible();
  await expect(getStoredImage(page)).toBeVisible();
  await app.open(`/articles/${article.id}`);
  await expect(getStoredImage(page)).toBeVisible();

  await network.disconnect();

  await app.open(`/articles/${article.id}`);
  await expect(getBanner(page)).toBeVisible();
  await expect(page.getByText('Pilgrims have climbed it for centuries.')).toBeVisible();
  await expect(getStoredImage(page)).toBeVisible();

  await app.open(`/venues/${venue.id}`);
  await expect(getBanner(page)).toBeVisible();
  await expect(page.getByText('A stone caravanserai at 3,200 m.')).toBeVisible();
  await expect(page.getByText('We had the place to ourselves.')).toBeVisible();
  await expect(getStoredImage(page)).toBeVisible();
  const writeReview = page.getByRole('button', { name: 'Write review' }).first();
  await expect(writeReview).toBeDisabled();
  await writeReview.tap({ force: true });
  await expect(page.getByText('Needs connection')).toBeVisible();
});

test('a downloaded region works offline: a venue that was never viewed, and its tour', async ({
  page,
  app,
  network,
  editor,
}) => {
  const venue = await createVenue(editor, {
    ...TASH_RABAT,
    photoKeys: [await uploadImage(editor)],
  });
  await createTour(editor, { venueId: venue.id });
  await app.open('/settings');
  await page.getByRole('button', { name: /Save a region/ }).tap();
  await page.getByRole('button', { name: 'Naryn Region' }).tap();
  await page.getByRole('button', { name: /^Save · .+MB/ }).tap();
  await expect(page.getByText('Saved for offline: Naryn Region')).toBeVisible();

  await network.disconnect();
  await app.open();

  await expect(getBanner(page)).toBeVisible();
  await page.getByRole('searchbox').fill('tash');
  await getVenueRows(page).filter({ hasText: 'Tash Rabat' }).tap();
  await expect(page.getByText('A stone caravanserai at 3,200 m.')).toBeVisible();
  await page.getByRole('button', { name: 'Open 360° tour' }).tap();
  await waitForScene(page, 'Entrance');
  await page.getByRole('button', { name: 'Go to Main hall' }).tap();
  await waitForScene(page, 'Main hall');
  await expect(page.getByRole('button', { name: 'Go to Entrance' })).toBeVisible();
});

test('on a second start the map shows its markers without waiting for any request', async ({
  page,
  app,
  network,
  editor,
}) => {
  await createVenue(editor);
  await app.open();
  await expect(getMarkers(page)).toHaveCount(1);

  await network.holdRequests(/.*/);
  await app.open();

  await expect(getMarkers(page)).toHaveCount(1);
  await expect(getBanner(page)).toBeHidden();
});

test('a venue that was not saved loads by itself when the app is no longer offline', async ({
  page,
  app,
  network,
  editor,
}) => {
  const venue = await createVenue(editor, TASH_RABAT);
  await network.disconnect();
  await app.open(`/venues/${venue.id}`);
  await expect(page.getByText('Not saved on this phone').last()).toBeVisible();

  await network.restore();

  await expect(page.getByText('A stone caravanserai at 3,200 m.')).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
});

test('a withdrawn venue is not shown offline', async ({ page, app, network, editor }) => {
  const venue = await createVenue(editor, TASH_RABAT);
  await app.open(`/venues/${venue.id}`);
  await expect(page.getByText('A stone caravanserai at 3,200 m.')).toBeVisible();
  await createApiClient(editor).put(`/editor/venues/${venue.id}`, {
    ...venue,
    status: 'unpublished',
  });
  await expect(page.getByText('No longer available')).toBeVisible();

  await network.disconnect();
  await app.open(`/venues/${venue.id}`);

  await expect(page.getByText('Not saved on this phone').last()).toBeVisible();
  await expect(page.getByText('A stone caravanserai at 3,200 m.')).toBeHidden();
});
