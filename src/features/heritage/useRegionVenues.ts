import { useQuery } from '@tanstack/react-query';
import { listVenuesOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { Region, VenueSummary } from '@/api/generated/types.gen';

/** Returns the region's venues, most reviewed first, or undefined without the catalog. */
export function useRegionVenues(region: Region | null): VenueSummary[] | undefined {
  return useQuery({
    ...listVenuesOptions(),
    // The map keeps the catalog fresh.
    staleTime: Infinity,
    select: page =>
      page.items
        .filter(venue => venue.region === region)
        .sort((first, second) => second.reviewCount - first.reviewCount),
  }).data;
}
