import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTestStorage } from '../../../test/offlineStorage';
import { CATALOG_NAME } from './names';

const MEGABYTE = 1024 * 1024;
const getVenue = (index: number) => ({ kind: 'venue', id: `v${index}` }) as const;

/** Applies Android's limits: 2 MB a value and 6 MB in all. */
function limitAsyncStorage() {
  jest.mocked(AsyncStorage.setItem).mockImplementation(async (key, value) => {
    const otherKeys = (await AsyncStorage.getAllKeys()).filter(other => other !== key);
    const texts = [
      value,
      ...(await AsyncStorage.multiGet(otherKeys)).map(([, text]) => text ?? ''),
    ];
    const byteCount = texts.reduce((total, text) => total + Buffer.byteLength(text), 0);
    if (Buffer.byteLength(value) > 2 * MEGABYTE || byteCount > 6 * MEGABYTE) {
      throw new Error('database or disk is full');
    }
    await AsyncStorage.multiSet([[key, value]]);
  });
}

async function createFullStorage(content = 'ж'.repeat(10 * 1024)) {
  const storage = createTestStorage();
  for (let index = 1; index <= 200; index++) await storage.items.write(getVenue(index), content);
  return storage;
}

async function listItemKeys() {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith('offline/'));
}

beforeEach(limitAsyncStorage);

it('keeps 200 items of 20 KB and a 2.5 MB catalog readable after a restart', async () => {
  const { files, fileStore } = await createFullStorage();
  await files.writeRecord(CATALOG_NAME, 'venue', 'x'.repeat(2.5 * MEGABYTE));

  const restarted = createTestStorage({}, fileStore);

  const records = await Promise.all(
    Array.from({ length: 200 }, (_, index) => restarted.items.read(getVenue(index + 1))),
  );
  expect(records.filter(record => record !== null)).toHaveLength(200);
  expect((await restarted.files.readRecord(CATALOG_NAME))?.data).toHaveLength(2_621_440);
});

it('evicts the least recently viewed item for item 201', async () => {
  const { items } = await createFullStorage();
  await items.markViewed(getVenue(1));

  await items.write(getVenue(201), 'new');

  expect(await items.read(getVenue(2))).toBeNull();
  expect(await items.read(getVenue(1))).not.toBeNull();
  expect(await items.count()).toBe(200);
});

it('keeps fewer items when they are too large for AsyncStorage together', async () => {
  const { items } = await createFullStorage('x'.repeat(100 * 1024));

  expect(await items.count()).toBe(46);
  expect(await items.read(getVenue(200))).not.toBeNull();
});

it('remembers the viewing order across a restart', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(1);
  const { items } = createTestStorage();
  await items.write(getVenue(1), 'first');
  await items.write(getVenue(2), 'second');
  clock.mockReturnValue(2);
  await items.markViewed(getVenue(1));
  clock.mockRestore();

  await createTestStorage({ itemCount: 2 }).items.write(getVenue(3), 'third');

  expect(await listItemKeys()).toEqual([
    'offline/items/venue-v1.json',
    'offline/items/venue-v3.json',
  ]);
});

it('stays within the count under concurrent writes', async () => {
  const { items } = createTestStorage({ itemCount: 3 });

  await Promise.all([1, 2, 3, 4, 5].map(index => items.write(getVenue(index), 'content')));

  expect(await listItemKeys()).toHaveLength(3);
});

it('drops the previous version of an item that has become too large to store', async () => {
  const { items } = createTestStorage();
  await items.write(getVenue(1), 'small');

  await items.write(getVenue(1), 'x'.repeat(2 * MEGABYTE));

  expect(await items.read(getVenue(1))).toBeNull();
});

it('deletes a corrupt item', async () => {
  await AsyncStorage.setItem('offline/items/venue-v1.json', '{"formatVersion":1,"da');

  expect(await createTestStorage().items.count()).toBe(0);
  expect(await listItemKeys()).toEqual([]);
});

it('keeps other AsyncStorage keys when it is cleared', async () => {
  await AsyncStorage.setItem('settings', '{}');
  const { items } = createTestStorage();
  await items.write(getVenue(1), 'content');

  await items.clear();

  expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
});
