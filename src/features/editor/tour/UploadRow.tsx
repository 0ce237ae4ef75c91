import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImageUpload } from '@/components/photos/useImageUploads';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { MAX_OVERLAY_FONT_SCALE } from '@/theme/tokens';

interface UploadRowProps {
  upload: ImageUpload;
  onRetry: () => void;
  onRemove: () => void;
}

export function UploadRow({ upload, onRetry, onRemove }: UploadRowProps): ReactNode {
  const { t } = useTranslation();
  const { uri, progress, errorMessage } = upload;
  return (
    <View className="flex-row items-center py-2.5">
      <IconButton
        variant="plain"
        icon={X}
        color="onSurfaceMuted"
        label={t('editor.uploads.remove')}
        onPress={onRemove}
      />
      <View aria-hidden className="h-11 w-15 overflow-hidden rounded-tile bg-surfaceRaised">
        <Image
          accessibilityLabel=""
          source={{ uri }}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View className="ml-2.5 flex-1 gap-1.5">
        {errorMessage ? (
          <Text role="alert" variant="small" color="danger">
            {errorMessage}
          </Text>
        ) : (
          <>
            <Text variant="label" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
              {t('editor.uploads.running')}
            </Text>
            <ProgressBar label={t('editor.uploads.running')} progress={progress} />
          </>
        )}
      </View>
      {errorMessage ? (
        <IconButton
          variant="plain"
          icon={RotateCw}
          color="accentLight"
          label={t('common.retry')}
          onPress={onRetry}
        />
      ) : (
        <Text
          variant="small"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          className="min-w-14 pr-3 text-right"
        >
          {`${Math.round(progress * 100)}%`}
        </Text>
      )}
    </View>
  );
}
