/** Stands in for expo-location. Access is denied until a test changes `mockDevice`. */
import type { Coordinates } from '@/geo/coordinates';

function createDevice() {
  return {
    permission: { granted: false, canAskAgain: true },
    /** The permission after the system's prompt. */
    promptResult: { granted: false, canAskAgain: true },
    isServiceEnabled: true,
    lastFix: null as Coordinates | null,
    watchers: new Set<(location: ReturnType<typeof createLocation>) => void>(),
  };
}

function createLocation({ lat, lon }: Coordinates) {
  return { coords: { latitude: lat, longitude: lon } };
}

export const mockDevice = createDevice();

export function resetDevice() {
  Object.assign(mockDevice, createDevice());
}

/** Grants the permission, with a recent fix at `lastFix` or with none. */
export function grantLocation(lastFix: Coordinates | null) {
  mockDevice.permission = { granted: true, canAskAgain: true };
  mockDevice.lastFix = lastFix;
}

export function emitFix(coordinates: Coordinates) {
  mockDevice.watchers.forEach(watcher => watcher(createLocation(coordinates)));
}

export const Accuracy = { High: 4 };

export async function getForegroundPermissionsAsync() {
  return mockDevice.permission;
}

export async function requestForegroundPermissionsAsync() {
  mockDevice.permission = mockDevice.promptResult;
  return mockDevice.permission;
}

export async function hasServicesEnabledAsync() {
  return mockDevice.isServiceEnabled;
}

export async function getLastKnownPositionAsync() {
  return mockDevice.lastFix && createLocation(mockDevice.lastFix);
}

export async function watchPositionAsync(_options: unknown, watcher: () => void) {
  mockDevice.watchers.add(watcher);
  return { remove: () => mockDevice.watchers.delete(watcher) };
}
