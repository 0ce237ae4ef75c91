import type { UseQueryResult } from '@tanstack/react-query';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useOfflineStorage } from './offlineStorage';
import type { MediaFile } from './storage/names';

/** Resolves a server image to a local URI, downloading it unless it is stored. */
export function useMediaFile(file: MediaFile | null): UseQueryResult<string> {
  const { media } = useOfflineStorage();
  return useQuery({
    queryKey: ['mediaFile', file],
    queryFn: file ? ({ signal }) => media.fetchUri(file, signal) : skipToken,
    // An unused file may be evicted, so its URI is not kept.
    gcTime: 0,
  });
}
