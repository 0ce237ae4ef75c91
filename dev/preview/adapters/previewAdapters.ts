import type { Adapters } from '@/adapters/context';
import { previewDatePicker } from './datePicker';
import { previewDeviceMotion } from './deviceMotion';
import { previewFileStore } from './fileStore';
import { previewMap } from './map/previewMap';
import { previewSecureStorage } from './secureStorage';

export const previewAdapters: Adapters = {
  datePicker: previewDatePicker,
  deviceMotion: previewDeviceMotion,
  fileStore: previewFileStore,
  map: previewMap,
  secureStorage: previewSecureStorage,
};
