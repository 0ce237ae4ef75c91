import { setOffline } from '../../../test/api';
import { createTestStorage, listStoredImages } from '../../../test/offlineStorage';
import { CATALOG_NAME } from './names';

const getPhoto = (key: string) => ({ key, size: 'preview', kind: 'venue' }) as const;

it('evicts the least recently viewed file over the byte limit', async () => {
  const storage = createTestStorage({ fileByteCount: 2000 });

  for (const key of ['a', 'b', 'a', 'c']) await storage.media.fetchUri(getPhoto(key));

  expect(await listStoredImages(storage)).toEqual(['a-preview.jpg', 'c-preview.jpg']);
});

it('never evicts the catalog', async () => {
  const { files, media } = createTestStorage({ fileByteCount: 1500 });
  await files.writeRecord(CATALOG_NAME, 'venue', 'catalog');

  for (const key of ['a', 'b']) await media.fetchUri(getPhoto(key));

  expect((await files.readRecord(CATALOG_NAME))?.data).toBe('catalog');
});

it('downloads an image once for concurrent requests', async () => {
  const { media, fileStore } = createTestStorage();

  await Promise.all(Array.from({ length: 6 }, () => media.fetchUri(getPhoto('a'))));

  expect(fileStore.downloadedUrls).toEqual(['https://api.muras.test/media/a?size=preview']);
});

it('serves a stored image offline after a restart', async () => {
  const { media, fileStore } = createTestStorage();
  await media.fetchUri(getPhoto('a'));
  setOffline(true);

  const uri = await createTestStorage({}, fileStore).media.fetchUri(getPhoto('a'));

  expect(uri).toBe('file:///offline/files/a-preview.jpg');
});

it('downloads a file again after the system removed it', async () => {
  const { media, fileStore } = createTestStorage();
  await media.fetchUri(getPhoto('a'));
  fileStore.files.clear();

  await media.fetchUri(getPhoto('a'));

  expect(fileStore.downloadedUrls).toHaveLength(2);
});

it('keeps a file that failed to decode while it cannot be replaced', async () => {
  const storage = createTestStorage();
  const uri = await storage.media.fetchUri(getPhoto('a'));
  setOffline(true);

  await storage.media.discard(getPhoto('a'), uri);

  expect(await listStoredImages(storage)).toEqual(['a-preview.jpg']);
});

it('counts a file that was written before the process could save the index', async () => {
  const { media, fileStore } = createTestStorage();
  await media.fetchUri(getPhoto('a'));

  const entries = await createTestStorage({}, fileStore).files.listEntries();

  expect(entries).toMatchObject([{ name: 'a-preview.jpg', byteCount: 1000 }]);
});

it('does not count an indexed file that the system removed', async () => {
  const { media, files, fileStore } = createTestStorage();
  await media.fetchUri(getPhoto('a'));
  await files.saveIndex();
  fileStore.files.delete('offline/files/a-preview.jpg');

  expect(await createTestStorage({}, fileStore).files.listEntries()).toEqual([]);
});

it('rebuilds a corrupt index from the directory', async () => {
  const { media, fileStore } = createTestStorage();
  await media.fetchUri(getPhoto('a'));
  await fileStore.writeText('offline/index.json', '{"formatVersion":1,"data":[{');

  expect(await listStoredImages(createTestStorage({}, fileStore))).toEqual(['a-preview.jpg']);
});

it('deletes a corrupt list', async () => {
  const { files, fileStore } = createTestStorage();
  await fileStore.writeText('offline/files/list-catalog.json', '{"formatV');

  expect(await files.readRecord(CATALOG_NAME)).toBeNull();
  expect(await fileStore.listNames('offline/files')).toEqual([]);
});

it('keeps a key with path separators inside the cache directory', async () => {
  const uri = await createTestStorage().media.fetchUri(getPhoto('../a'));

  expect(uri).toBe('file:///offline/files/..%2Fa-preview.jpg');
});
