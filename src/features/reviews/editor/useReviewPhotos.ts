import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { ImageSource } from '@/components/photos/imagePicker';
import type { LocalImage } from '@/components/photos/useImagePicker';
import { useImagePicker } from '@/components/photos/useImagePicker';
import type { ImageUpload } from '@/components/photos/useImageUploads';
import { useImageUploads } from '@/components/photos/useImageUploads';
import type { DraftStorage } from '../draft/draftStorage';
import { runWithPickerMarker } from '../draft/pickerMarker';
import type { ReviewPhoto, ReviewValues } from '../draft/reviewValues';
import { MAX_PHOTO_COUNT } from '../draft/reviewValues';

export type EditorContext = {
  userId: string;
  venueId: string;
  storage: DraftStorage;
  /** Whether the app was ended while this editor had a picker open. */
  hasPendingPicker: boolean;
};

export type ReviewPhotoActions = {
  uploads: ImageUpload[];
  encodingCount: number;
  addPhotos: (source: ImageSource) => Promise<void>;
  removePhoto: (id: string) => void;
  uploadPhoto: (photo: ReviewPhoto) => Promise<void>;
  /** Uploads the photos that have no key, and resolves to whether all have one afterwards. */
  uploadAllPhotos: () => Promise<boolean>;
  /** Drops keys that the server no longer has, and with them the photos that have no file. */
  discardKeys: (keys: string[]) => void;
};

export function useReviewPhotos(
  form: UseFormReturn<ReviewValues>,
  context: EditorContext,
): ReviewPhotoActions {
  const { pickImages, recoverImages, encodingCount } = useImagePicker();
  const { uploads, startUpload, cancelUpload } = useImageUploads();

  function updatePhotos(update: (photos: ReviewPhoto[]) => ReviewPhoto[]): void {
    form.setValue('photos', update(form.getValues('photos')), { shouldValidate: true });
  }

  function getRemainingPhotoCount(): number {
    return MAX_PHOTO_COUNT - form.getValues('photos').length;
  }

  async function uploadPhoto({ id, uri, key: existingKey }: ReviewPhoto): Promise<void> {
    if (existingKey || !uri) return;
    const key = await startUpload({ id, uri });
    if (key)
      updatePhotos(photos => photos.map(photo => (photo.id === id ? { ...photo, key } : photo)));
  }

  async function uploadAllPhotos(): Promise<boolean> {
    await Promise.all(form.getValues('photos').map(uploadPhoto));
    return form.getValues('photos').every(photo => photo.key !== null);
  }

  async function attachImages(images: LocalImage[]): Promise<void> {
    const addedPhotos = await Promise.all(images.map(context.storage.storePhoto));
    updatePhotos(photos => [...photos, ...addedPhotos]);
    await Promise.all(addedPhotos.map(uploadPhoto));
  }

  async function addPhotos(source: ImageSource): Promise<void> {
    await attachImages(
      await runWithPickerMarker(context, () => pickImages(source, getRemainingPhotoCount())),
    );
  }

  function removePhoto(id: string): void {
    cancelUpload(id);
    updatePhotos(photos => photos.filter(photo => photo.id !== id));
    void context.storage.deletePhoto(id);
  }

  function discardKeys(keys: string[]): void {
    updatePhotos(photos =>
      photos
        .map(photo => (photo.key && keys.includes(photo.key) ? { ...photo, key: null } : photo))
        .filter(({ uri, key }) => uri ?? key),
    );
  }

  const resumePendingUploads = useEffectEvent(() => {
    void uploadAllPhotos();
    if (context.hasPendingPicker) void recoverImages(getRemainingPhotoCount()).then(attachImages);
  });
  useEffect(() => resumePendingUploads(), []);

  return {
    uploads,
    encodingCount,
    addPhotos,
    removePhoto,
    uploadPhoto,
    uploadAllPhotos,
    discardKeys,
  };
}
