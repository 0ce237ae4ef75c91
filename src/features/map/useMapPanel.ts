import { useCallback, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import type { VenueSummary } from '@/api/generated/types.gen';
import { useAndroidBackHandler } from '@/components/ui/useAndroidBackHandler';
import { useMapFiltersStore } from '@/stores/mapFilters';
import type { VenueResults } from './useVenueResults';

type PanelState =
  | { kind: 'closed' | 'list' | 'search' }
  | { kind: 'group'; venueIds: string[] }
  | { kind: 'preview'; venueId: string };

const CLOSED: PanelState = { kind: 'closed' };
const SEARCH: PanelState = { kind: 'search' };

export interface MapPanel {
  /** The venue on the preview card, while it passes the filters. */
  selectedVenue: VenueSummary | undefined;
  /** The venues at one position, which replace the list's usual rows. */
  groupVenues: VenueSummary[] | undefined;
  isListOpen: boolean;
  isSearching: boolean;
  openList: () => void;
  openSearch: () => void;
  openGroup: (venues: VenueSummary[]) => void;
  openPreview: (venue: VenueSummary) => void;
  close: () => void;
}

/** Holds what is open over the lower part of the map: a list, a preview card or nothing. */
export function useMapPanel(
  { venues, hasCatalog, isPending }: VenueResults,
  isFocused: boolean,
): MapPanel {
  const [chosenState, setState] = useState<PanelState | null>(null);
  // With no venues to draw, the list opens by itself to say why.
  const state = chosenState ?? (hasCatalog || isPending ? CLOSED : { kind: 'list' });

  const selectedVenue =
    state.kind === 'preview' ? venues.find(venue => venue.id === state.venueId) : undefined;
  const groupIds = state.kind === 'group' ? state.venueIds : undefined;
  const groupVenues = useMemo(
    () => groupIds && venues.filter(venue => groupIds.includes(venue.id)),
    [venues, groupIds],
  );
  const isListOpen = state.kind !== 'closed' && state.kind !== 'preview';

  const openSearch = useCallback(() => setState(SEARCH), []);

  function openWithoutKeyboard(nextState: PanelState): void {
    Keyboard.dismiss();
    setState(nextState);
  }

  function close(): void {
    openWithoutKeyboard(CLOSED);
  }

  // Another screen changes the filters to show venues on the map, which an open list would cover.
  useEffect(() => {
    if (!isFocused) return useMapFiltersStore.subscribe(() => setState(CLOSED));
  }, [isFocused]);

  useAndroidBackHandler(isFocused && (isListOpen || selectedVenue !== undefined), close);

  return {
    selectedVenue,
    groupVenues,
    isListOpen,
    isSearching: state.kind === 'search',
    openList: () => setState({ kind: 'list' }),
    openSearch,
    openGroup: members =>
      openWithoutKeyboard({ kind: 'group', venueIds: members.map(({ id }) => id) }),
    openPreview: venue => openWithoutKeyboard({ kind: 'preview', venueId: venue.id }),
    close,
  };
}
