import { useQuery } from '@tanstack/react-query';
import type { StorageUsage } from '@/offline/offlineStorage';
import { measureStorageUsage, useOfflineStorage } from '@/offline/offlineStorage';

/** Downloads and background refreshes add files while Settings is open. */
const REFRESH_INTERVAL_MS = 1000;

export const STORAGE_USAGE_QUERY_KEY = ['storageUsage'];

export function useStorageUsage(): StorageUsage | undefined {
  const storage = useOfflineStorage();
  return useQuery({
    queryKey: STORAGE_USAGE_QUERY_KEY,
    queryFn: () => measureStorageUsage(storage),
    networkMode: 'always',
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  }).data;
}
