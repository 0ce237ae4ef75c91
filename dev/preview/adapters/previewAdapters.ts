import type { Adapters } from '@/adapters/context';
import { previewCalendar } from './calendar';
import { previewDatePicker } from './datePicker';
import { previewDeviceMotion } from './deviceMotion';
import { previewFileStore } from './fileStore';
import { previewMap } from './map/previewMap';
import { previewSecureStorage } from './secureStorage';

export const previewAdapters: Adapters = {
  calendar: previewCalendar,
  datePicker: previewDatePicker,
  deviceMotion: previewDeviceMotion,
  fileStore: previewFileStore,
  map: previewMap,
  secureStorage: previewSecureStorage,
};
