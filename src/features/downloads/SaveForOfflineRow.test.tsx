import { screen } from '@testing-library/react-native';
import { createMemoryAdapters } from '../../../test/adapters/memoryAdapters';
import { matchPath, mockApi, setOffline } from '../../../test/api';
import { createBundle, createPlan } from '../../../test/factories/downloads';
import { createTestStorage, mockEntryLists } from '../../../test/offlineStorage';
import { renderWithProviders } from '../../../test/render';
import { pressButton } from '../../../test/userActions';
import { SaveForOfflineRow } from './SaveForOfflineRow';

const MEGABYTE = 1024 * 1024;

let adapters: ReturnType<typeof createMemoryAdapters>;

function renderRow(bundle = createBundle(['a', 'b'], 2 * MEGABYTE)) {
  mockApi.onGet(matchPath('/downloads/venues/v1')).reply(200, bundle);
  return renderWithProviders(<SaveForOfflineRow target={{ venueId: 'v1' }} />, { adapters });
}

async function startDownload() {
  await renderRow();
  await pressButton(/Save for offline/);
  await pressButton(/Save · 4\sMB/);
}

function stallAtPhotoB() {
  adapters.fileStore.serveFile = url => (url.includes('/b?') ? new Promise(() => {}) : 1000);
}

beforeEach(() => {
  jest.useFakeTimers();
  adapters = createMemoryAdapters();
  mockEntryLists();
});
afterEach(() => jest.useRealTimers());

it('shows the size before it downloads anything', async () => {
  await renderRow();

  await pressButton(/Save for offline/);

  expect(await screen.findByRole('button', { name: /Save · 4\sMB/ })).toBeOnTheScreen();
  expect(adapters.fileStore.downloadedUrls).toEqual([]);
});

it('shows a finished download as saved', async () => {
  await startDownload();

  expect(await screen.findByRole('button', { name: /^Saved for offline/ })).toBeOnTheScreen();
});

it('shows the progress of a running download', async () => {
  stallAtPhotoB();

  await startDownload();

  expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeOnTheScreen();
});

it('offers the download again after it is canceled', async () => {
  stallAtPhotoB();
  await startDownload();

  await pressButton('Cancel the download');

  expect(await screen.findByRole('button', { name: /Save for offline/ })).toBeOnTheScreen();
});

it('completes an interrupted download by itself on reconnection', async () => {
  adapters.fileStore.serveFile = () => Promise.reject(new Error('connection reset'));
  await startDownload();
  await screen.findByText(/The download stopped/);
  setOffline(true);
  adapters.fileStore.serveFile = () => 1000;

  setOffline(false);

  expect(await screen.findByRole('button', { name: /^Saved for offline/ })).toBeOnTheScreen();
});

it('refuses a download that does not fit, with the sizes', async () => {
  await renderRow(createBundle(['a'], 310 * MEGABYTE));

  await pressButton(/Save for offline/);

  expect(await screen.findByText(/This needs 310\sMB, and 280\sMB is left/)).toBeOnTheScreen();
});

it('needs a connection to save', async () => {
  setOffline(true);
  await renderRow();

  await pressButton(/Save for offline/);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

it('names the downloaded region that already has the venue', async () => {
  await createTestStorage({}, adapters.fileStore).downloads.start(createPlan(['a']));

  await renderRow();

  expect(await screen.findByText('With the region: Naryn Region')).toBeOnTheScreen();
});

it('offers only the new files in an update', async () => {
  await createTestStorage({}, adapters.fileStore).downloads.start(
    createPlan(['a'], { venueId: 'v1' }),
  );
  await renderRow();

  await pressButton(/^Saved for offline/);
  await pressButton('Update');

  expect(await screen.findByRole('button', { name: /Save · 2\sMB/ })).toBeOnTheScreen();
});
