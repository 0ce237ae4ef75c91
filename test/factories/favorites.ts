import type { Favorite, VenueSummary } from '@/api/generated/types.gen';

export function createFavorite(venue: VenueSummary, overrides: Partial<Favorite> = {}): Favorite {
  return {
    venueId: venue.id,
    venue,
    isAvailable: true,
    createdAt: '2027-01-10T06:00:00Z',
    ...overrides,
  };
}
