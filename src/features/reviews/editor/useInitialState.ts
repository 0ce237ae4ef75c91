import type { QueryClient, UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import type { OwnReview } from '@/api/generated/types.gen';
import { useSessionStore } from '@/stores/session';
import type { DraftStorage } from '../draft/draftStorage';
import type { ReviewValues } from '../draft/reviewValues';
import { getReviewValues, hasChanges, mergeReviewPhotos } from '../draft/reviewValues';
import { fetchOwnReview } from '../queries';

/** Why the form's values differ from the published review. */
export type ValuesOrigin = 'draft' | 'conflict' | null;

export type InitialState = { review: OwnReview | null; values: ReviewValues; origin: ValuesOrigin };

async function loadInitialState(
  queryClient: QueryClient,
  storage: DraftStorage,
  venueId: string,
): Promise<InitialState> {
  const draft = await storage.read();
  if (!draft) {
    const review = await fetchOwnReview(queryClient, venueId);
    return { review, values: getReviewValues(review), origin: null };
  }
  // A draft opens without the server too. If a review exists, the submission's 409 reveals it.
  const review = await fetchOwnReview(queryClient, venueId).catch(() => null);
  if (!hasChanges(draft.values, review)) return { review, values: draft.values, origin: null };
  return review && review.id !== draft.reviewId
    ? { review, values: mergeReviewPhotos(draft.values, review), origin: 'conflict' }
    : { review, values: draft.values, origin: 'draft' };
}

/** Loads the draft and the published review, once for each opening of the editor. */
export function useInitialState(
  storage: DraftStorage,
  venueId: string,
): UseQueryResult<InitialState> {
  const isSignedIn = useSessionStore(state => state.session !== null);
  const instanceId = useId();
  return useQuery({
    queryKey: ['reviewEditor', instanceId],
    queryFn: ({ client }) => loadInitialState(client, storage, venueId),
    enabled: isSignedIn,
    staleTime: Infinity,
    gcTime: 0,
  });
}
