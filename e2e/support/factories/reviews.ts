import type { ReportReason, Review, Session } from '@/api/generated/types.gen';
import { postRecord } from '../api';
import { createVisitor } from './accounts';

export function createReview(
  author: Session,
  venueId: string,
  overrides: Partial<Pick<Review, 'rating' | 'text' | 'photoKeys'>> = {},
): Promise<Review> {
  const fields = { rating: 5, text: 'Worth a whole afternoon.', photoKeys: [], ...overrides };
  return postRecord(`/venues/${venueId}/reviews`, fields, author);
}

/** Reports `review` once for each of `reasons`, each time as a new visitor. */
export async function reportReview(review: Review, reasons: ReportReason[]): Promise<void> {
  for (const reason of reasons) {
    await postRecord(`/reviews/${review.id}/reports`, { reason }, await createVisitor());
  }
}
