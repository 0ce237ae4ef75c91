import type { Page } from '@playwright/test';
import { createImageFile } from '../../e2e/support/factories/images';
import { chooseFiles } from '../../e2e/support/fileChooser';
import { getButton, getField } from '../../e2e/support/locators';
import { scenario } from './support/scenario';
import { scrollToElement } from './support/scrolling';
import { findSeededId } from './support/seed';

async function scrollToTop(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .first()
    .evaluate(element => {
      element.scrollIntoView();
      // The browser also scrolls the page itself, which a phone cannot do.
      window.scrollTo(0, 0);
    });
}

async function findVenueFormPath(): Promise<string> {
  return `/editor/venue/${await findSeededId('venues', 'Национальный исторический музей')}`;
}

for (const kind of ['venues', 'events', 'tours', 'articles'] as const) {
  scenario(`list-${kind}`, async ({ page, app, t, editor }) => {
    await app.open('/editor', { session: editor });
    await page.getByRole('tab', { name: t(`editor.kinds.${kind}.tab`) }).tap();
    await page.getByText('RU', { exact: true }).first().waitFor();
  });
}

scenario('list-untranslated', async ({ page, app, t, editor }) => {
  await app.open('/editor', { session: editor });
  await page.getByRole('button', { name: t('editor.filters.untranslated') }).tap();
  await page.getByRole('radio', { name: t('editor.filters.missing.any') }).tap();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
});

scenario('list-loading', async ({ page, app, network, editor }) => {
  await network.holdRequests(/^\/editor/);
  await app.open('/editor', { session: editor });
  await page.getByRole('progressbar').waitFor();
});

scenario('list-empty', async ({ page, app, network, t, editor }) => {
  await network.stubResponses('/editor/venues', { items: [], nextCursor: null });
  await app.open('/editor', { session: editor });
  await page.getByText(t('editor.kinds.venues.empty')).waitFor();
});

scenario('list-no-matches', async ({ page, app, t, editor }) => {
  await app.open('/editor', { session: editor });
  await page.getByRole('searchbox').fill('планетарий');
  await page.getByText(t('editor.list.noMatches')).waitFor();
});

scenario('list-error', async ({ page, app, network, t, editor }) => {
  await network.failRequests(/^\/editor/);
  await app.open('/editor', { session: editor });
  await page.getByText(t('loadError.title')).waitFor();
});

scenario('venue-form', async ({ page, app, t, editor }) => {
  await app.open(await findVenueFormPath(), { session: editor });
  await page.getByRole('radio', { name: 'Кыргызча' }).tap();
  await getField(page, t('editor.fields.name')).focus();
});

scenario('venue-form-position', async ({ page, app, t, editor }) => {
  await app.open(await findVenueFormPath(), { session: editor });
  await scrollToTop(page, t('editor.venue.position'));
});

scenario('venue-form-upload-failed', async ({ page, app, network, t, editor }) => {
  await network.failRequests('/media', { method: 'POST' });
  await app.open(await findVenueFormPath(), { session: editor });
  await chooseFiles(page, t('editor.images.add'), [createImageFile()]);
  await page.getByText(t('errors.internal_error')).waitFor();
  await scrollToTop(page, t('editor.fields.photos'));
});

scenario('venue-form-contacts', async ({ page, app, t, editor }) => {
  await app.open(await findVenueFormPath(), { session: editor });
  await scrollToTop(page, t('editor.venue.address'));
});

scenario('venue-form-invalid', async ({ page, app, t, editor }) => {
  await app.open('/editor/venue', { session: editor });
  await getButton(page, t('editor.actions.publish')).tap();
  await page.getByText(t('editor.form.invalid')).waitFor();
});

scenario('venue-form-loading', async ({ page, app, network, editor }) => {
  await network.holdRequests(/^\/editor/);
  await app.open(await findVenueFormPath(), { session: editor });
  await page.getByRole('progressbar').waitFor();
});

