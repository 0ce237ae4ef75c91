import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isNotFoundError } from '@/api/errors';
import { getVenueOptions, listVenuesOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { Venue, VenueSummary } from '@/api/generated/types.gen';

interface VenueState {
  query: UseQueryResult<Venue, unknown>;
  /** From the catalog until the details load, and when they can't. Undefined once withdrawn. */
  summary: VenueSummary | undefined;
}

export function useVenue(venueId: string): VenueState {
  const query = useQuery(getVenueOptions({ path: { id: venueId } }));
  const catalog = useQuery({
    ...listVenuesOptions(),
    // The map keeps the catalog fresh.
    staleTime: Infinity,
    select: page => page.items.find(venue => venue.id === venueId),
  });
  return {
    query,
    summary: isNotFoundError(query.error) ? undefined : (query.data ?? catalog.data),
  };
}
