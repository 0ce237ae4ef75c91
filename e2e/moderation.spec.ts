import type { Review } from '@/api/generated/types.gen';
import { postRecord } from './support/api';
import { createVisitor } from './support/factories/accounts';
import { createVenue } from './support/factories/content';
import { createReview, reportReview } from './support/factories/reviews';
import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/visibleText';

const SPAM_TEXT = 'Cheapest rides in town, message me!';

let review: Review;

test.beforeEach(async ({ editor, visitor }) => {
  const venue = await createVenue(editor);
  await createReview(await createVisitor(), venue.id, { rating: 5 });
  review = await createReview(visitor, venue.id, { rating: 1, text: SPAM_TEXT });
});

test('acceptance 12: hiding a review with 3 reports removes it and recomputes the average', async ({
  page,
  app,
  editor,
}) => {
  await reportReview(review, ['spam', 'spam', 'other']);
  const reader = await createVisitor();
  await app.open(`/venues/${review.venueId}`, { session: reader });
  await expect(getVisibleText(page, '3.0 · 2 reviews')).toBeVisible();
  await expect(page.getByText(SPAM_TEXT)).toBeVisible();

  await app.open('/editor/moderation', { session: editor });
  await page.getByRole('button', { name: 'Hide' }).tap();
  await expect(page.getByText('All caught up')).toBeVisible();

  await app.open(`/venues/${review.venueId}`, { session: reader });
  await expect(getVisibleText(page, '5.0 · 1 review')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(1);
  await expect(page.getByText(SPAM_TEXT)).toBeHidden();
});

test('restores a hidden review to the rating', async ({ page, app, editor }) => {
  await postRecord(`/editor/reviews/${review.id}/hide`, undefined, editor);
  await app.open('/editor/moderation', { session: editor });

  await page.getByRole('tab', { name: 'Hidden · 1' }).tap();
  await page.getByRole('button', { name: 'Restore' }).tap();
  await expect(page.getByText('No hidden reviews')).toBeVisible();

  await app.open(`/venues/${review.venueId}`);
  await expect(getVisibleText(page, '3.0 · 2 reviews')).toBeVisible();
});

test('queues a review that a reader reports in the app', async ({ page, app, editor }) => {
  await app.open(`/venues/${review.venueId}/reviews`, { session: await createVisitor() });
  await page.getByRole('button', { name: 'More actions' }).first().tap();
  await page.getByRole('button', { name: 'Report' }).tap();
  await page.getByRole('radio', { name: 'Spam' }).tap();
  await page.getByRole('button', { name: 'Send report' }).tap();
  await expect(page.getByText('Report sent')).toBeVisible();

  await app.open('/editor/moderation', { session: editor });
  await page.getByRole('tab', { name: '1–2 reports · 1' }).tap();

  await expect(page.getByRole('article')).toContainText('Spam · 1');
});

test('lifts a suspension after the author has left the queue', async ({ page, app, editor }) => {
  await reportReview(review, ['spam', 'spam', 'spam']);
  await app.open('/editor/moderation', { session: editor });
  await page.getByRole('button', { name: 'More actions' }).tap();
  await page.getByRole('button', { name: 'Suspend author' }).tap();
  await page.getByRole('button', { name: 'Suspend', exact: true }).tap();
  await expect(page.getByText('Author suspended')).toBeVisible();
  await page.getByRole('button', { name: 'Restore' }).tap();

  await page.getByRole('button', { name: 'Suspended authors' }).tap();
  await page.getByRole('button', { name: 'Lift suspension' }).tap();

  await expect(page.getByText('No one is suspended')).toBeVisible();
});
