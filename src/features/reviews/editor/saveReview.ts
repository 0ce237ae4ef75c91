import type { QueryClient } from '@tanstack/react-query';
import { getApiError, isNotFoundError } from '@/api/errors';
import { createReview, updateReview } from '@/api/generated/sdk.gen';
import type { OwnReview, ReviewInput } from '@/api/generated/types.gen';
import { fetchOwnReview, invalidateOwnReview } from '../queries';

export type SaveResult =
  | { outcome: 'saved' }
  | { outcome: 'conflict'; review: OwnReview }
  | { outcome: 'expiredPhotos'; keys: string[] };

type SaveRequest = { venueId: string; reviewId: string | null; body: ReviewInput };

async function sendReview({ venueId, reviewId, body }: SaveRequest): Promise<void> {
  if (reviewId) {
    try {
      await updateReview({ path: { id: reviewId }, body, throwOnError: true });
      return;
    } catch (error) {
      // A 404 means that the review was deleted on another device, so it is created again.
      if (!isNotFoundError(error)) throw error;
    }
  }
  await createReview({ path: { id: venueId }, body, throwOnError: true });
}

function findExpiredKeys(error: unknown, { photoKeys = [] }: ReviewInput): string[] {
  const fields = getApiError(error).details?.fields ?? [];
  return photoKeys.filter((_key, index) =>
    fields.some(({ field, code }) => field === `photoKeys.${index}` && code === 'not_found'),
  );
}

/** Creates or updates the review. Throws the errors that the editor cannot recover from. */
export async function saveReview(
  queryClient: QueryClient,
  request: SaveRequest,
): Promise<SaveResult> {
  try {
    await sendReview(request);
    invalidateOwnReview(queryClient, request.venueId);
    return { outcome: 'saved' };
  } catch (error) {
    const keys = findExpiredKeys(error, request.body);
    if (keys.length > 0) return { outcome: 'expiredPhotos', keys };
    if (getApiError(error).code !== 'review_exists') throw error;

    invalidateOwnReview(queryClient, request.venueId);
    const review = await fetchOwnReview(queryClient, request.venueId);
    if (!review) throw error;
    return { outcome: 'conflict', review };
  }
}
