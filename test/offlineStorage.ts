import { createOfflineStorage } from '@/offline/offlineStorage';
import { STORAGE_LIMITS, type StorageLimits } from '@/offline/storage/limits';
import { createMemoryFileStore } from './adapters/fileStore';
import { createPage, matchPath, mockApi } from './api';

/** Pass the `fileStore` of an earlier call to simulate a restart. */
export function createTestStorage(
  limits: Partial<StorageLimits> = {},
  fileStore = createMemoryFileStore(),
) {
  return { ...createOfflineStorage(fileStore, { ...STORAGE_LIMITS, ...limits }), fileStore };
}

/** Answers the catalog and the heritage lists, which every download also stores. */
export function mockEntryLists(): void {
  mockApi.onGet(matchPath('/venues')).reply(200, createPage([]));
  mockApi.onGet(matchPath('/articles')).reply(200, createPage([]));
}

export async function listStoredImages({ files }: ReturnType<typeof createTestStorage>) {
  const names = (await files.listEntries()).map(entry => entry.name);
  return names.filter(name => name.endsWith('.jpg')).sort();
}
