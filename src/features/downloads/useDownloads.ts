import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { DownloadStatus } from '@/offline/downloads/downloadManager';
import type { DownloadTarget } from '@/offline/downloads/plan';
import { getDownloadId } from '@/offline/downloads/plan';
import type { DownloadProgress } from '@/offline/downloads/transfer';
import { useOfflineStorage } from '@/offline/offlineStorage';
import { reportStorageFailure } from '@/offline/storage/failure';

/** Returns the downloads, checked against the files on the device when the caller mounts. */
export function useDownloads(): DownloadStatus[] {
  const { downloads } = useOfflineStorage();
  useEffect(() => {
    downloads.refresh().catch(reportStorageFailure);
  }, [downloads]);
  return useStore(downloads.store, state => state.statuses);
}

/** Returns undefined unless the download is running. */
export function useDownloadProgress(target: DownloadTarget): DownloadProgress | undefined {
  const { downloads } = useOfflineStorage();
  return useStore(downloads.store, state => state.progress[getDownloadId(target)]);
}
