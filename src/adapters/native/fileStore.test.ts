import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nativeFileStore } from './fileStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const transferOptions = { signal: new AbortController().signal, onProgress: () => {} };

afterEach(async () => {
  jest.restoreAllMocks();
  await nativeFileStore.deleteDirectory('offline');
});

it('writes into new directories under the document directory', async () => {
  const file = await nativeFileStore.writeText('offline/files/a.json', 'Өз');

  expect(file).toEqual({ uri: 'file:///mock/document/offline/files/a.json', byteCount: 4 });
  expect(await nativeFileStore.listNames('offline')).toEqual(['files']);
});

it('replaces an existing file', async () => {
  await nativeFileStore.writeText('offline/a.json', 'old');

  await nativeFileStore.writeText('offline/a.json', 'new');

  expect(await nativeFileStore.readText('offline/a.json')).toBe('new');
});

it('treats what does not exist as empty', async () => {
  await nativeFileStore.deleteFile('offline/a.json');

  expect(await nativeFileStore.getFile('offline/a.json')).toBeNull();
  expect(await nativeFileStore.readText('offline/a.json')).toBeNull();
  expect(await nativeFileStore.listNames('offline')).toEqual([]);
});

it('downloads a file to its path', async () => {
  await nativeFileStore.downloadFile('offline/a.jpg', 'https://api.muras.test/a', transferOptions);

  expect(await nativeFileStore.readText('offline/a.jpg')).toBe('mock:https://api.muras.test/a');
});

it('leaves nothing behind when a download fails halfway', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.write('half');
    throw new Error('connection reset');
  });

  await expect(
    nativeFileStore.downloadFile('offline/a.jpg', 'https://api.muras.test/a', transferOptions),
  ).rejects.toThrow('connection reset');

  expect(await nativeFileStore.getFile('offline/a.jpg')).toBeNull();
  expect(Paths.cache.list().filter(entry => entry.name.endsWith('.part'))).toEqual([]);
});

it('copies a picked file into the store', async () => {
  const pickedFile = new File(Paths.cache, 'picked.jpg');
  pickedFile.write('photo');

  await nativeFileStore.copyFile('offline/a.jpg', pickedFile.uri);

  expect(await nativeFileStore.readText('offline/a.jpg')).toBe('photo');
});

it("describes an upload in React Native's multipart format", async () => {
  const file = { uri: 'file:///a.jpg', name: 'a.jpg', mimeType: 'image/jpeg' };

  expect(await nativeFileStore.createUploadPart(file)).toEqual({
    uri: 'file:///a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

it('shares bytes as a named file', async () => {
  await nativeFileStore.shareFile({
    name: 'a.csv',
    mimeType: 'text/csv',
    bytes: new Uint8Array([105, 100]),
  });

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/a.csv', { mimeType: 'text/csv' });
  expect(await new File(Paths.cache, 'a.csv').text()).toBe('id');
});
