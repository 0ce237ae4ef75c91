import type { Favorite, VenueSummary } from '@/api/generated/types.gen';

export type FavoriteItem = Pick<Favorite, 'venue' | 'isAvailable'>;

export interface FavoriteChange {
  venue: VenueSummary;
  isFavorite: boolean;
}

export const FAVORITE_MUTATION_KEY = ['setFavorite'];

export function hasVenue(items: FavoriteItem[], venueId: string): boolean {
  return items.some(item => item.venue.id === venueId);
}

/** Returns the list as the server has it after `change`: newest first, each venue once. */
export function applyFavoriteChange(
  items: FavoriteItem[],
  { venue, isFavorite }: FavoriteChange,
): FavoriteItem[] {
  if (!isFavorite) return items.filter(item => item.venue.id !== venue.id);
  return hasVenue(items, venue.id) ? items : [{ venue, isAvailable: true }, ...items];
}
