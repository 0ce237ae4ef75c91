import type { Adapters } from '../context';
import { nativeDeviceMotion } from './deviceMotion';
import { nativeFileStore } from './fileStore';
import { nativeMap } from './map/nativeMap';
import { nativeSecureStorage } from './secureStorage';

export const nativeAdapters: Adapters = {
  deviceMotion: nativeDeviceMotion,
  fileStore: nativeFileStore,
  map: nativeMap,
  secureStorage: nativeSecureStorage,
};
