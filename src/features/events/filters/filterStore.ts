import { useMemo } from 'react';
import { create } from 'zustand';
import type { Day } from '@/i18n/bishkekTime';
import { useIsOffline } from '@/offline/connectivity';
import { useLocationStore } from '@/stores/location';
import { DEFAULT_FILTERS, getEffectiveFilters, type EventFilters } from './eventFilters';

const useFilterStore = create<EventFilters>(() => DEFAULT_FILTERS);

export function updateFilters(changes: Partial<EventFilters>): void {
  useFilterStore.setState(changes);
}

export function resetFilters(): void {
  updateFilters(DEFAULT_FILTERS);
}

/** Returns the filters in effect. The user's choices return with the connection or permission. */
export function useEventFilters(today: Day): EventFilters {
  const filters = useFilterStore();
  const isOffline = useIsOffline();
  const isLocationGranted = useLocationStore(state => state.permission === 'granted');
  return useMemo(
    () => getEffectiveFilters(filters, { today, isOffline, isLocationGranted }),
    [filters, today, isOffline, isLocationGranted],
  );
}
