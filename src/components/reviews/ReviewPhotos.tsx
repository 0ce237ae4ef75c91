import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Review } from '@/api/generated/types.gen';
import { MediaImage } from '../MediaImage';
import { PhotoViewer } from '../photoViewer/PhotoViewer';
import { Touchable } from '../ui/Touchable';

/** A row of thumbnails that open the viewer. */
export function ReviewPhotos({ review: { photoKeys, status } }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const isPrivate = status === 'hidden';

  if (photoKeys.length === 0) return null;
  return (
    <View className="flex-row gap-1.5">
      {photoKeys.map((photoKey, index) => (
        <Touchable
          key={photoKey}
          aria-label={t('photo.position', { position: index + 1, total: photoKeys.length })}
          onPress={() => setOpenIndex(index)}
          className="max-w-29 flex-1"
        >
          <MediaImage
            mediaKey={photoKey}
            size="thumbnail"
            isPrivate={isPrivate}
            className="h-21 rounded-tile"
          />
        </Touchable>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={openIndex}
          isPrivate={isPrivate}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}
