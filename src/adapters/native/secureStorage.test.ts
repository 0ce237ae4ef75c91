import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const storage = jest
    .requireActual('../../../test/adapters/secureStorage')
    .createMemorySecureStorage();
  return {
    getItemAsync: storage.getItem,
    setItemAsync: storage.setItem,
    deleteItemAsync: storage.removeItem,
  };
});

it('reads back a value from the secure store', async () => {
  await nativeSecureStorage.setItem('session', 'token');

  expect(await nativeSecureStorage.getItem('session')).toBe('token');
});

it('removes a value from the secure store', async () => {
  await nativeSecureStorage.setItem('session', 'token');

  await nativeSecureStorage.removeItem('session');

  expect(await nativeSecureStorage.getItem('session')).toBeNull();
});
