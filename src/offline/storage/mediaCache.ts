import { onlineManager } from '@tanstack/react-query';
import { CanceledError } from 'axios';
import pLimit from 'p-limit';
import type { FileStore } from '@/adapters/fileStore';
import { assertOnline } from '@/api/errors';
import type { MediaSize } from '@/api/generated/types.gen';
import { getMediaUrl } from '@/api/media';
import { runWithStallTimeout } from '@/api/stallTimeout';
import type { FileCache } from './fileCache';
import type { MediaFile } from './names';
import { getMediaName } from './names';

/** Below the phones' limit per host, where a queued request would look like a stalled one. */
const MAX_CONCURRENT_TRANSFERS = 4;
const SIZES_LARGEST_FIRST: MediaSize[] = ['full', 'preview', 'thumbnail'];

/** Resolves server images to local files. A media key is immutable, so a file never goes stale. */
export class MediaCache {
  private readonly enqueue = pLimit(MAX_CONCURRENT_TRANSFERS);
  private readonly transfers = new Map<string, Promise<string>>();

  constructor(
    private readonly fileStore: FileStore,
    private readonly files: FileCache,
  ) {}

  /** `signal` drops a queued transfer. A started one completes, since others may await it. */
  async fetchUri(file: MediaFile, signal?: AbortSignal): Promise<string> {
    const name = getMediaName(file);
    const storedUri = await this.files.getUri(name);
    if (storedUri) return storedUri;
    assertOnline();
    return this.enqueue(async () => {
      if (signal?.aborted) throw new CanceledError();
      const transfer = this.transfers.get(name) ?? this.download(file);
      this.transfers.set(name, transfer);
      return transfer.finally(() => this.transfers.delete(name));
    });
  }

  /** Returns the URI of the largest stored size of the image `key`. */
  async findStoredUri(key: string): Promise<string | null> {
    for (const size of SIZES_LARGEST_FIRST) {
      const uri = await this.files.getUri(getMediaName({ key, size }));
      if (uri) return uri;
    }
    return null;
  }

  /** Deletes `file` if it is the one at `failedUri`, so that the next display downloads it again. */
  async discard(file: Omit<MediaFile, 'kind'>, failedUri: string | undefined): Promise<void> {
    const name = getMediaName(file);
    // Offline, a file that failed to decode only for lack of memory could not be replaced.
    if (!onlineManager.isOnline()) return;
    if ((await this.files.getUri(name)) === failedUri) await this.files.remove([name]);
  }

  private async download(file: MediaFile): Promise<string> {
    const name = getMediaName(file);
    // Another transfer may have stored the file while this one was queued.
    const storedUri = await this.files.getUri(name);
    if (storedUri) return storedUri;
    assertOnline();
    const url = getMediaUrl(file.key, file.size);
    return this.files.add(name, file.kind, path =>
      runWithStallTimeout(options => this.fileStore.downloadFile(path, url, options)),
    );
  }
}
