import { createVisitor } from './support/factories/accounts';
import { createVenue } from './support/factories/content';
import { createImageFile } from './support/factories/images';
import { createReview } from './support/factories/reviews';
import { chooseFiles } from './support/fileChooser';
import { expect, test } from './support/fixtures';
import { fillReview, submitReview } from './support/reviewEditor';
import { getVisibleText } from './support/visibleText';

test('acceptance 7: a review of 5 characters is blocked with a minimum-length error', async ({
  page,
  app,
  editor,
  visitor,
}) => {
  const venue = await createVenue(editor);
  await app.open(`/venues/${venue.id}`, { session: visitor });
  await page.getByRole('button', { name: 'Write review' }).tap();

  await fillReview(page, '4 stars', 'Great');
  await submitReview(page);

  await expect(page.getByRole('alert')).toHaveText('At least 10 characters');
  await app.open(`/venues/${venue.id}`);
  await expect(getVisibleText(page, 'No reviews yet')).toBeVisible();
});

test('acceptance 8: a review with 2 photos is listed first and updates the rating', async ({
  page,
  app,
  editor,
  visitor,
}) => {
  const venue = await createVenue(editor);
  await createReview(await createVisitor(), venue.id, { rating: 2 });
  await app.open(`/venues/${venue.id}`, { session: visitor });
  await expect(getVisibleText(page, '2.0 · 1 review')).toBeVisible();
  await page.getByRole('button', { name: 'Write review' }).tap();

  await fillReview(page, '5 stars', 'The nomad hall is a marvel.');
  await chooseFiles(page, 'Gallery', [createImageFile(), createImageFile()]);
  await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toBeVisible();
  await submitReview(page);

  const firstReview = page.getByRole('article').first();
  await expect(firstReview).toContainText('The nomad hall is a marvel.');
  await expect(firstReview.getByRole('img', { name: 'Rated 5 out of 5' })).toBeVisible();
  await expect(firstReview.getByRole('button', { name: /^Photo/ }).locator('img')).toHaveCount(2);
  await expect(getVisibleText(page, '3.5 · 2 reviews')).toBeVisible();
});

test('shows an average of 4.3 for the ratings 4, 4, 4 and 5', async ({ page, app, editor }) => {
  const venue = await createVenue(editor);
  for (const rating of [4, 4, 4, 5])
    await createReview(await createVisitor(), venue.id, { rating });

  await app.open(`/venues/${venue.id}/reviews`);

  await expect(getVisibleText(page, '4.3')).toBeVisible();
});

test('edits the existing review on a second attempt', async ({ page, app, editor, visitor }) => {
  const venue = await createVenue(editor);
  await createReview(visitor, venue.id, { rating: 5, text: 'Worth a whole afternoon.' });
  await app.open(`/venues/${venue.id}`, { session: visitor });
  await page.getByRole('button', { name: 'Edit review' }).tap();
  await expect(page.getByRole('textbox')).toHaveValue('Worth a whole afternoon.');

  await fillReview(page, '3 stars', 'Two halls were closed.');
  await page.getByRole('button', { name: 'Save', exact: true }).tap();

  await expect(page.getByRole('article')).toContainText('Two halls were closed.');
  await expect(getVisibleText(page, '3.0 · 1 review')).toBeVisible();
});

test('returns to an unrated venue after deleting the review', async ({
  page,
  app,
  editor,
  visitor,
}) => {
  const venue = await createVenue(editor);
  await createReview(visitor, venue.id);
  await app.open(`/venues/${venue.id}`, { session: visitor });
  await page.getByRole('button', { name: 'Edit review' }).tap();

  await page.getByRole('button', { name: 'Delete review' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete review' }).tap();

  await expect(page.getByRole('button', { name: 'Write review' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Been here?' })).toBeVisible();
});

test('shows a blocked author again after unblocking in Settings', async ({
  page,
  app,
  editor,
  visitor,
}) => {
  const venue = await createVenue(editor);
  await createReview(await createVisitor({ displayName: 'Taxi 24' }), venue.id);
  await app.open(`/venues/${venue.id}`, { session: visitor });
  await page.getByRole('button', { name: 'More actions: Taxi 24' }).tap();
  await page.getByRole('button', { name: 'Block author' }).tap();
  await page.getByRole('button', { name: 'Block', exact: true }).tap();
  await expect(page.getByText('You have blocked these authors.')).toBeVisible();

  await app.open('/settings');
  await page.getByRole('button', { name: 'Unblock' }).tap();
  await expect(page.getByText('Taxi 24 is unblocked')).toBeVisible();

  await app.open(`/venues/${venue.id}`);
  await expect(page.getByRole('article')).toContainText('Taxi 24');
});
