import type { Adapters } from '../context';
import { nativeCalendar } from './calendar';
import { nativeDatePicker } from './datePicker/nativeDatePicker';
import { nativeDeviceMotion } from './deviceMotion';
import { nativeFileStore } from './fileStore';
import { nativeMap } from './map/nativeMap';
import { nativeSecureStorage } from './secureStorage';

export const nativeAdapters: Adapters = {
  calendar: nativeCalendar,
  datePicker: nativeDatePicker,
  deviceMotion: nativeDeviceMotion,
  fileStore: nativeFileStore,
  map: nativeMap,
  secureStorage: nativeSecureStorage,
};
