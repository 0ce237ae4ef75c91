import pLimit from 'p-limit';
import type { FileStore } from '@/adapters/fileStore';
import { OFFLINE_DIRECTORY } from '../storage/names';
import { parseRecord, serializeRecord } from '../storage/record';
import type { Download, DownloadTarget } from './plan';
import { getDownloadId } from './plan';

const DOWNLOADS_DIRECTORY = `${OFFLINE_DIRECTORY}/downloads`;

function getPath(target: DownloadTarget): string {
  return `${DOWNLOADS_DIRECTORY}/${getDownloadId(target)}.json`;
}

/** The downloads' manifests, one file each, so that a corrupt one affects no other. */
export class DownloadList {
  private downloads?: Map<string, Download>;
  private fileNames?: Set<string>;
  private readonly enqueue = pLimit(1);

  constructor(private readonly fileStore: FileStore) {}

  list(): Promise<Download[]> {
    return this.access(async downloads => [...downloads.values()]);
  }

  find(target: DownloadTarget): Promise<Download | undefined> {
    return this.access(async downloads => downloads.get(getPath(target)));
  }

  getFileNames(): Promise<Set<string>> {
    return this.access(async downloads => {
      this.fileNames ??= new Set(
        [...downloads.values()].flatMap(({ files }) => files.map(file => file.name)),
      );
      return this.fileNames;
    });
  }

  save(download: Download): Promise<void> {
    return this.access(async downloads => {
      const path = getPath(download.target);
      await this.fileStore.writeText(path, serializeRecord(download, download.savedAt));
      downloads.set(path, download);
      this.fileNames = undefined;
    });
  }

  remove(target: DownloadTarget): Promise<void> {
    return this.access(async downloads => {
      await this.fileStore.deleteFile(getPath(target));
      downloads.delete(getPath(target));
      this.fileNames = undefined;
    });
  }

  /** Takes the file `name` out of every download, which then stays complete without it. */
  async excludeFile(name: string): Promise<void> {
    for (const download of await this.list()) {
      const files = download.files.filter(file => file.name !== name);
      if (files.length < download.files.length) await this.save({ ...download, files });
    }
  }

  private access<Result>(
    action: (downloads: Map<string, Download>) => Promise<Result>,
  ): Promise<Result> {
    return this.enqueue(async () => {
      this.downloads ??= await this.load();
      return action(this.downloads);
    });
  }

  private async load(): Promise<Map<string, Download>> {
    const downloads = new Map<string, Download>();
    for (const name of await this.fileStore.listNames(DOWNLOADS_DIRECTORY)) {
      const path = `${DOWNLOADS_DIRECTORY}/${name}`;
      const record = parseRecord<Download>(await this.fileStore.readText(path));
      if (record) downloads.set(path, record.data);
      else await this.fileStore.deleteFile(path);
    }
    return downloads;
  }
}