scenario('venue-form-offline', async ({ page, app, network, t, editor }) => {
  await network.disconnect();
  await app.open('/editor/venue', { session: editor });
  await page.getByText(t('connection.offline')).waitFor();
});

scenario('venue-form-conflict', async ({ page, app, network, t, editor }) => {
  await network.failRequests(/^\/editor/, { method: 'PUT', status: 409, code: 'stale_version' });
  await app.open(await findVenueFormPath(), { session: editor });
  await getButton(page, t('common.save')).tap();
  await getButton(page, t('editor.conflict.merge')).waitFor();
});

scenario('unpublish-warning', async ({ page, app, t, editor }) => {
  await app.open(`/editor/venue/${await findSeededId('venues', 'оперы')}`, { session: editor });
  await getButton(page, t('common.moreActions')).tap();
  await getButton(page, t('editor.actions.unpublish')).tap();
  await page.getByText(t('editor.unpublishWarning.title')).waitFor();
});

scenario('event-form', async ({ page, app, t, editor }) => {
  await app.open(`/editor/event/${await findSeededId('events', 'Травиата')}`, { session: editor });
  await scrollToTop(page, t('editor.event.category'));
});

scenario('event-form-times', async ({ page, app, t, editor }) => {
  await app.open(`/editor/event/${await findSeededId('events', 'Травиата')}`, { session: editor });
  await scrollToTop(page, t('editor.event.times'));
});

scenario('event-menu', async ({ page, app, t, editor }) => {
  await app.open(`/editor/event/${await findSeededId('events')}`, { session: editor });
  await getButton(page, t('common.moreActions')).tap();
  await getButton(page, t('editor.actions.duplicate')).waitFor();
});

scenario('event-add-dates', async ({ page, app, t, editor }) => {
  await app.open(`/editor/event/${await findSeededId('events')}`, { session: editor });
  await getButton(page, t('editor.event.addDates')).tap();
  await getButton(page, t('editor.event.anotherDate')).tap();
});

scenario('venue-picker', async ({ page, app, t, editor }) => {
  await app.open('/editor/event', { session: editor });
  await page.getByRole('button', { name: `${t('editor.fields.venue')}: ` }).tap();
  await page.getByText('RU', { exact: true }).first().waitFor();
});

scenario('article-form', async ({ page, app, t, editor }) => {
  await app.open(`/editor/article/${await findSeededId('articles')}`, { session: editor });
  await getField(page, t('editor.article.body')).waitFor();
});

scenario('article-form-details', async ({ page, app, t, editor }) => {
  await app.open(`/editor/article/${await findSeededId('articles')}`, { session: editor });
  await scrollToTop(page, t('editor.fields.photos'));
});

scenario('tour-form', async ({ page, app, editor }) => {
  await app.open(`/editor/tour/${await findSeededId('tours')}`, { session: editor });
  await page.locator('[role=img][aria-busy=false]').waitFor();
});

scenario('tour-form-hotspots', async ({ page, app, t, editor }) => {
  await app.open(`/editor/tour/${await findSeededId('tours')}`, { session: editor });
  await page.locator('[role=img][aria-busy=false]').waitFor();
  await scrollToElement(page.getByText(t('editor.tour.hotspotTarget')));
});

scenario('tour-form-uploading', async ({ page, app, network, t, editor }) => {
  await network.holdRequests('/media', { method: 'POST' });
  await app.open(`/editor/tour/${await findSeededId('tours')}`, { session: editor });
  await chooseFiles(page, t('editor.tour.addPanorama'), [
    createImageFile({ imageType: 'panorama' }),
  ]);
  await scrollToTop(page, t('editor.uploads.running'));
  await page.locator('[role=img][aria-busy=false]').waitFor();
});

scenario('tour-form-empty', async ({ page, app, t, editor }) => {
  await app.open('/editor/tour', { session: editor });
  await page.getByText(t('editor.tour.emptyTitle')).waitFor();
});
