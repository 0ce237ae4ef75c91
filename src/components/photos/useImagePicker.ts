import { randomUUID } from 'expo-crypto';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { ImageType } from '@/api/generated/types.gen';
import { requestConfirmation } from '../ui/overlays';
import { showToast } from '../ui/toast';
import { encodeImage } from './encodeImage';
import type { ImageSource } from './imagePicker';
import { launchImagePicker, requestCameraPermission, takePendingImageUris } from './imagePicker';

/** A JPEG on the device that is ready for upload. */
export type LocalImage = { id: string; uri: string };

type ImagePicker = {
  /** Resolves to at most `limit` images. It shows its own errors and never rejects. */
  pickImages: (source: ImageSource, limit: number) => Promise<LocalImage[]>;
  /** Like `pickImages`, for a picker that outlived the app on Android. */
  recoverImages: (limit: number) => Promise<LocalImage[]>;
  /** The number of picked images that are being re-encoded. */
  encodingCount: number;
};

export function useImagePicker(imageType: ImageType = 'photo'): ImagePicker {
  const { t } = useTranslation();
  const [encodingCount, setEncodingCount] = useState(0);

  async function requestCamera(): Promise<boolean> {
    const permission = await requestCameraPermission();
    if (permission === 'denied') showToast(t('photo.cameraDenied'), { icon: CameraOff });
    if (permission === 'blocked') {
      const isConfirmed = await requestConfirmation({
        icon: CameraOff,
        title: t('photo.cameraDenied'),
        message: t('photo.cameraSettings'),
        confirmLabel: t('common.openSettings'),
      });
      if (isConfirmed) await Linking.openSettings();
    }
    return permission === 'granted';
  }

  async function pickUris(source: ImageSource, limit: number): Promise<string[]> {
    if (source === 'camera' && !(await requestCamera())) return [];
    return launchImagePicker(source, limit);
  }

  function reportFailure(): never[] {
    showToast(t('photo.openFailed'), { icon: ImageOff });
    return [];
  }

  async function encodeImages(
    pendingUris: Promise<string[]>,
    limit: number,
  ): Promise<LocalImage[]> {
    const uris = await pendingUris.catch(reportFailure);
    // The picker of an older Android ignores the selection limit.
    if (uris.length > limit) showToast(t('photo.overLimit', { limit }));
    const acceptedUris = uris.slice(0, limit);
    const images: LocalImage[] = [];
    setEncodingCount(count => count + acceptedUris.length);
    // In sequence, because one decoded photo can take 200 MB.
    for (const uri of acceptedUris) {
      await encodeImage(uri, imageType).then(
        encodedUri => images.push({ id: randomUUID(), uri: encodedUri }),
        reportFailure,
      );
    }
    setEncodingCount(count => count - acceptedUris.length);
    return images;
  }

  return {
    pickImages: (source, limit) => encodeImages(pickUris(source, limit), limit),
    recoverImages: limit => encodeImages(takePendingImageUris(), limit),
    encodingCount,
  };
}
