import { useQuery } from '@tanstack/react-query';
import { searchVenuesOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { VenueSummary } from '@/api/generated/types.gen';
import { useDebouncedValue } from '@/components/useDebouncedValue';
import { useIsOffline } from '@/offline/connectivity';
import type { MapFilters } from '@/stores/mapFilters';

interface ServerSearch {
  /** Best match first. Undefined without an answer for the current text, as when offline. */
  matches: VenueSummary[] | undefined;
  isPending: boolean;
}

/** Runs the server's search, which also knows aliases, transliterations and typos. */
export function useServerSearch({ searchText, type, region }: MapFilters): ServerSearch {
  const isOffline = useIsOffline();
  const isTyping = useDebouncedValue(searchText) !== searchText;
  const isNeeded = searchText !== '' && !isOffline;
  const search = useQuery({
    ...searchVenuesOptions({
      query: { q: searchText, type: type ?? undefined, region: region ?? undefined },
    }),
    enabled: isNeeded && !isTyping,
  });
  return { matches: search.data?.items, isPending: isNeeded && search.isPending };
}
