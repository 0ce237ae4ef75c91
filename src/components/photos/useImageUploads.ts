import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { useAdapters } from '@/adapters/context';
import type { ImageType, UploadedMedia } from '@/api/generated/types.gen';
import { uploadFile } from '@/api/transfers';
import { getErrorMessage } from '../errorMessages';
import type { LocalImage } from './useImagePicker';

export type ImageUpload = LocalImage & {
  /** From 0 to 1. */
  progress: number;
  /** The translated reason of a failure, or null while the upload runs. */
  errorMessage: string | null;
};

type ImageUploads = {
  /** The running and the failed uploads, oldest first. */
  uploads: ImageUpload[];
  /**
   * Resolves to the media key, or to null after a failure or cancellation. It retries a failed
   * upload with the same `id`, and joins a running one.
   */
  startUpload: (image: LocalImage) => Promise<string | null>;
  cancelUpload: (id: string) => void;
};

type Transfer = { controller: AbortController; result: Promise<string | null> };

export function useImageUploads(imageType: ImageType = 'photo'): ImageUploads {
  const { fileStore } = useAdapters();
  const [uploadsById, setUploadsById] = useState<Record<string, ImageUpload>>({});
  const [transfers] = useState(() => new Map<string, Transfer>());
  // On a slow connection, parallel uploads would stall each other and finish out of order.
  const [enqueue] = useState(() => pLimit(1));

  useEffect(() => () => transfers.forEach(({ controller }) => controller.abort()), [transfers]);

  function removeUpload(id: string): void {
    setUploadsById(({ [id]: _removed, ...remaining }) => remaining);
  }

  async function runTransfer({ id, uri }: LocalImage, signal: AbortSignal): Promise<string | null> {
    function setUpload(progress: number, errorMessage: string | null = null): void {
      if (signal.aborted) return;
      setUploadsById(uploads => ({ ...uploads, [id]: { id, uri, progress, errorMessage } }));
    }

    setUpload(0);
    try {
      const { key } = await enqueue(() =>
        uploadFile<UploadedMedia>(fileStore, {
          path: '/media',
          file: { uri, name: `${id}.jpg`, mimeType: 'image/jpeg' },
          fields: { imageType },
          signal,
          onProgress: setUpload,
        }),
      );
      removeUpload(id);
      return signal.aborted ? null : key;
    } catch (error) {
      setUpload(0, getErrorMessage(error));
      return null;
    } finally {
      transfers.delete(id);
    }
  }

  function startUpload(image: LocalImage): Promise<string | null> {
    const runningTransfer = transfers.get(image.id);
    if (runningTransfer) return runningTransfer.result;
    const controller = new AbortController();
    const result = runTransfer(image, controller.signal);
    transfers.set(image.id, { controller, result });
    return result;
  }

  function cancelUpload(id: string): void {
    transfers.get(id)?.controller.abort();
    removeUpload(id);
  }

  return { uploads: Object.values(uploadsById), startUpload, cancelUpload };
}
