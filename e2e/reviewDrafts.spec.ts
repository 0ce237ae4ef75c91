import { createApiClient } from './support/api';
import { createVenue } from './support/factories/content';
import { createImageFile } from './support/factories/images';
import { createReview } from './support/factories/reviews';
import { chooseFiles } from './support/fileChooser';
import { expect, test } from './support/fixtures';
import { fillReview, submitReview } from './support/reviewEditor';
import { submitSignIn } from './support/signIn';

const TEXT = 'The nomad hall is a marvel.';

let venueId: string;

test.beforeEach(async ({ page, app, editor, visitor }) => {
  venueId = (await createVenue(editor)).id;
  await app.open(`/venues/${venueId}`, { session: visitor });
  await page.getByRole('button', { name: 'Write review' }).tap();
  await fillReview(page, '5 stars', TEXT);
});

test('publishes a draft with its photo after a failed upload and a restart', async ({
  page,
  app,
  network,
}) => {
  await network.failRequests('/media');
  await chooseFiles(page, 'Gallery', createImageFile());
  await expect(page.getByRole('button', { name: 'Retry upload: Photo 1 of 1' })).toBeVisible();
  await network.restore();

  await app.open(`/venues/${venueId}`);
  await page.getByRole('button', { name: 'Write review' }).tap();
  await submitReview(page);

  await expect(page.getByRole('article')).toContainText(TEXT);
  await expect(
    page.getByRole('article').getByRole('button', { name: 'Photo 1 of 1' }),
  ).toBeVisible();
});

test('uploads a photo again when the server no longer has its key', async ({ page, network }) => {
  await network.stubResponses('/media', { key: '0'.repeat(32) }, { status: 201 });
  const upload = page.waitForResponse('**/media');
  await chooseFiles(page, 'Gallery', createImageFile());
  await upload;
  await network.restore();

  await submitReview(page);

  await expect(
    page.getByRole('article').getByRole('button', { name: 'Photo 1 of 1' }),
  ).toBeVisible();
});

test('publishes the review after the sign-in that a revoked session asks for', async ({
  page,
  visitor,
}) => {
  await createApiClient(visitor).post('/auth/logout');

  await submitReview(page);
  await submitSignIn(page, visitor);

  await expect(page.getByRole('article')).toContainText(TEXT);
});

test('keeps the typed text when another device has posted a review meanwhile', async ({
  page,
  visitor,
}) => {
  await createReview(visitor, venueId, { text: 'Written on another phone.' });

  await submitReview(page);
  await expect(page.getByText('You already have a review of this place.')).toBeVisible();
  await page.getByRole('button', { name: 'Save', exact: true }).tap();

  await expect(page.getByRole('article')).toContainText(TEXT);
});

test('reopens the draft when the app was ended behind the camera', async ({ page, app }) => {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Camera' }).tap();
  await fileChooser;

  await app.open('/');

  await expect(page.getByRole('textbox', { name: 'Your impressions' })).toHaveValue(TEXT);
});
