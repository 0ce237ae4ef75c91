import type { FavoritePage } from '@/api/generated/types.gen';
import { createApiClient } from '../../e2e/support/api';
import { getButton } from '../../e2e/support/locators';
import { swipeLeft } from '../../e2e/support/swipe';
import { scenario } from './support/scenario';
import { findSeededId } from './support/seed';

const PATH = '/me/favorites';
const LONG_NAME = 'Ысык-Көл облусундагы көчмөндөр цивилизациясынын жана кол өнөрчүлүгүнүн музейи';

scenario('favorites', async ({ page, app, t, visitor }) => {
  await app.grantLocation();
  await app.open('/favorites', { session: visitor });
  await page.getByText(t('favorites.swipeHint')).waitFor();
});

scenario('favorites-swipe', async ({ page, app, t, visitor }) => {
  await app.open('/favorites', { session: visitor });
  await page.getByText(t('favorites.swipeHint')).waitFor();
  await swipeLeft(page.getByRole('button').nth(1));
  await getButton(page, t('favorites.removeShort')).waitFor();
});

scenario('favorites-undo', async ({ page, app, network, t, visitor }) => {
  await network.holdRequests(/^\/me\/favorites\/.+/);
  await app.open('/favorites', { session: visitor });
  await page.getByText(t('favorites.swipeHint')).waitFor();
  await swipeLeft(page.getByRole('button').first());
  await getButton(page, t('favorites.removeShort')).tap();
  await getButton(page, t('favorites.undo')).waitFor();
});

scenario('favorites-long-text', async ({ page, app, network, t, visitor }) => {
  const { data } = await createApiClient(visitor).get<FavoritePage>(PATH);
  const items = data.items.map((favorite, index) => ({
    ...favorite,
    isAvailable: index !== 1,
    venue: { ...favorite.venue, name: { ru: LONG_NAME, ky: LONG_NAME, en: '' } },
  }));
  await network.stubResponses(PATH, { items, nextCursor: null });
  await app.open('/favorites', { session: visitor });
  await page.getByText(t('favorites.unavailable')).waitFor();
});

scenario('favorites-guest', async ({ page, app, t }) => {
  await app.open('/favorites');
  await page.getByText(t('favorites.guest.title')).waitFor();
});

scenario('favorites-sign-in', async ({ page, app, t }) => {
  await app.open(`/venues/${await findSeededId('venues', 'оперы и балета')}`);
  await getButton(page, t('favorites.add')).tap();
  await getButton(page, t('auth.signIn')).waitFor();
});

scenario('favorites-empty', async ({ page, app, network, t, visitor }) => {
  await network.stubResponses(PATH, { items: [], nextCursor: null });
  await app.open('/favorites', { session: visitor });
  await page.getByText(t('favorites.empty.title')).waitFor();
});

scenario('favorites-loading', async ({ page, app, network, visitor }) => {
  await network.holdRequests(PATH);
  await app.open('/favorites', { session: visitor });
  await page.getByRole('progressbar').waitFor();
});

scenario('favorites-error', async ({ page, app, network, t, visitor }) => {
  await network.failRequests(PATH);
  await app.open('/favorites', { session: visitor });
  await getButton(page, t('common.retry')).waitFor();
});

scenario('favorites-offline', async ({ page, app, network, t, visitor }) => {
  await app.open('/favorites', { session: visitor });
  await page.getByText(t('favorites.swipeHint')).waitFor();
  await page.getByRole('button').first().locator('img').waitFor();
  await page.waitForLoadState('networkidle');
  await network.disconnect();
  await app.open('/favorites');
  await page.getByText(t('connection.offline')).waitFor();
});
