import type { UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';
import { useAdapters } from '@/adapters/context';
import type { MediaSize } from '@/api/media';
import { getMediaUrl } from '@/api/media';
import { runWithStallTimeout } from '@/api/stallTimeout';

export type StorageKind = 'venue' | 'tour' | 'article';
export type MediaFile = { key: string; size: MediaSize; kind: StorageKind };

/** Resolves a server image to a local URI, downloading it unless it is stored. */
export function useMediaFile(file: MediaFile | null): UseQueryResult<string> {
  const { fileStore } = useAdapters();
  return useQuery({
    queryKey: ['mediaFile', file?.key, file?.size],
    enabled: file !== null,
    queryFn: async ({ signal }) => {
      if (!file) throw new Error('file is null');
      const path = `offline/${file.key}-${file.size}.jpg`;
      const stored =
        (await fileStore.getFile(path)) ??
        (await runWithStallTimeout(
          options => fileStore.downloadFile(path, getMediaUrl(file.key, file.size), options),
          signal,
        ));
      return stored.uri;
    },
  });
}
