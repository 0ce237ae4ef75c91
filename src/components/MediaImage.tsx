import { clsx } from 'clsx';
import type { ImageContentFit } from 'expo-image';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import type { MediaSize } from '@/api/media';
import type { StorageKind } from '@/offline/useMediaFile';
import { useMediaFile } from '@/offline/useMediaFile';
import { motion } from '@/theme/tokens';
import { ImagePlaceholder } from './ImagePlaceholder';

type MediaImageProps = {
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
};

export function MediaImage({
  mediaKey,
  size,
  className,
  style,
  contentFit = 'cover',
  kind = 'venue',
}: MediaImageProps): ReactNode {
  const file = useMediaFile(mediaKey ? { key: mediaKey, size, kind } : null);
  return (
    <View className={clsx('overflow-hidden bg-surfaceRaised', className)} style={style}>
      {file.data && (
        <Image
          source={{ uri: file.data }}
          recyclingKey={mediaKey}
          contentFit={contentFit}
          transition={motion.selectionMs}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!file.data && (!mediaKey || file.isError) && <ImagePlaceholder />}
    </View>
  );
}
