import { clsx } from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MediaImage } from '@/components/MediaImage';
import { PhotoTile } from '@/components/photos/PhotoTile';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { showMenu } from '@/components/ui/overlays';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createMoveActions } from './createMoveActions';
import { moveItem } from './moveItem';
import type { FormImages } from './useFormImages';

const TILE_CLASSES = 'h-20 w-full';

interface ImagesFieldProps {
  label: string;
  /** Media keys. The first is the cover. */
  value: string[];
  onChange: (keys: string[]) => void;
  /** Returns the current keys. An upload ends long after the render that started it. */
  getValue: () => string[];
  maxCount: number;
  images: FormImages;
  error?: string;
}

function GridCell({ children }: { children: ReactNode }): ReactNode {
  return <View className="w-1/4 p-1">{children}</View>;
}

export function ImagesField({
  label,
  value,
  onChange,
  getValue,
  maxCount,
  images,
  error,
}: ImagesFieldProps): ReactNode {
  const { t } = useTranslation();
  const total = value.length + images.pendingCount;
  const getImageLabel = (index: number): string =>
    t('photo.position', { position: index + 1, total });
  const appendKey = (key: string): void => onChange([...getValue(), key]);
  const uploadError = images.uploads.find(upload => upload.errorMessage)?.errorMessage;

  function showImageMenu(key: string, index: number): void {
    showMenu({
      title: getImageLabel(index),
      actions: [
        ...createMoveActions(t, index, value.length, toIndex =>
          onChange(moveItem(getValue(), index, toIndex)),
        ),
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => onChange(getValue().filter(other => other !== key)),
        },
      ],
    });
  }

  return (
    <Field
      label={label}
      note={maxCount > 1 ? `${total} / ${maxCount}` : t('editor.form.optional')}
      error={error ?? uploadError ?? undefined}
    >
      <View className="-m-1 flex-row flex-wrap">
        {value.map((key, index) => (
          <GridCell key={key}>
            <Touchable aria-label={getImageLabel(index)} onPress={() => showImageMenu(key, index)}>
              <MediaImage
                mediaKey={key}
                size="thumbnail"
                className={clsx(TILE_CLASSES, 'rounded-control')}
              />
              {index === 0 && maxCount > 1 && (
                <View className="absolute inset-x-0 bottom-0 rounded-b-control bg-overlay py-0.5">
                  <Text
                    variant="caption"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                    className="text-center"
                  >
                    {t('editor.images.cover')}
                  </Text>
                </View>
              )}
            </Touchable>
          </GridCell>
        ))}
        {images.uploads.map((upload, index) => (
          <GridCell key={upload.id}>
            <PhotoTile
              label={getImageLabel(value.length + index)}
              uri={upload.uri}
              upload={upload}
              onRetry={() => images.uploadImage(upload, appendKey)}
              onRemove={() => images.cancelUpload(upload.id)}
              className={TILE_CLASSES}
            />
          </GridCell>
        ))}
        {Array.from({ length: images.encodingCount }, (_, index) => (
          <GridCell key={index}>
            <Skeleton className={clsx(TILE_CLASSES, 'rounded-control')} />
          </GridCell>
        ))}
        {total < maxCount && (
          <GridCell>
            <Touchable
              aria-label={t('editor.images.add')}
              onPress={() => images.addImages(maxCount - total, appendKey)}
              className={clsx(
                TILE_CLASSES,
                'items-center justify-center rounded-control border border-dashed border-accent/60',
              )}
            >
              <Icon icon={Plus} color="accentLight" />
            </Touchable>
          </GridCell>
        )}
      </View>
    </Field>
  );
}
