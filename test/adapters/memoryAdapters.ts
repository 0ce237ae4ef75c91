import { createMemoryCalendar } from './calendar';
import { stubDatePicker } from './datePicker';
import { createMemoryDeviceMotion } from './deviceMotion';
import { createMemoryFileStore } from './fileStore';
import { stubMap } from './map';
import { createMemorySecureStorage } from './secureStorage';

export function createMemoryAdapters() {
  return {
    calendar: createMemoryCalendar(),
    datePicker: stubDatePicker,
    deviceMotion: createMemoryDeviceMotion(),
    fileStore: createMemoryFileStore(),
    map: stubMap,
    secureStorage: createMemorySecureStorage(),
  };
}
