import type { ImageType } from '@/api/generated/types.gen';
import { useImagePicker, type LocalImage } from '@/components/photos/useImagePicker';
import { useImageUploads, type ImageUpload } from '@/components/photos/useImageUploads';
import { useRequireConnection } from '@/components/useRequireConnection';

type UploadListener = (mediaKey: string, imageId: string) => void;

export interface FormImages {
  /** The running and the failed uploads. */
  uploads: ImageUpload[];
  encodingCount: number;
  /** The number of picked images that have no media key yet. */
  pendingCount: number;
  /** Opens the gallery and uploads at most `limit` images, in the order of their selection. */
  addImages: (limit: number, onUploaded: UploadListener) => void;
  uploadImage: (image: LocalImage, onUploaded: UploadListener) => void;
  cancelUpload: (imageId: string) => void;
}

export function useFormImages(imageType: ImageType): FormImages {
  const requireConnection = useRequireConnection();
  const { pickImages, encodingCount } = useImagePicker(imageType);
  const { uploads, startUpload, cancelUpload } = useImageUploads(imageType);

  async function uploadImage(image: LocalImage, onUploaded: UploadListener): Promise<void> {
    const mediaKey = await startUpload(image);
    if (mediaKey) onUploaded(mediaKey, image.id);
  }

  async function addImages(limit: number, onUploaded: UploadListener): Promise<void> {
    const images = await pickImages('gallery', limit);
    await Promise.all(images.map(image => uploadImage(image, onUploaded)));
  }

  return {
    uploads,
    encodingCount,
    pendingCount: uploads.length + encodingCount,
    addImages: requireConnection(addImages),
    uploadImage: requireConnection(uploadImage),
    cancelUpload,
  };
}
