import { CanceledError } from 'axios';
import { sumByteCounts } from '../storage/byteCount';
import type { FileCache } from '../storage/fileCache';
import type { MediaCache } from '../storage/mediaCache';
import { storeEntryLists } from './fetching';
import type { DownloadPlan } from './plan';

/** Leaves the media cache's other transfers to the images on screen. */
const CONCURRENT_TRANSFERS = 2;

export interface DownloadProgress {
  storedByteCount: number;
  totalByteCount: number;
}

/** Stores the files of `plan` that are missing. Text follows images, so no item is half stored. */
export async function transferDownload(
  { files, media }: { files: FileCache; media: MediaCache },
  plan: DownloadPlan,
  signal: AbortSignal,
  onProgress: (progress: DownloadProgress) => void,
): Promise<void> {
  const totalByteCount = sumByteCounts(plan.download.files);
  const pendingMedia = [...plan.media];
  let storedByteCount = 0;

  function assertNotCanceled(): void {
    if (signal.aborted) throw new CanceledError();
  }

  async function transferPendingMedia(): Promise<void> {
    for (let file = pendingMedia.shift(); file; file = pendingMedia.shift()) {
      await media.fetchUri(file, signal);
      assertNotCanceled();
      storedByteCount += file.byteCount;
      onProgress({ storedByteCount, totalByteCount });
    }
  }

  await storeEntryLists(files, signal);
  await Promise.all(Array.from({ length: CONCURRENT_TRANSFERS }, transferPendingMedia));
  for (const item of plan.items) {
    assertNotCanceled();
    await files.writeRecord(item.name, item.kind, item.data);
  }
  assertNotCanceled();
  await files.saveIndex();
}
