import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../e2e/support/api';
import { scenario } from './support/scenario';
import { scrollToElement } from './support/scrolling';
import { findSeededId } from './support/seed';

const VENUE_DETAILS_PATH = /^\/venues\/[\da-f-]{36}$/;
const FIRST_PHOTO = /^(Фото|Сүрөт|Photo) 1/;

async function findVenuePath(query: string): Promise<string> {
  return `/venues/${await findSeededId('venues', query)}`;
}

scenario('venue', async ({ page, app, t }) => {
  await app.grantLocation();
  await app.open(await findVenuePath('Бурана'));
  await page.getByRole('button', { name: t('venues.openTour') }).waitFor();
});

scenario('long-name', async ({ page, app, t }) => {
  await app.open(await findVenuePath('оперы и балета'));
  await page.getByText(t('route.copy')).waitFor();
});

scenario('scrolled', async ({ page, app, t }) => {
  await app.open(await findVenuePath('оперы и балета'));
  await page.getByText(t('route.copy')).hover();
  await page.mouse.wheel(0, 240);
});

scenario('route', async ({ page, app, t }) => {
  await app.open(await findVenuePath('Бурана'));
  await page.getByRole('button', { name: t('route.action'), exact: true }).tap();
  await page.getByRole('dialog').waitFor();
});

scenario('photo-viewer', async ({ page, app, t }) => {
  await app.open(await findVenuePath('Бурана'));
  await page.getByRole('button', { name: t('venues.openTour') }).waitFor();
  await page.getByRole('button', { name: FIRST_PHOTO }).first().tap();
  await page.getByRole('dialog').waitFor();
});

scenario('loading', async ({ page, app, network, t }) => {
  await network.holdRequests(VENUE_DETAILS_PATH);
  await app.open(await findVenuePath('Бурана'));
  await page.getByRole('button', { name: t('route.action') }).waitFor();
});

scenario('error', async ({ page, app, network, t }) => {
  await network.failRequests(VENUE_DETAILS_PATH);
  await app.open(await findVenuePath('Бурана'));
  await page.getByRole('button', { name: t('route.action') }).waitFor();
  await page.getByRole('button', { name: t('common.retry') }).scrollIntoViewIfNeeded();
});

scenario('not-found', async ({ page, app, t }) => {
  await app.open(`/venues/${randomUUID()}`);
  await page.getByText(t('loadError.notFoundTitle')).waitFor();
});

scenario('offline-never-opened', async ({ page, app, network, t }) => {
  await app.grantLocation();
  await app.open();
  await page.getByRole('searchbox').fill('таш-рабат');
  const row = page
    .getByRole('region', { name: t('map.list.label') })
    .getByRole('button')
    .first();
  await row.getByText(/Рабат|Rabat/).waitFor();
  await network.disconnect();
  await row.tap();
  await page.getByText(t('loadError.offlineTitle')).waitFor();
});

scenario('contacts', async ({ page, app, network, t }) => {
  const path = await findVenuePath('оперы и балета');
  const { data: venue } = await createApiClient().get(path);
  await network.stubResponses(path, {
    ...venue,
    phone: '+996 312 000000',
    website: 'https://www.opera-and-ballet.example.org/ky/repertoire',
  });
  await app.grantLocation();
  await app.open(path);
  await scrollToElement(page.getByText(t('venues.phone'), { exact: true }));
});

scenario('without-photos-and-translations', async ({ page, app, network, t }) => {
  const path = await findVenuePath('Artemis');
  const { data: venue } = await createApiClient().get(path);
  await network.stubResponses(path, { ...venue, coverKey: null, photoKeys: [] });
  await app.open(path);
  await page.getByText(t('route.copy')).waitFor();
});

scenario('offline', async ({ page, app, network, t }) => {
  const path = await findVenuePath('Бурана');
  await app.open(path);
  await page.getByText(t('route.copy')).waitFor();
  await page.getByRole('button', { name: FIRST_PHOTO }).locator('img').first().waitFor();
  await network.disconnect();
  await app.open(path);
  await page.getByText(t('connection.offline')).waitFor();
});
