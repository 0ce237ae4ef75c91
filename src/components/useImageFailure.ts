import type { ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';
import { API_URL, REQUEST_TIMEOUT_MS } from '@/api/config';

interface ImageFailure {
  hasFailed: boolean;
  imageListeners: Pick<ImageProps, 'onLoad' | 'onProgress' | 'onError'>;
}

/**
 * Tracks whether the image at `uri` failed or stalled. The state is keyed by `uri` and
 * `resolvedAt`, so a recycled list row and a new attempt both start without a failure.
 */
export function useImageFailure(
  uri: string | undefined,
  resolvedAt: number,
  onError: () => void,
): ImageFailure {
  const attemptId = `${resolvedAt} ${uri}`;
  const [failedAttemptId, setFailedAttemptId] = useState<string>();
  const [loadedUri, setLoadedUri] = useState<string>();
  const [loadedByteCount, setLoadedByteCount] = useState(0);
  const isRemote = uri?.startsWith(API_URL) === true;
  const isTransferring = isRemote && loadedUri !== uri;

  useEffect(() => {
    if (!isTransferring) return;
    const timer = setTimeout(() => setFailedAttemptId(attemptId), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isTransferring, attemptId, loadedByteCount]);

  const transferListeners: ImageFailure['imageListeners'] = {
    onLoad: () => setLoadedUri(uri),
    onProgress: event => setLoadedByteCount(event.loaded),
  };
  return {
    hasFailed: failedAttemptId === attemptId,
    imageListeners: {
      ...(isRemote && transferListeners),
      onError: () => {
        setFailedAttemptId(attemptId);
        onError();
      },
    },
  };
}
