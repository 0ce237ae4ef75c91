import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { scenario } from './support/scenario';
import { findSeededId } from './support/seed';

async function chooseNaryn(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: t('offline.saveRegion') }).tap();
  await page.getByRole('button', { name: t('regions.naryn') }).tap();
}

async function confirmDownload(page: Page, t: TFunction): Promise<void> {
  const name = t('offline.confirmSave', { size: '' });
  await page.getByRole('dialog').getByRole('button', { name }).tap();
}

async function downloadNaryn(page: Page, t: TFunction): Promise<void> {
  await chooseNaryn(page, t);
  await confirmDownload(page, t);
  await page.getByText(t('offline.savedToast', { name: t('regions.naryn') })).waitFor();
}

scenario('download-regions', async ({ page, app, t }) => {
  await app.open('/settings');
  await page.getByRole('button', { name: t('offline.saveRegion') }).tap();
  await page.getByRole('button', { name: t('regions.naryn') }).waitFor();
});

scenario('download-size', async ({ page, app, t }) => {
  await app.open('/settings');
  await chooseNaryn(page, t);
  await page.getByText(t('offline.confirmMessage')).waitFor();
});

scenario('download-refused', async ({ page, app, network, t }) => {
  await network.stubResponses('/downloads/regions/naryn', {
    venues: [{ id: 'venue' }],
    tours: [],
    articles: [],
    files: [{ key: 'panorama', size: 'full', kind: 'tour', byteCount: 340_000_000 }],
  });
  await app.open('/settings');
  await chooseNaryn(page, t);
  await page.getByText(t('offline.refusedTitle')).waitFor();
});

scenario('download-progress', async ({ page, app, network, t }) => {
  await app.open(`/venues/${await findSeededId('venues', 'Таш-Рабат')}`);
  await page.getByRole('button', { name: t('offline.save') }).tap();
  await network.holdRequests(/^\/media\//);
  await confirmDownload(page, t);
  await page.getByRole('progressbar', { name: t('offline.saving') }).scrollIntoViewIfNeeded();
});

scenario('download-interrupted', async ({ page, app, network, t }) => {
  await app.open('/settings');
  await chooseNaryn(page, t);
  await network.failRequests(/^\/media\//);
  await confirmDownload(page, t);
  await page.getByText(t('offline.incomplete')).scrollIntoViewIfNeeded();
});

scenario('download-menu', async ({ page, app, t }) => {
  await app.open('/settings');
  await downloadNaryn(page, t);
  await page.getByRole('button', { name: t('regions.naryn') }).tap();
  await page.getByRole('button', { name: t('offline.update') }).waitFor();
});

scenario('storage', async ({ page, app, t }) => {
  await app.open('/settings');
  await downloadNaryn(page, t);
});

scenario('storage-clear', async ({ page, app, t }) => {
  await app.open('/settings');
  await page.getByRole('button', { name: t('offline.clear') }).tap();
  await page.getByText(t('offline.clearMessage')).waitFor();
});

scenario('downloaded-venue-offline', async ({ page, app, network, t }) => {
  await app.open('/settings');
  await downloadNaryn(page, t);
  await network.disconnect();
  await app.open(`/venues/${await findSeededId('venues', 'Таш-Рабат')}`);
  await page.getByText(t('connection.offline')).waitFor();
  await page.getByRole('button', { name: t('venues.openTour') }).waitFor();
});
