import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listVenuesOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { VenueSummary } from '@/api/generated/types.gen';
import type { MapFiltersState } from '@/stores/mapFilters';
import { useDeferredFilters } from './deferredState';
import { matchVenues } from './search/matchVenues';
import { useServerSearch } from './search/useServerSearch';

const NO_VENUES: VenueSummary[] = [];

export interface VenueResults {
  /** False until the catalog loads, and while nothing is published. */
  hasCatalog: boolean;
  /** The venues that pass the filters. It keeps its identity until they or the catalog change. */
  venues: VenueSummary[];
  /** The trimmed text that `venues` match. */
  searchText: string;
  /** The filters that `venues` reflect. They can lag the store by a render. */
  filters: MapFiltersState;
  /** Whether `venues` are in the order of the server's ranking. */
  isRanked: boolean;
  /** Whether more venues may still arrive. */
  isPending: boolean;
  /** The catalog's query, if it failed with nothing stored. */
  failedQuery: UseQueryResult<unknown, unknown> | null;
}

export function useVenueResults(): VenueResults {
  const catalogQuery = useQuery(listVenuesOptions());
  const catalog = catalogQuery.data?.items ?? NO_VENUES;
  const filters = useDeferredFilters();
  const { type, region } = filters;
  const searchText = filters.searchText.trim();
  const search = useServerSearch({ searchText, type, region });

  const venues = useMemo(() => {
    const candidates = catalog.filter(
      venue => (!type || venue.type === type) && (!region || venue.region === region),
    );
    if (!searchText) return candidates;
    // Local matches show at once. The server's ranked matches go before them when they arrive.
    const rankedMatches = search.matches ?? [];
    const rankedIds = new Set(rankedMatches.map(venue => venue.id));
    const otherMatches = matchVenues(candidates, searchText).filter(({ id }) => !rankedIds.has(id));
    return [...rankedMatches, ...otherMatches];
  }, [catalog, type, region, searchText, search.matches]);

  return {
    hasCatalog: catalog.length > 0,
    venues,
    searchText,
    filters,
    isRanked: search.matches !== undefined,
    isPending: catalogQuery.isPending || search.isPending,
    failedQuery: catalogQuery.isError && !catalogQuery.data ? catalogQuery : null,
  };
}
