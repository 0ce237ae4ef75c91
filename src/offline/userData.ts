import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FileStore } from '@/adapters/fileStore';

const USERS_DIRECTORY = 'users';

/** Prefixes the AsyncStorage keys and file store paths that are deleted when `userId` signs out. */
export function getUserDataPrefix(userId: string): string {
  return `${USERS_DIRECTORY}/${userId}/`;
}

/** Deletes the per-user data of everyone but `keptUserId`. */
export async function deleteOtherUsersData(
  fileStore: FileStore,
  keptUserId: string | null,
): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const otherKeys = keys.filter(key => {
    const [directory, userId] = key.split('/');
    return directory === USERS_DIRECTORY && userId !== keptUserId;
  });
  await Promise.all(otherKeys.map(key => AsyncStorage.removeItem(key)));

  for (const userId of await fileStore.listNames(USERS_DIRECTORY)) {
    if (userId !== keptUserId) await fileStore.deleteDirectory(`${USERS_DIRECTORY}/${userId}`);
  }
}
