import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createApiClient } from '../../e2e/support/api';
import type { App } from '../../e2e/support/App';
import { captureStableFrame, trackPendingRequests } from './support/capture';
import { scenario } from './support/scenario';
import { scrollToElement } from './support/scrolling';
import { findSeededId } from './support/seed';

const NO_EVENTS = { items: [], nextCursor: null };
const OPERA_THEATER = 'оперы и балета';
const LONG_TITLE =
  'Гала-концерт лауреатов Международного фестиваля традиционной музыки кочевых народов';

async function waitForEvents(page: Page): Promise<void> {
  await page
    .getByText(/^\d\d:\d\d$/)
    .first()
    .waitFor();
}

/** Opens the list and waits until its thumbnails have been downloaded. */
async function storeEventList(page: Page, app: App): Promise<void> {
  const pendingRequests = trackPendingRequests(page);
  await app.open('/events');
  await waitForEvents(page);
  await captureStableFrame(page, () => pendingRequests.size > 0);
}

async function openFilters(page: Page, t: TFunction): Promise<void> {
  await waitForEvents(page);
  await page.getByRole('button', { name: t('events.filters.title') }).tap();
  await page.getByRole('button', { name: t('events.filters.show') }).waitFor();
}

scenario('list', async ({ page, app }) => {
  await app.grantLocation();
  await app.open('/events');
  await waitForEvents(page);
});

scenario('list-scrolled', async ({ page, app }) => {
  await app.grantLocation();
  await app.open('/events');
  await waitForEvents(page);
  await page.mouse.move(180, 450);
  await page.mouse.wheel(0, 900);
});

scenario('list-filtered', async ({ page, app, t }) => {
  await app.grantLocation();
  await app.open('/events');
  await page.getByRole('switch', { name: t('events.presets.weekend') }).tap();
  await page.getByRole('switch', { name: t('events.filters.nearby') }).tap();
  await page.getByRole('switch', { name: t('events.filters.freeChip') }).tap();
});

scenario('list-loading', async ({ page, app, network }) => {
  await network.holdRequests('/events');
  await app.open('/events');
  await page.getByRole('progressbar').waitFor();
});

scenario('list-filter-loading', async ({ page, app, network, t }) => {
  await app.open('/events');
  await waitForEvents(page);
  await network.holdRequests('/events');
  await page.getByRole('switch', { name: t('events.filters.freeChip') }).tap();
  await page.getByRole('progressbar').waitFor();
});

scenario('list-empty', async ({ page, app, network, t }) => {
  await network.stubResponses('/events', NO_EVENTS);
  await app.open('/events');
  await page.getByRole('switch', { name: t('events.filters.freeChip') }).tap();
  await page.getByText(t('events.empty.filteredTitle')).waitFor();
});

scenario('list-error', async ({ page, app, network, t }) => {
  await network.failRequests('/events');
  await app.open('/events');
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
});

scenario('list-offline', async ({ page, app, network, t }) => {
  await storeEventList(page, app);
  await network.disconnect();
  await app.open('/events');
  await page.getByText(t('events.filters.offline')).waitFor();
  await waitForEvents(page);
});

scenario('filters', async ({ page, app, t }) => {
  await app.open('/events');
  await openFilters(page, t);
  await page.getByRole('checkbox', { name: t('events.categories.concert') }).tap();
});

scenario('date-picker', async ({ page, app, t }) => {
  await app.open('/events');
  await openFilters(page, t);
  await page.getByLabel(new RegExp(`^${t('events.filters.to')}: `)).tap();
  await page.getByRole('button', { name: t('common.done') }).waitFor();
});

scenario('detail', async ({ page, app, t }) => {
  await app.grantLocation();
  await app.open(`/events/${await findSeededId('events', 'комуз')}`);
  await page.getByRole('button', { name: t('events.calendar.add') }).waitFor();
});

scenario('detail-exhibition', async ({ page, app, t }) => {
  await app.open(`/events/${await findSeededId('events', 'шырдак')}`);
  await page.getByRole('button', { name: t('route.action') }).waitFor();
  await page.mouse.move(180, 450);
  await page.mouse.wheel(0, 900);
});

scenario('detail-cancelled', async ({ page, app, t }) => {
  await app.open(`/events/${await findSeededId('events', '', 'cancelled')}`);
  await page.getByText(t('events.cancelled')).waitFor();
});

scenario('detail-offline', async ({ page, app, network, t }) => {
  await storeEventList(page, app);
  await network.disconnect();
  await page
    .getByRole('button', { name: /\d\d:\d\d/ })
    .first()
    .tap();
  await page.getByText(t('events.detailsNotSaved')).waitFor();
});

scenario('detail-loading', async ({ page, app, network }) => {
  await network.holdRequests(/^\/events\/.+/);
  await app.open(`/events/${await findSeededId('events')}`);
  await page.getByRole('progressbar').waitFor();
});

scenario('detail-withdrawn', async ({ page, app, t }) => {
  await app.open(`/events/${await findSeededId('events', '', 'draft')}`);
  await page.getByText(t('loadError.notFoundMessage')).waitFor();
});

scenario('venue-carousel', async ({ page, app, t }) => {
  await app.open(`/venues/${await findSeededId('venues', OPERA_THEATER)}`);
  await scrollToElement(page.getByRole('heading', { name: t('events.atVenue') }));
});

scenario('venue-schedule', async ({ page, app }) => {
  await app.open(`/venues/${await findSeededId('venues', OPERA_THEATER)}/events`);
  await waitForEvents(page);
});

scenario('list-end', async ({ page, app, t }) => {
  await app.open('/events');
  await openFilters(page, t);
  await page.getByRole('radio', { name: t('events.presets.tomorrow') }).tap();
  await page.getByRole('button', { name: t('events.filters.show') }).tap();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await scrollToElement(page.getByRole('button', { name: t('events.filters.changeDates') }));
});

scenario.describe('on a device in Berlin', () => {
  scenario.use({ timezoneId: 'Europe/Berlin' });

  scenario('detail-long-text', async ({ page, app, network, t }) => {
    const path = `/events/${await findSeededId('events', 'комуз')}`;
    const { data: event } = await createApiClient().get(path);
    await network.stubResponses(path, {
      ...event,
      title: { ru: LONG_TITLE, ky: '', en: '' },
      priceKgs: null,
      ticketUrl: 'https://tickets.example.org/komuz',
    });
    await app.open(path);
    await scrollToElement(page.getByText(t('events.bishkekTime')));
  });
});

scenario('venue-schedule-empty', async ({ page, app, t }) => {
  await app.open(`/venues/${await findSeededId('venues', 'Artemis')}/events`);
  await page.getByText(t('events.empty.venueMessage')).waitFor();
});
