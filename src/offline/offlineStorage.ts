import { createContext, useContext } from 'react';
import type { FileStore } from '@/adapters/fileStore';
import { DownloadList } from './downloads/downloadList';
import { DownloadManager } from './downloads/downloadManager';
import { sumByteCounts } from './storage/byteCount';
import { FileCache } from './storage/fileCache';
import { ItemCache } from './storage/itemCache';
import { STORAGE_LIMITS } from './storage/limits';
import { MediaCache } from './storage/mediaCache';
import type { StorageKind } from './storage/names';
import { STORAGE_KINDS } from './storage/names';

export interface OfflineStorage {
  items: ItemCache;
  files: FileCache;
  media: MediaCache;
  downloadList: DownloadList;
  downloads: DownloadManager;
}

export interface StorageUsage {
  itemCount: number;
  byteCount: number;
  kinds: { kind: StorageKind; byteCount: number }[];
}

export function createOfflineStorage(
  fileStore: FileStore,
  limits = STORAGE_LIMITS,
): OfflineStorage {
  const downloadList = new DownloadList(fileStore);
  const files = new FileCache(fileStore, limits.fileByteCount, () => downloadList.getFileNames());
  const media = new MediaCache(fileStore, files);
  const downloads = new DownloadManager(downloadList, { files, media }, limits.downloadByteCount);
  return { items: new ItemCache(limits), files, media, downloadList, downloads };
}

export async function measureStorageUsage({ items, files }: OfflineStorage): Promise<StorageUsage> {
  const entries = await files.listEntries();
  return {
    itemCount: await items.count(),
    byteCount: sumByteCounts(entries),
    kinds: STORAGE_KINDS.map(kind => ({
      kind,
      byteCount: sumByteCounts(entries.filter(entry => entry.kind === kind)),
    })),
  };
}

/** Deletes the cache and the downloads. The settings, the session and drafts are elsewhere. */
export async function clearOfflineStorage(storage: OfflineStorage): Promise<void> {
  for (const { target } of await storage.downloadList.list()) {
    await storage.downloads.remove(target);
  }
  await storage.files.removeMatching(() => true);
  await storage.items.clear();
}

export const OfflineStorageContext = createContext<OfflineStorage | null>(null);

export function useOfflineStorage(): OfflineStorage {
  const storage = useContext(OfflineStorageContext);
  if (!storage) throw new Error('useOfflineStorage must be called inside DataProvider');
  return storage;
}
