import type { Adapters } from '@/adapters/context';
import { previewFileStore } from './fileStore';
import { previewMap } from './map/previewMap';
import { previewSecureStorage } from './secureStorage';

export const previewAdapters: Adapters = {
  fileStore: previewFileStore,
  map: previewMap,
  secureStorage: previewSecureStorage,
};
