import type { ImagePickerResult } from 'expo-image-picker';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

export type ImageSource = 'camera' | 'gallery';

function getAssetUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(asset => asset.uri) ?? [];
}

/** `blocked` means that the system no longer asks, so only its settings can grant access. */
export async function requestCameraPermission(): Promise<'granted' | 'denied' | 'blocked'> {
  const previous = await getCameraPermissionsAsync();
  if ((await requestCameraPermissionsAsync()).granted) return 'granted';
  return previous.canAskAgain ? 'denied' : 'blocked';
}

/** The gallery is the system's photo picker, which needs no permission. */
export async function launchImagePicker(source: ImageSource, limit: number): Promise<string[]> {
  if (source === 'camera') return getAssetUris(await launchCameraAsync({ mediaTypes: 'images' }));
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  return getAssetUris(result);
}

/** Returns, once, what was picked after Android destroyed the app behind the picker. */
export async function takePendingImageUris(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? getAssetUris(result) : [];
}
