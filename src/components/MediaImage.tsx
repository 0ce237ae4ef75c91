import { clsx } from 'clsx';
import type { ImageContentFit } from 'expo-image';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import type { MediaSize } from '@/api/generated/types.gen';
import { useOfflineStorage } from '@/offline/offlineStorage';
import { reportStorageFailure } from '@/offline/storage/failure';
import type { StorageKind } from '@/offline/storage/names';
import { useImageUri } from '@/offline/useImageUri';
import { getAuthorizationHeader, useSessionStore } from '@/stores/session';
import { motion } from '@/theme/tokens';
import { ImagePlaceholder } from './ImagePlaceholder';
import { useImageFailure } from './useImageFailure';

interface MediaImageProps {
  mediaKey: string | null | undefined;
  size: MediaSize;
  /** Sizes and rounds the image's box. */
  className?: string;
  style?: StyleProp<ViewStyle>;
  contentFit?: ImageContentFit;
  /** The accessibility label. An image without one is decorative. */
  label?: string;
  /** The category under which Settings counts the stored file. */
  kind?: StorageKind;
  /** Loads with the session's token and stores nothing, as a hidden review's photos require. */
  isPrivate?: boolean;
}

/** Draws a server image from the file cache, and a grey placeholder when there is none. */
export function MediaImage({
  mediaKey,
  size,
  className,
  style,
  contentFit = 'cover',
  label,
  kind = 'venue',
  isPrivate = false,
}: MediaImageProps): ReactNode {
  const image = mediaKey ? { key: mediaKey, size, kind, isPrivate } : null;
  const { media } = useOfflineStorage();
  const { data: uri, dataUpdatedAt, isError } = useImageUri(image);
  const { hasFailed, imageListeners } = useImageFailure(uri, dataUpdatedAt, discardFile);
  const authorization = useSessionStore(() => (isPrivate ? getAuthorizationHeader() : null));
  const source = useMemo(
    () => ({ uri, headers: authorization ? { Authorization: authorization } : undefined }),
    [uri, authorization],
  );

  function discardFile(): void {
    if (image) media.discard(image, uri).catch(reportStorageFailure);
  }

  const isUnavailable = !image || hasFailed || (isError && !uri);

  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      className={clsx('overflow-hidden', contentFit === 'cover' && 'bg-surfaceRaised', className)}
      style={style}
    >
      {isUnavailable && <ImagePlaceholder />}
      {!isUnavailable && uri && (
        <Image
          testID="media-image"
          accessibilityLabel=""
          source={source}
          recyclingKey={mediaKey}
          // The file cache is the only copy on disk, so that its limit and Clear cover everything.
          cachePolicy={isPrivate ? 'none' : 'memory'}
          contentFit={contentFit}
          transition={motion.selectionMs}
          style={StyleSheet.absoluteFill}
          {...imageListeners}
        />
      )}
    </View>
  );
}
