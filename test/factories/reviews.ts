import { randomUUID } from 'node:crypto';
import type { ModerationReview, OwnReview, Review } from '@/api/generated/types.gen';
import { createSession } from './accounts';
import { createVenueSummary } from './venues';

export function createReview(overrides: Partial<Review> = {}): Review {
  return {
    id: randomUUID(),
    venueId: randomUUID(),
    userId: randomUUID(),
    authorName: 'Daniyar',
    rating: 4,
    text: 'Worth a whole afternoon.',
    photoKeys: [],
    status: 'visible',
    createdAt: '2027-01-10T06:00:00Z',
    editedAt: null,
    ...overrides,
  };
}

/** Returns a review by the user of `createSession`. */
export function createOwnReview(overrides: Partial<OwnReview> = {}): OwnReview {
  const { user } = createSession();
  const review = createReview({ userId: user.id, authorName: user.displayName, ...overrides });
  const venue = createVenueSummary({ id: review.venueId });
  return { venue, isVenueAvailable: true, ...review };
}

export function createModerationReview(
  overrides: Partial<ModerationReview> = {},
): ModerationReview {
  return {
    venue: createVenueSummary(),
    reasonCounts: { spam: 3, offensive: 0, other: 0 },
    isAuthorSuspended: false,
    ...createReview({ status: 'reported', ...overrides }),
  };
}
