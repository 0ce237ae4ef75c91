import type { QueryClient, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  listMyReviewsOptions,
  listVenueReviewsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import type { OwnReview, Review } from '@/api/generated/types.gen';
import { invalidateChanges, invalidateOperations } from '@/api/invalidation';
import { cursorPaging, flattenPages } from '@/api/paging';
import { useSessionStore } from '@/stores/session';

export function useVenueReviews(venueId: string): UseInfiniteQueryResult<Review[], unknown> {
  const request = { path: { id: venueId } };
  return useInfiniteQuery({
    ...listVenueReviewsInfiniteOptions(request),
    ...cursorPaging,
    initialPageParam: request,
    select: flattenPages,
  });
}

export function useHasOwnReview(venueId: string): boolean {
  const isSignedIn = useSessionStore(state => state.session !== null);
  const { data } = useQuery({
    ...listMyReviewsOptions({ query: { venueId } }),
    enabled: isSignedIn,
  });
  return Boolean(data?.items.length);
}

export async function fetchOwnReview(
  queryClient: QueryClient,
  venueId: string,
): Promise<OwnReview | null> {
  const { items } = await queryClient.fetchQuery(listMyReviewsOptions({ query: { venueId } }));
  return items[0] ?? null;
}

/** Refreshes everything that shows the user's review of `venueId` or the venue's rating. */
export function invalidateOwnReview(queryClient: QueryClient, venueId: string): void {
  void invalidateChanges(queryClient, [{ entityType: 'venue', entityId: venueId }]);
  void invalidateOperations(queryClient, ['getMyStatistics']);
}
