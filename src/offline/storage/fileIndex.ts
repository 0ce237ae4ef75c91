import type { FileStore } from '@/adapters/fileStore';
import type { CacheEntry } from './eviction';
import type { StorageKind } from './names';
import { OFFLINE_DIRECTORY } from './names';
import { parseRecord, serializeRecord } from './record';

const FILES_DIRECTORY = `${OFFLINE_DIRECTORY}/files`;
const INDEX_PATH = `${OFFLINE_DIRECTORY}/index.json`;

export type FileEntry = CacheEntry & { kind: StorageKind };
export type FileIndex = Map<string, FileEntry>;

export function getFilePath(name: string): string {
  return `${FILES_DIRECTORY}/${name}`;
}

/**
 * The directory decides which files exist. The saved index only adds their kind and recency, so
 * it may be missing, corrupt or behind.
 */
export async function loadFileIndex(fileStore: FileStore): Promise<FileIndex> {
  const savedEntries = parseRecord<FileEntry[]>(await fileStore.readText(INDEX_PATH))?.data ?? [];
  const names = new Set(await fileStore.listNames(FILES_DIRECTORY));
  const index: FileIndex = new Map();
  for (const entry of savedEntries) {
    if (names.delete(entry.name)) index.set(entry.name, entry);
  }
  for (const name of names) {
    const file = await fileStore.getFile(getFilePath(name));
    if (!file) continue;
    index.set(name, { name, byteCount: file.byteCount, kind: 'venue', viewedAt: Date.now() });
  }
  return index;
}

export async function saveFileIndex(fileStore: FileStore, index: FileIndex): Promise<void> {
  await fileStore.writeText(INDEX_PATH, serializeRecord([...index.values()], Date.now()));
}
