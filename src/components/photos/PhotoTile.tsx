import { clsx } from 'clsx';
import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MediaImage } from '../MediaImage';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Sweep } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { ImageUpload } from './useImageUploads';

interface PhotoTileProps {
  /** Names the photo in accessibility labels, such as "Photo 1 of 3". */
  label: string;
  /** A local file. Without it, the tile shows `mediaKey`. */
  uri?: string;
  mediaKey?: string | null;
  isPrivate?: boolean;
  /** The running or failed upload of the photo. */
  upload?: ImageUpload;
  onRetry?: () => void;
  onRemove: () => void;
  /** Sizes the tile. */
  className: string;
}

export function PhotoTile({
  label,
  uri,
  mediaKey,
  isPrivate,
  upload,
  onRetry,
  onRemove,
  className,
}: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={clsx('overflow-hidden rounded-control bg-surfaceRaised', className)}>
      <View accessible role="img" aria-label={label} className="flex-1">
        {uri ? (
          <Image
            accessibilityLabel=""
            source={{ uri }}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <MediaImage
            mediaKey={mediaKey}
            size="thumbnail"
            isPrivate={isPrivate}
            className="flex-1"
          />
        )}
      </View>
      {upload?.errorMessage === null && (
        <View className="absolute inset-0 justify-end bg-background/50 p-2.5">
          <Sweep color="accent" opacity={0.3} />
          <ProgressBar label={t('photo.uploading', { label })} progress={upload.progress} />
        </View>
      )}
      {upload?.errorMessage ? (
        <Touchable
          aria-label={t('photo.retry', { label })}
          onPress={onRetry}
          className="absolute inset-0 items-center justify-end gap-1 rounded-control border border-danger bg-overlay px-1 pb-3"
        >
          <Icon icon={RotateCw} color="danger" />
          <Text variant="caption" color="danger" numberOfLines={1} allowFontScaling={false}>
            {t('common.retry')}
          </Text>
        </Touchable>
      ) : null}
      <Touchable
        aria-label={t('photo.remove', { label })}
        onPress={() => onRemove()}
        className="absolute right-0 top-0 h-touchTarget w-touchTarget items-end p-1.5"
      >
        <View className="h-6.5 w-6.5 items-center justify-center rounded-full border border-border bg-overlay">
          <Icon icon={X} size="small" />
        </View>
      </Touchable>
    </View>
  );
}
