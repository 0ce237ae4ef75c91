import * as Location from 'expo-location';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { Coordinates } from '@/geo/coordinates';
import { useIsInForeground } from './foreground';

const MAX_LAST_FIX_AGE_MS = 10 * 60_000;

const WATCH_OPTIONS: Location.LocationOptions = {
  // Lower accuracies rely on cell towers and Wi-Fi, and get no fix in the mountains.
  accuracy: Location.Accuracy.High,
  timeInterval: 10_000,
  distanceInterval: 30,
  mayShowUserSettingsDialog: false,
};

/** `blocked` means that only the system settings can grant the permission. */
export type LocationPermission = 'requestable' | 'blocked' | 'granted';

interface LocationState {
  permission: LocationPermission;
  coordinates: Coordinates | null;
}

export const useLocationStore = create<LocationState>(() => ({
  permission: 'requestable',
  coordinates: null,
}));

/** Returns the user's position, or null without permission or a fix. */
export function useCoordinates(): Coordinates | null {
  return useLocationStore(state => (state.permission === 'granted' ? state.coordinates : null));
}

function storePermission(response: Location.LocationPermissionResponse): LocationPermission {
  const deniedPermission = response.canAskAgain ? 'requestable' : 'blocked';
  const permission = response.granted ? 'granted' : deniedPermission;
  useLocationStore.setState({ permission });
  return permission;
}

export async function refreshLocationPermission(): Promise<LocationPermission> {
  return storePermission(await Location.getForegroundPermissionsAsync());
}

/** Shows the system's prompt. Screens call `useRequestLocation`, which explains it first. */
export async function requestLocationPermission(): Promise<LocationPermission> {
  return storePermission(await Location.requestForegroundPermissionsAsync());
}

export function isLocationServiceEnabled(): Promise<boolean> {
  return Location.hasServicesEnabledAsync();
}

function storeFix({ coords }: Location.LocationObject): void {
  useLocationStore.setState({ coordinates: { lat: coords.latitude, lon: coords.longitude } });
}

async function watchPosition(): Promise<Location.LocationSubscription | null> {
  try {
    const lastFix = await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_FIX_AGE_MS });
    if (lastFix) storeFix(lastFix);
    return await Location.watchPositionAsync(WATCH_OPTIONS, storeFix);
  } catch {
    // The calls reject while the location service is off. The next foreground tries again.
    return null;
  }
}

/** Keeps the store current while the app is in the foreground. It never prompts. Mount it once. */
export function useLocationTracking(): void {
  const isGranted = useLocationStore(state => state.permission === 'granted');
  const isInForeground = useIsInForeground();

  useEffect(() => {
    // The user may have changed the permission in the system settings.
    if (isInForeground) void refreshLocationPermission();
  }, [isInForeground]);

  useEffect(() => {
    if (!isGranted || !isInForeground) return undefined;
    const pendingSubscription = watchPosition();
    return () => void pendingSubscription.then(subscription => subscription?.remove());
  }, [isGranted, isInForeground]);
}
