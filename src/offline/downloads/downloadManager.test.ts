import { waitFor } from '@testing-library/react-native';
import { createPlan } from '../../../test/factories/downloads';
import { createTestStorage, listStoredImages, mockEntryLists } from '../../../test/offlineStorage';
import { createStoredItem } from '../queries/storedItem';

type TestStorage = ReturnType<typeof createTestStorage>;

const NARYN = { region: 'naryn' } as const;

const readVenue = (storage: TestStorage) =>
  createStoredItem(storage, { kind: 'venue', id: 'v1' }).read();

async function getStatuses({ downloads }: TestStorage) {
  await downloads.refresh();
  return downloads.store.getState().statuses;
}

async function interruptAtPhotoB(storage: TestStorage, photoKeys = ['a', 'b']) {
  const { serveFile } = storage.fileStore;
  storage.fileStore.serveFile = url =>
    url.includes('/b?') ? Promise.reject(new Error('disk is full')) : 1000;
  const outcome = await storage.downloads.start(createPlan(photoKeys));
  storage.fileStore.serveFile = serveFile;
  await waitFor(async () => expect(await listStoredImages(storage)).toContain('a-preview.jpg'));
  return outcome;
}

beforeEach(mockEntryLists);

it('keeps a download complete and readable after a restart', async () => {
  const { downloads, fileStore } = createTestStorage();
  await downloads.start(createPlan(['a']));

  const restarted = createTestStorage({}, fileStore);

  expect(await getStatuses(restarted)).toMatchObject([{ target: NARYN, isComplete: true }]);
  expect(await readVenue(restarted)).toMatchObject({ id: 'v1' });
});

it('stores the catalog and the heritage lists with a download', async () => {
  const { downloads, fileStore } = createTestStorage();

  await downloads.start(createPlan([]));

  expect(await fileStore.listNames('offline/files')).toEqual([
    'list-catalog.json',
    'list-articles-unesco.json',
    'list-articles-chronology.json',
    'list-articles-traditions.json',
    'list-articles-regions.json',
    'venue-v1.json',
  ]);
});

it('refuses a download that does not fit, and transfers nothing', async () => {
  const { downloads, fileStore } = createTestStorage({ downloadByteCount: 2000 });

  expect(await downloads.start(createPlan(['a', 'b']))).toBe('refused');
  expect(fileStore.files.size).toBe(0);
});

it('gives the last free space to only one of two concurrent downloads', async () => {
  const { downloads } = createTestStorage({ downloadByteCount: 2000 });

  const outcomes = await Promise.all([
    downloads.start(createPlan(['a'])),
    downloads.start(createPlan(['b'], { region: 'talas' })),
  ]);

  expect(outcomes).toEqual(['completed', 'refused']);
});

it('shows no part of an item whose download was interrupted', async () => {
  const storage = createTestStorage();

  expect(await interruptAtPhotoB(storage)).toBe('interrupted');
  expect(await getStatuses(storage)).toMatchObject([{ isComplete: false }]);
  expect(await readVenue(storage)).toBeUndefined();
});

it('skips the stored files on a retry after a restart', async () => {
  const storage = createTestStorage();
  await interruptAtPhotoB(storage);

  await createTestStorage({}, storage.fileStore).downloads.start(createPlan(['a', 'b']));

  expect(storage.fileStore.downloadedUrls).toEqual([
    'https://api.muras.test/media/a?size=preview',
    'https://api.muras.test/media/b?size=preview',
  ]);
});

it('resumes an interrupted download', async () => {
  const storage = createTestStorage();
  await interruptAtPhotoB(storage);

  storage.downloads.resumeInterrupted();

  await waitFor(async () =>
    expect(await getStatuses(storage)).toMatchObject([{ isComplete: true }]),
  );
});

it('keeps the previous version readable when an update is interrupted', async () => {
  const storage = createTestStorage();
  await storage.downloads.start(createPlan(['a']));

  await interruptAtPhotoB(storage, ['b']);

  expect(await readVenue(storage)).toMatchObject({ photoKeys: ['a'] });
});

it('restores the previous version when an update is canceled', async () => {
  const storage = createTestStorage();
  await storage.downloads.start(createPlan(['a']));
  storage.fileStore.serveFile = async () => {
    await storage.downloads.cancel(NARYN);
    return 1000;
  };

  expect(await storage.downloads.start(createPlan(['b']))).toBe('canceled');
  expect(await getStatuses(storage)).toMatchObject([{ isComplete: true }]);
  expect(await readVenue(storage)).toMatchObject({ photoKeys: ['a'] });
});

it('removes only the files that no other download has', async () => {
  const storage = createTestStorage();
  await storage.downloads.start(createPlan(['a', 'b']));
  await storage.downloads.start(createPlan(['b'], { venueId: 'v1' }));

  await storage.downloads.remove(NARYN);

  expect(await listStoredImages(storage)).toEqual(['b-preview.jpg']);
  expect(await getStatuses(storage)).toMatchObject([
    { target: { venueId: 'v1' }, isComplete: true },
  ]);
});

it('reports a download as incomplete after the system removed one of its files', async () => {
  const { downloads, fileStore } = createTestStorage();
  await downloads.start(createPlan(['a']));
  fileStore.files.delete('offline/files/a-preview.jpg');

  expect(await getStatuses(createTestStorage({}, fileStore))).toMatchObject([
    { isComplete: false },
  ]);
});

it('stays complete without a venue that the server withdrew', async () => {
  const storage = createTestStorage();
  await storage.downloads.start(createPlan(['a']));

  await createStoredItem(storage, { kind: 'venue', id: 'v1' }).remove();

  expect(await readVenue(storage)).toBeUndefined();
  expect(await getStatuses(storage)).toMatchObject([{ isComplete: true }]);
});

it('keeps the other downloads when one manifest is corrupt', async () => {
  const { downloads, fileStore } = createTestStorage();
  await downloads.start(createPlan(['a']));
  await fileStore.writeText('offline/downloads/region-talas.json', '{"formatVer');

  expect(await getStatuses(createTestStorage({}, fileStore))).toMatchObject([{ target: NARYN }]);
});
