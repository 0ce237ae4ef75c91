import type { FileStore, StoredFile } from '@/adapters/fileStore';
import { selectEvictions } from './eviction';
import { reportStorageFailure } from './failure';
import type { FileEntry, FileIndex } from './fileIndex';
import { getFilePath, loadFileIndex, saveFileIndex } from './fileIndex';
import type { StorageKind } from './names';
import { isListName } from './names';
import type { StoredRecord } from './record';
import { parseRecord, serializeRecord } from './record';

/** Scrolling a list marks many files as viewed, and the index is written once for them all. */
const INDEX_SAVE_DELAY_MS = 1000;

/** Images, lists and downloaded items within a byte limit, least recently viewed evicted first. */
export class FileCache {
  private index?: Promise<FileIndex>;
  private saveTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly fileStore: FileStore,
    private readonly maxByteCount: number,
    private readonly getDownloadedNames: () => Promise<Set<string>>,
  ) {}

  async getUri(name: string): Promise<string | null> {
    const file = await this.fileStore.getFile(getFilePath(name));
    void this.recordLookup(name, file !== null);
    return file?.uri ?? null;
  }

  async readRecord<Data>(name: string): Promise<StoredRecord<Data> | null> {
    const text = await this.fileStore.readText(getFilePath(name));
    const record = parseRecord<Data>(text);
    if (text !== null && record === null) await this.remove([name]);
    else void this.recordLookup(name, record !== null);
    return record;
  }

  async writeRecord(name: string, kind: StorageKind, data: unknown): Promise<void> {
    const text = serializeRecord(data, Date.now());
    await this.add(name, kind, path => this.fileStore.writeText(path, text));
  }

  /** Stores the file that `write` creates at the path that it is given, and returns its URI. */
  async add(
    name: string,
    kind: StorageKind,
    write: (path: string) => Promise<StoredFile>,
  ): Promise<string> {
    const index = await this.getIndex();
    const { uri, byteCount } = await write(getFilePath(name));
    const downloadedNames = await this.getDownloadedNames();
    this.setEntry(index, { name, kind, byteCount, viewedAt: Date.now() });
    const evictedNames = selectEvictions([...index.values()], {
      maxByteCount: this.maxByteCount,
      isPinned: candidate => isListName(candidate) || downloadedNames.has(candidate),
    });
    await this.remove(evictedNames);
    return uri;
  }

  async remove(names: string[]): Promise<void> {
    const index = await this.getIndex();
    for (const name of names) {
      await this.fileStore.deleteFile(getFilePath(name));
      index.delete(name);
    }
  }

  async removeMatching(predicate: (name: string) => boolean): Promise<void> {
    const index = await this.getIndex();
    await this.remove([...index.keys()].filter(predicate));
  }

  async listEntries(): Promise<FileEntry[]> {
    return [...(await this.getIndex()).values()];
  }

  async saveIndex(): Promise<void> {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    await saveFileIndex(this.fileStore, await this.getIndex()).catch(reportStorageFailure);
  }

  private getIndex(): Promise<FileIndex> {
    this.index ??= loadFileIndex(this.fileStore).catch(
      error => reportStorageFailure(error) ?? new Map(),
    );
    return this.index;
  }

  private async recordLookup(name: string, isFound: boolean): Promise<void> {
    const index = await this.getIndex();
    const entry = index.get(name);
    if (entry && isFound) this.setEntry(index, { ...entry, viewedAt: Date.now() });
    else index.delete(name);
  }

  private setEntry(index: FileIndex, entry: FileEntry): void {
    // Reinsertion keeps the map in viewing order, which breaks ties within one millisecond.
    index.delete(entry.name);
    index.set(entry.name, entry);
    this.saveTimer ??= setTimeout(() => void this.saveIndex(), INDEX_SAVE_DELAY_MS);
  }
}
