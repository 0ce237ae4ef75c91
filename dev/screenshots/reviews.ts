import path from 'node:path';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { OwnReviewPage, ReviewPage } from '@/api/generated/types.gen';
import { createApiClient } from '../../e2e/support/api';
import { chooseFiles } from '../../e2e/support/fileChooser';
import { getButton } from '../../e2e/support/locators';
import { repositoryRoot } from '../services/paths';
import { scenario } from './support/scenario';
import { scrollToElement } from './support/scrolling';
import { findSeededId } from './support/seed';

const REVIEWS_PATH = /^\/venues\/.+\/reviews$/;
const COVER_NAMES = ['tash-rabat', 'alay-valley', 'yurt-interior'];

async function findVenuePath(query = 'Бурана'): Promise<string> {
  return `/venues/${await findSeededId('venues', query)}`;
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name, exact: true }).evaluate(heading => {
    heading.style.scrollMarginTop = '130px';
    heading.scrollIntoView();
  });
}

async function chooseMenuAction(page: Page, t: TFunction, name: string): Promise<void> {
  await page
    .getByRole('button', { name: t('common.moreActions') })
    .first()
    .tap();
  await getButton(page, name).tap();
}

async function fillReview(page: Page, t: TFunction, photoCount: number): Promise<void> {
  await page.getByRole('radio').last().tap();
  await page.getByRole('textbox').fill(t('reviews.editor.placeholder'));
  const files = COVER_NAMES.map(name =>
    path.join(repositoryRoot, `dev/seed/images/covers/${name}.jpg`),
  );
  await chooseFiles(page, t('photo.gallery'), files.slice(0, photoCount));
  const name = t('photo.position', { position: photoCount, total: photoCount });
  await page.getByRole('img', { name }).scrollIntoViewIfNeeded();
}

scenario('section', async ({ page, app, t }) => {
  await app.open(await findVenuePath());
  await page.getByRole('article').first().waitFor();
  await scrollToHeading(page, t('reviews.title'));
});

scenario('section-empty', async ({ page, app, t }) => {
  await app.open(await findVenuePath('Тамга-Таш'));
  await page.getByText(t('reviews.emptyMessage')).hover();
  await page.mouse.wheel(0, 1000);
});

scenario('list', async ({ page, app, visitor }) => {
  await app.open(`${await findVenuePath('Таш-Рабат')}/reviews`, { session: visitor });
  await page.getByRole('article').first().waitFor();
});

scenario('list-long-text', async ({ page, app, network }) => {
  const reviewsPath = `${await findVenuePath()}/reviews`;
  const { data } = await createApiClient().get<ReviewPage>(reviewsPath);
  const photoKeys = [...new Set(data.items.flatMap(review => review.photoKeys))].slice(0, 5);
  const items = data.items.map(review => ({
    ...review,
    authorName: 'Константин Константинопольский-Жумабаев',
    text: `${review.text} `.repeat(8),
    editedAt: review.createdAt,
    photoKeys,
  }));
  await network.stubResponses(REVIEWS_PATH, { items, nextCursor: null });
  await app.open(reviewsPath);
  await page.getByRole('article').first().waitFor();
});

scenario('list-loading', async ({ page, app, network, t }) => {
  await network.holdRequests(REVIEWS_PATH);
  await app.open(`${await findVenuePath('оперы и балета')}/reviews`);
  await getButton(page, t('reviews.write')).waitFor();
});

scenario('list-error', async ({ page, app, network, t }) => {
  await network.failRequests(REVIEWS_PATH);
  await app.open(`${await findVenuePath()}/reviews`);
  await page.getByText(t('loadError.title')).waitFor();
});

scenario('report', async ({ page, app, t, editor }) => {
  await app.open(`${await findVenuePath()}/reviews`, { session: editor });
  await chooseMenuAction(page, t, t('reviews.report.action'));
  await page.getByRole('radio').first().tap();
});

scenario('block', async ({ page, app, t, editor }) => {
  await app.open(`${await findVenuePath()}/reviews`, { session: editor });
  await chooseMenuAction(page, t, t('reviews.block.action'));
  await page.getByText(t('reviews.block.title')).waitFor();
});

