/**
 * The map is the costliest screen to render. These hooks update it in a transition, so that a
 * chip, a keystroke or the next screen is drawn first. A store hook would render it at once.
 */
import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useEffect, useState } from 'react';
import { useMapFiltersStore, type MapFiltersState } from '@/stores/mapFilters';

export function useDeferredFilters(): MapFiltersState {
  const [filters, setFilters] = useState(useMapFiltersStore.getState);
  useEffect(
    () => useMapFiltersStore.subscribe(state => startTransition(() => setFilters(state))),
    [],
  );
  return filters;
}

export function useDeferredFocus(): boolean {
  const [isFocused, setIsFocused] = useState(false);
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setIsFocused(true));
      return () => startTransition(() => setIsFocused(false));
    }, []),
  );
  return isFocused;
}
