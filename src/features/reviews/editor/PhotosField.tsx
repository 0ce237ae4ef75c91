import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoTile } from '@/components/photos/PhotoTile';
import { Field } from '@/components/ui/Field';
import { LoadingPlaceholder, Skeleton } from '@/components/ui/Skeleton';
import type { ReviewValues } from '../draft/reviewValues';
import { MAX_PHOTO_COUNT } from '../draft/reviewValues';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import type { ReviewPhotoActions } from './useReviewPhotos';

const CELL_CLASSES = 'h-28 w-1/3 p-1';

interface PhotosFieldProps {
  control: Control<ReviewValues>;
  actions: ReviewPhotoActions;
  /** For the photos of a hidden review. */
  isPrivate: boolean;
  isSubmitting: boolean;
}

export function PhotosField({
  control,
  actions,
  isPrivate,
  isSubmitting,
}: PhotosFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'photos' });
  const { uploads, encodingCount } = actions;
  const photos = field.value;
  const uploadError = uploads.find(upload => upload.errorMessage)?.errorMessage;

  return (
    <Field
      label={t('reviews.editor.photos')}
      note={t('reviews.editor.photoCount', { used: photos.length, limit: MAX_PHOTO_COUNT })}
      error={uploadError ?? fieldState.error?.message}
    >
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <View key={photo.id} className={CELL_CLASSES}>
            <PhotoTile
              label={t('photo.position', { position: index + 1, total: photos.length })}
              uri={photo.uri ?? undefined}
              mediaKey={photo.key}
              isPrivate={isPrivate}
              upload={uploads.find(upload => upload.id === photo.id)}
              onRetry={() => actions.uploadPhoto(photo)}
              onRemove={() => actions.removePhoto(photo.id)}
              className="flex-1"
            />
          </View>
        ))}
        {Array.from({ length: encodingCount }, (_, index) => (
          <LoadingPlaceholder key={index} className={CELL_CLASSES}>
            <Skeleton className="flex-1 rounded-control" />
          </LoadingPlaceholder>
        ))}
        {photos.length + encodingCount < MAX_PHOTO_COUNT && (
          <PhotoSourceButtons
            isDisabled={isSubmitting || encodingCount > 0}
            onPress={actions.addPhotos}
          />
        )}
      </View>
    </Field>
  );
}