scenario('editor-invalid', async ({ page, app, t, editor }) => {
  await app.open(`${await findVenuePath('оперы и балета')}/review`, { session: editor });
  await page.getByRole('button', { name: t('reviews.editor.submit') }).tap();
  await page.getByText(t('reviews.editor.ratingRequired')).waitFor();
});

scenario('editor-filled', async ({ page, app, network, t, editor }) => {
  await network.stubResponses('/media', { key: '0'.repeat(32) }, { method: 'POST' });
  await app.open(`${await findVenuePath('Таш-Рабат')}/review`, { session: editor });
  await fillReview(page, t, 2);
});

scenario('editor-uploading', async ({ page, app, network, t, editor }) => {
  await network.holdRequests('/media');
  await app.open(`${await findVenuePath('Таш-Рабат')}/review`, { session: editor });
  await fillReview(page, t, 1);
});

scenario('editor-failed-draft', async ({ page, app, network, t, editor }) => {
  await network.failRequests('/media');
  await app.open(`${await findVenuePath('Таш-Рабат')}/review`, { session: editor });
  await fillReview(page, t, 3);
  await page.reload();
  await page.getByText(t('errors.internal_error')).scrollIntoViewIfNeeded();
});

scenario('editor-draft', async ({ page, app, t, editor }) => {
  await app.open(`${await findVenuePath()}/review`, { session: editor });
  await page.getByRole('radio').nth(3).tap();
  await page.reload();
  await page.getByText(t('reviews.editor.draftRestored')).waitFor();
});

scenario('editor-hidden', async ({ page, app, network, t, visitor }) => {
  const { data } = await createApiClient(visitor).get<OwnReviewPage>('/me/reviews?limit=1');
  const items = data.items.map(review => ({ ...review, status: 'hidden' }));
  await network.stubResponses('/me/reviews', { items, nextCursor: null });
  await app.open(`/venues/${items[0]?.venueId}/review`, { session: visitor });
  await page.getByText(t('reviews.editor.hidden')).waitFor();
});

scenario('editor-conflict', async ({ page, app, network, t, visitor }) => {
  const { data } = await createApiClient(visitor).get<OwnReviewPage>('/me/reviews?limit=1');
  await network.stubResponses('/me/reviews', { items: [], nextCursor: null });
  await app.open(`/venues/${data.items[0]?.venueId}/review`, { session: visitor });
  await page.getByRole('radio').last().tap();
  await page.getByRole('textbox').fill(t('reviews.editor.placeholder'));
  await network.restore();
  await page.getByRole('button', { name: t('reviews.editor.submit') }).tap();
  await page.getByText(t('reviews.editor.conflict')).scrollIntoViewIfNeeded();
});

scenario('editor-loading', async ({ page, app, network, t, editor }) => {
  await network.holdRequests('/me/reviews');
  await app.open(`${await findVenuePath()}/review`, { session: editor });
  await page.getByRole('heading', { name: t('reviews.editor.title') }).waitFor();
});

scenario('editor-offline', async ({ page, app, network, t, editor }) => {
  await app.open(`${await findVenuePath()}/review`, { session: editor });
  await page.getByRole('radio').nth(3).tap();
  await network.disconnect();
  await page.reload();
  await page.getByText(t('reviews.editor.draftRestored')).waitFor();
  await page.getByText(t('connection.offline')).waitFor();
});

scenario('editor-guest', async ({ page, app, t }) => {
  await app.open(`${await findVenuePath()}/review`);
  await page.getByText(t('reviews.editor.signInTitle')).waitFor();
});

scenario('own', async ({ page, app, network, t, visitor }) => {
  const { data } = await createApiClient(visitor).get<OwnReviewPage>('/me/reviews');
  const items = data.items.map((review, index) =>
    index === 1 ? { ...review, status: 'hidden' } : review,
  );
  await network.stubResponses('/me/reviews', { items, nextCursor: null });
  await app.open('/profile', { session: visitor });
  await scrollToElement(page.getByText(t('reviews.own.hidden')));
});

scenario('blocked-authors', async ({ page, app, network, t, visitor }) => {
  const items = [{ userId: visitor.user.id, displayName: 'Такси 24' }];
  await network.stubResponses('/me/blocks', { items, nextCursor: null });
  await app.open('/settings', { session: visitor });
  await page.getByText(t('reviews.block.unblock')).hover();
  await page.mouse.wheel(0, 200);
});
