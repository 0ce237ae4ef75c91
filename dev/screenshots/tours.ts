import { expect, type Page } from '@playwright/test';
import type { Tour } from '@/api/generated/types.gen';
import type { App } from '../../e2e/support/App';
import { createApiClient } from '../../e2e/support/api';
import { scenario } from './support/scenario';
import { findSeededId } from './support/seed';

async function fetchTour(venueName: string): Promise<Tour> {
  const id = await findSeededId('tours', venueName);
  return (await createApiClient().get<Tour>(`/tours/${id}`)).data;
}

async function waitForPanorama(page: Page): Promise<void> {
  await expect(page.getByRole('img', { name: '360°' })).toHaveAttribute('aria-busy', 'false', {
    timeout: 60_000,
  });
}

/** Opens `tour` on a phone that has a gyroscope. */
async function openTour(app: App, page: Page, tour: Tour): Promise<void> {
  await app.open(`/tours/${tour.id}`);
  await waitForPanorama(page);
  await page.evaluate(() =>
    window.dispatchEvent(
      new DeviceOrientationEvent('deviceorientation', { alpha: 0, beta: 90, gamma: 0 }),
    ),
  );
}

scenario('tour-first-use', async ({ app, page }) => {
  await openTour(app, page, await fetchTour('Бурана'));
});

scenario('tour', async ({ app, page, t }) => {
  await openTour(app, page, await fetchTour('Исторический музей'));
  await page.getByRole('switch').tap();
  await page.getByRole('tab').last().tap();
  await page.getByText(t('tours.loadingScene')).waitFor({ state: 'hidden' });
  await waitForPanorama(page);
});

scenario('tour-controls-long-text', async ({ app, page, network, t }) => {
  const tour = await fetchTour('Таш-Рабат');
  const title = {
    ru: 'Центральный купольный зал караван-сарая и галерея с кельями для путников',
    ky: '',
    en: '',
  };
  const scenes = tour.scenes.map(scene => ({ ...scene, title }));
  await network.stubResponses(`/tours/${tour.id}`, { ...tour, scenes });
  await openTour(app, page, tour);
  await page.getByRole('button', { name: t('tours.dismissHint') }).tap();
  await page.getByRole('button', { name: t('tours.viewControls') }).tap();
});

scenario('tour-low-resolution', async ({ app, page }) => {
  await page.route(/size=full/, route => route.fulfill({ status: 500 }));
  await openTour(app, page, await fetchTour('Исторический музей'));
});

scenario('tour-loading', async ({ app, page, network }) => {
  await network.holdRequests(/^\/media\//);
  await app.open(`/tours/${(await fetchTour('Бурана')).id}`);
  await page.getByRole('heading').waitFor();
});

scenario('tour-unavailable', async ({ app, page, network, t }) => {
  const tour = await fetchTour('Исторический музей');
  await network.failRequests(`/tours/${tour.id}`);
  await app.open(`/tours/${tour.id}?venueId=${tour.venueId}`);
  await page.getByText(t('tours.unavailable')).waitFor();
});

scenario('tour-offline', async ({ app, page, network, t }) => {
  await network.disconnect();
  await app.open(`/tours/${(await fetchTour('Бурана')).id}`);
  await page.getByText(t('tours.notSaved')).waitFor();
});
