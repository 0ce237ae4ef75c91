import type { Adapters } from '../context';
import { nativeFileStore } from './fileStore';
import { nativeMap } from './map/nativeMap';
import { nativeSecureStorage } from './secureStorage';

export const nativeAdapters: Adapters = {
  fileStore: nativeFileStore,
  map: nativeMap,
  secureStorage: nativeSecureStorage,
};
