import type { FavoritePage, Session } from '@/api/generated/types.gen';
import { createApiClient } from '../api';

export async function createFavorite(owner: Session, venueId: string): Promise<void> {
  await createApiClient(owner).put(`/me/favorites/${venueId}`);
}

export async function getFavoriteVenueIds(owner: Session): Promise<string[]> {
  const { data } = await createApiClient(owner).get<FavoritePage>('/me/favorites');
  return data.items.map(favorite => favorite.venueId);
}
