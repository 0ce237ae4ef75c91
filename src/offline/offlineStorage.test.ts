import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { createMemoryFileStore } from '../../test/adapters/fileStore';
import { createBundle } from '../../test/factories/downloads';
import { createTestStorage, mockEntryLists } from '../../test/offlineStorage';
import { createDownloadPlan } from './downloads/plan';

const LIMITS = { itemCount: 4, fileByteCount: 20_000, downloadByteCount: 14_000 };

/** The key `3` names an image of 1,500 bytes. */
const getImageByteCount = (key: string) => Number(key) * 500;

const imageKey = fc.integer({ min: 1, max: 10 }).map(String);
const region = fc.constantFrom('naryn', 'talas', 'chuy');
const action = fc.oneof(
  { weight: 5, arbitrary: fc.record({ type: fc.constant('view'), key: imageKey }) },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('download'),
      region,
      keys: fc.uniqueArray(imageKey, { maxLength: 5 }),
    }),
  },
  fc.record({ type: fc.constant('remove'), region }),
  fc.record({ type: fc.constant('restart') }),
);

async function runActions(actions) {
  await AsyncStorage.clear();
  const fileStore = createMemoryFileStore();
  fileStore.serveFile = url => getImageByteCount(new URL(url).pathname.replace('/media/', ''));
  let storage = createTestStorage(LIMITS, fileStore);
  const downloadedKeys = new Map<string, string[]>();

  for (const { type, key, keys, region } of actions) {
    if (type === 'view') {
      await storage.items.write({ kind: 'venue', id: key }, 'content');
      await storage.media.fetchUri({ key, size: 'preview', kind: 'venue' });
    } else if (type === 'download') {
      const bundle = createBundle(keys);
      bundle.files.forEach(file => (file.byteCount = getImageByteCount(file.key)));
      const outcome = await storage.downloads.start(createDownloadPlan({ region }, bundle, 1));
      expect(['completed', 'refused']).toContain(outcome);
      if (outcome === 'completed') downloadedKeys.set(region, keys);
    } else if (type === 'remove') {
      await storage.downloads.remove({ region });
      downloadedKeys.delete(region);
    } else {
      storage = createTestStorage(LIMITS, fileStore);
    }

    const files = [...fileStore.files].filter(([path]) => path.startsWith('offline/files/'));
    const byteCount = files.reduce((total, [, file]) => total + file.byteCount, 0);
    const downloadedPaths = [...downloadedKeys.values()].flatMap(photoKeys => [
      'offline/files/venue-v1.json',
      ...photoKeys.map(photoKey => `offline/files/${photoKey}-preview.jpg`),
    ]);
    expect(byteCount).toBeLessThanOrEqual(20_000);
    expect((await AsyncStorage.getAllKeys()).length).toBeLessThanOrEqual(4);
    expect(downloadedPaths.filter(path => !fileStore.files.has(path))).toEqual([]);
  }
}

it('never exceeds a limit or evicts a download, for any sequence of views and downloads', async () => {
  mockEntryLists();
  const actions = fc.array(action, { minLength: 10, maxLength: 40, size: 'max' });

  await fc.assert(fc.asyncProperty(actions, runActions), { seed: 20270116, numRuns: 100 });
});
