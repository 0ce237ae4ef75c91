import { createContext, use } from 'react';
import type { CalendarAdapter } from './calendar';
import type { DatePickerAdapter } from './datePicker';
import type { DeviceMotionAdapter } from './deviceMotion';
import type { FileStore } from './fileStore';
import type { MapAdapter } from './map';
import type { SecureStorage } from './secureStorage';

/** What runs only on a phone. The entry point hands the implementations to `App`. */
export interface Adapters {
  calendar: CalendarAdapter;
  datePicker: DatePickerAdapter;
  deviceMotion: DeviceMotionAdapter;
  fileStore: FileStore;
  map: MapAdapter;
  secureStorage: SecureStorage;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside AdaptersContext');
  return adapters;
}
