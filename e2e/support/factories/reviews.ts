import type { Review, Session } from '@/api/generated/types.gen';
import { postRecord } from '../api';

export function createReview(
  author: Session,
  venueId: string,
  overrides: Partial<Pick<Review, 'rating' | 'text' | 'photoKeys'>> = {},
): Promise<Review> {
  const fields = { rating: 5, text: 'Worth a whole afternoon.', photoKeys: [], ...overrides };
  return postRecord(`/venues/${venueId}/reviews`, fields, author);
}
