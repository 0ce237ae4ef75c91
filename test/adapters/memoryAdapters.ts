import { createMemoryFileStore } from './fileStore';
import { stubMap } from './map';
import { createMemorySecureStorage } from './secureStorage';

export function createMemoryAdapters() {
  return {
    fileStore: createMemoryFileStore(),
    map: stubMap,
    secureStorage: createMemorySecureStorage(),
  };
}
