/** A stand-in for expo-image-picker. Set what the user picks before pressing Camera or Gallery. */
import { registerImage } from './expoImageManipulator';

type PickedImage = { uri: string; width?: number; height?: number; isDamaged?: boolean };
type PickerResult = { canceled: boolean; assets: { uri: string }[] | null };

function createInitialState() {
  return {
    result: Promise.resolve<PickerResult>({ canceled: true, assets: null }),
    pendingResult: null as PickerResult | null,
    cameraPermission: { granted: true, canAskAgain: true },
  };
}

let state = createInitialState();

function createResult(images: PickedImage[]): PickerResult {
  for (const { uri, width = 1600, height = 1200, isDamaged } of images) {
    if (!isDamaged) registerImage(uri, { width, height });
  }
  return { canceled: false, assets: images.map(({ uri }) => ({ uri })) };
}

export function stubPickedImages(images: PickedImage[]): void {
  state.result = Promise.resolve(createResult(images));
}

/** Keeps the picker open, and delivers `images` only to the next start of the app. */
export function stubPendingImages(images: PickedImage[]): void {
  state.result = new Promise(() => {});
  state.pendingResult = createResult(images);
}

export function denyCamera({ canAskAgain }: { canAskAgain: boolean }): void {
  state.cameraPermission = { granted: false, canAskAgain };
}

export function resetImagePicker(): void {
  state = createInitialState();
}

export const getCameraPermissionsAsync = async () => state.cameraPermission;
export const requestCameraPermissionsAsync = async () => state.cameraPermission;
export const launchCameraAsync = () => state.result;
export const launchImageLibraryAsync = () => state.result;

export async function getPendingResultAsync() {
  const { pendingResult } = state;
  state.pendingResult = null;
  return pendingResult;
}
