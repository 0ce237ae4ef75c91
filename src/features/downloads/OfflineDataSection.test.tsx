import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { startSession } from '@/stores/session';
import { createMemoryAdapters } from '../../../test/adapters/memoryAdapters';
import { createPlan } from '../../../test/factories/downloads';
import { createTestStorage, mockEntryLists } from '../../../test/offlineStorage';
import { renderWithProviders } from '../../../test/render';
import { pressButton } from '../../../test/userActions';
import { OfflineDataSection } from './OfflineDataSection';

async function renderWithStoredData() {
  mockEntryLists();
  const adapters = createMemoryAdapters();
  const storage = createTestStorage({}, adapters.fileStore);
  await storage.items.write({ kind: 'venue', id: 'v2' }, {});
  adapters.fileStore.serveFile = url => (url.includes('panorama') ? 104 * 1024 * 1024 : 1000);
  await storage.media.fetchUri({ key: 'panorama', size: 'full', kind: 'tour' });
  await storage.downloads.start(createPlan(['a']));
  return renderWithProviders(<OfflineDataSection />, { adapters });
}

async function clearOfflineData() {
  await pressButton(/Clear offline data/);
  await pressButton('Clear');
  await screen.findByText('Offline data cleared');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows the storage by kind and the item count', async () => {
  await renderWithStoredData();

  expect(await screen.findByText('1 of 200 items')).toBeOnTheScreen();
  expect(screen.getByText(/^104\sMB$/)).toBeOnTheScreen();
});

it('shows a total of 0.1 MB, not 0, for one small file', async () => {
  const adapters = createMemoryAdapters();
  adapters.fileStore.serveFile = () => 1000;
  const { media } = createTestStorage({}, adapters.fileStore);
  await media.fetchUri({ key: 'a', size: 'thumbnail', kind: 'venue' });

  await renderWithProviders(<OfflineDataSection />, { adapters });

  expect(await screen.findByText(/^0\.1 of 300\sMB$/)).toBeOnTheScreen();
});

it('removes a download after confirmation', async () => {
  const { adapters } = await renderWithStoredData();

  await pressButton(/Naryn Region/);
  await pressButton('Delete from this phone');
  await pressButton('Delete');

  await waitFor(() => expect(screen.queryByRole('button', { name: /Naryn Region/ })).toBeNull());
  expect(await adapters.fileStore.getFile('offline/files/a-preview.jpg')).toBeNull();
});

it('clears the cache and the downloads', async () => {
  const { adapters } = await renderWithStoredData();

  await clearOfflineData();

  expect(await screen.findByText('0 of 200 items')).toBeOnTheScreen();
  expect(await adapters.fileStore.listNames('offline/files')).toEqual([]);
  expect(await adapters.fileStore.listNames('offline/downloads')).toEqual([]);
});

it('keeps the settings, the session and drafts when it clears', async () => {
  const { adapters } = await renderWithStoredData();
  await act(async () => startSession({ token: 'token', user: { id: 'u1' } }));
  await AsyncStorage.setItem('settings', '{}');
  await AsyncStorage.setItem('users/u1/draft', 'text');

  await clearOfflineData();

  expect(await AsyncStorage.getAllKeys()).toEqual(['settings', 'users/u1/draft']);
  expect(await adapters.secureStorage.getItem('session')).toContain('"token":"token"');
});
