import { scenario } from './support/scenario';

const NEAR_ALA_TOO = { latitude: 42.8772, longitude: 74.6053 };
const FRUNZE_MUSEUM = /Фрунзе|Frunze/;

scenario('map', async ({ page, app }) => {
  await app.open();
  await page.getByRole('button', { name: FRUNZE_MUSEUM }).waitFor();
});

scenario('preview-card', async ({ page, app, t }) => {
  await app.grantLocation(NEAR_ALA_TOO);
  await app.open();
  await page.getByRole('button', { name: t('map.list.nearby') }).waitFor();
  await page.getByRole('button', { name: FRUNZE_MUSEUM }).tap();
  await page.getByRole('region', { name: t('map.preview') }).waitFor();
});

scenario('nearby-list', async ({ page, app, t }) => {
  await app.grantLocation(NEAR_ALA_TOO);
  await app.open();
  await page.getByRole('button', { name: t('map.list.nearby') }).tap();
  await page
    .getByRole('region', { name: t('map.list.label') })
    .getByRole('button')
    .first()
    .waitFor();
});

scenario('search', async ({ page, app, t }) => {
  await app.open();
  await page.getByRole('searchbox').fill('манас');
  await page.getByRole('button', { name: t('map.list.results') }).waitFor();
});

scenario('search-empty', async ({ page, app, t }) => {
  await app.open();
  await page.getByRole('searchbox').fill('Louvre');
  await page.getByText(t('map.list.noMatchTitle')).waitFor();
});

scenario('region-filter', async ({ page, app, t }) => {
  await app.open();
  await page.getByRole('button', { name: t('map.allRegions') }).tap();
  await page.getByRole('dialog').waitFor();
});

scenario('region', async ({ page, app, t }) => {
  await app.open();
  await page.getByRole('button', { name: t('map.allRegions') }).tap();
  await page.getByRole('radio', { name: t('regions.issyk_kul') }).tap();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
});

scenario('country', async ({ page, app, t }) => {
  await app.open();
  await page.getByRole('button', { name: t('map.allRegions') }).tap();
  await page.getByRole('radio', { name: t('map.allRegions') }).tap();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
});

scenario('location-explanation', async ({ page, app, t }) => {
  await app.open();
  await page.getByRole('button', { name: t('map.locate') }).tap();
  await page.getByText(t('map.location.explanationTitle')).waitFor();
});

scenario('loading', async ({ page, app, network, t }) => {
  await network.holdRequests('/venues');
  await app.open();
  await page.getByRole('button', { name: t('map.list.places') }).tap();
  await page.getByRole('progressbar').waitFor();
});

scenario('empty', async ({ page, app, network, t }) => {
  await network.stubResponses('/venues', { items: [], nextCursor: null });
  await app.open();
  await page.getByText(t('map.list.emptyTitle')).waitFor();
});

scenario('error', async ({ page, app, network, t }) => {
  await network.failRequests('/venues');
  await app.open();
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
});

scenario('offline', async ({ page, app, network, t }) => {
  await app.grantLocation(NEAR_ALA_TOO);
  await app.open();
  await page.getByRole('button', { name: FRUNZE_MUSEUM }).waitFor();
  await network.disconnect();
  await page.getByRole('searchbox').fill('tash');
  await page.getByText(t('connection.offline')).waitFor();
});

scenario('same-position', async ({ page, app, t }) => {
  await app.grantLocation({ latitude: 40.7693, longitude: 73.3007 });
  await app.open();
  await page.locator('[data-center^="40.7"]').waitFor();
  const venues = t('counts.venues', { count: 2 });
  await page.getByRole('button', { name: t('map.clusterLabel', { venues }) }).tap();
  await page.getByText(t('map.list.samePosition')).waitFor();
});

scenario('type-filter', async ({ page, app, t }) => {
  await app.open();
  await page.getByRole('radio', { name: t('venueTypeFilters.creative_space') }).tap();
  await page.getByRole('button', { name: t('map.list.places') }).tap();
  await page.getByRole('region', { name: t('map.list.label') }).waitFor();
});

scenario('offline-first-start', async ({ page, app, network, t }) => {
  await network.disconnect();
  await app.open();
  await page.getByText(t('loadError.offlineTitle')).waitFor();
});
