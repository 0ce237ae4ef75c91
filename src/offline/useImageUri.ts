import type { UseQueryResult } from '@tanstack/react-query';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { assertOnline, isConnectionError } from '@/api/errors';
import { getMediaUrl } from '@/api/media';
import { useOfflineStorage } from './offlineStorage';
import type { MediaCache } from './storage/mediaCache';
import type { MediaFile } from './storage/names';

type ImageRequest = MediaFile & { isPrivate: boolean };

async function resolveImageUri(
  media: MediaCache,
  image: ImageRequest,
  signal: AbortSignal,
): Promise<string> {
  if (image.isPrivate) {
    assertOnline();
    return getMediaUrl(image.key, image.size);
  }
  try {
    return await media.fetchUri(image, signal);
  } catch (error) {
    const otherSizeUri = await media.findStoredUri(image.key);
    if (otherSizeUri) return otherSizeUri;
    if (isConnectionError(error)) throw error;
    // The disk may be full, which must not keep the image off the screen.
    return getMediaUrl(image.key, image.size);
  }
}

/** Resolves an image to the best URI at hand: its file, another stored size, or the server. */
export function useImageUri(image: ImageRequest | null): UseQueryResult<string> {
  const { media } = useOfflineStorage();
  const queryClient = useQueryClient();
  return useQuery<string>({
    queryKey: ['imageUri', image?.key, image?.size, image?.isPrivate],
    queryFn: image ? ({ signal }) => resolveImageUri(media, image, signal) : skipToken,
    // The list that led here has usually shown the thumbnail already.
    placeholderData: () =>
      queryClient.getQueryData<string>(['imageUri', image?.key, 'thumbnail', false]),
    // Each display and each reconnection checks the file again and marks it as viewed.
    staleTime: 0,
  });
}
