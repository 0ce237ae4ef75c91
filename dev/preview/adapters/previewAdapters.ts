import type { Adapters } from '@/adapters/context';
import { previewDeviceMotion } from './deviceMotion';
import { previewFileStore } from './fileStore';
import { previewMap } from './map/previewMap';
import { previewSecureStorage } from './secureStorage';

export const previewAdapters: Adapters = {
  deviceMotion: previewDeviceMotion,
  fileStore: previewFileStore,
  map: previewMap,
  secureStorage: previewSecureStorage,
};
