import { createTestStorage } from '../../../test/offlineStorage';
import { createStoredItem } from './storedItem';

afterEach(() => jest.mocked(Date.now).mockRestore());

it.each([
  ['venue', 'cached', 'cached'],
  ['venue', 'downloaded', 'downloaded'],
  ['tour', 'cached', 'downloaded'],
] as const)('reads a %s whose %s copy is newer from the %s copy', async (kind, newer, expected) => {
  const storage = createTestStorage();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(newer === 'cached' ? 2 : 1);
  await storage.items.write({ kind, id: 'a' }, 'cached');
  clock.mockReturnValue(newer === 'downloaded' ? 2 : 1);
  await storage.files.writeRecord(`${kind}-a.json`, kind, 'downloaded');

  expect(await createStoredItem(storage, { kind, id: 'a' }).read()).toBe(expected);
});
