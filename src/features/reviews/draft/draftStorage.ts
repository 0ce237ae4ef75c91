import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FileStore } from '@/adapters/fileStore';
import type { LocalImage } from '@/components/photos/useImagePicker';
import { reportStorageFailure } from '@/offline/storage/failure';
import { getUserDataPrefix } from '@/offline/userData';
import type { ReviewPhoto, ReviewValues } from './reviewValues';

/** `reviewId` names the review that the draft changes, and is null for a new review. */
export type Draft = { reviewId: string | null; values: ReviewValues };

export type DraftStorage = {
  read: () => Promise<Draft | null>;
  /** Rejects when the device cannot store the draft. */
  write: (draft: Draft) => Promise<void>;
  /** Deletes the draft and keeps its files, which the open form may still use. */
  remove: () => Promise<void>;
  /** Deletes the draft with its files. */
  clear: () => Promise<void>;
  /** Copies `image` out of the cache directory, which the system may empty. */
  storePhoto: (image: LocalImage) => Promise<ReviewPhoto>;
  deletePhoto: (id: string) => Promise<void>;
};

/** The device's copy of one user's unsent review of one venue. Sign-out deletes it. */
export function createDraftStorage(
  fileStore: FileStore,
  userId: string,
  venueId: string,
): DraftStorage {
  // Both the AsyncStorage key of the draft and the directory of its photos.
  const name = `${getUserDataPrefix(userId)}reviewDrafts/${encodeURIComponent(venueId)}`;

  function getPhotoPath(id: string): string {
    return `${name}/${id}.jpg`;
  }

  /** A stored URI is not reused, because an iOS app's absolute path changes with an update. */
  async function locatePhoto(photo: ReviewPhoto): Promise<ReviewPhoto> {
    const file = await fileStore.getFile(getPhotoPath(photo.id));
    return { ...photo, uri: file?.uri ?? null };
  }

  async function readDraft(): Promise<Draft | null> {
    const json = await AsyncStorage.getItem(name);
    if (json === null) return null;
    const { reviewId, values }: Draft = JSON.parse(json);
    const photos = await Promise.all(values.photos.map(locatePhoto));
    return { reviewId, values: { ...values, photos: photos.filter(({ uri, key }) => uri ?? key) } };
  }

  return {
    read: () => readDraft().catch(reportStorageFailure),
    write: draft => AsyncStorage.setItem(name, JSON.stringify(draft)),
    remove: () => AsyncStorage.removeItem(name),
    async clear() {
      await AsyncStorage.removeItem(name).catch(reportStorageFailure);
      await fileStore.deleteDirectory(name).catch(reportStorageFailure);
    },
    async storePhoto({ id, uri }) {
      const file = await fileStore.copyFile(getPhotoPath(id), uri).catch(reportStorageFailure);
      return { id, uri: file?.uri ?? uri, key: null };
    },
    async deletePhoto(id) {
      await fileStore.deleteFile(getPhotoPath(id)).catch(reportStorageFailure);
    },
  };
}
