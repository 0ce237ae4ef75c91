import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { FavoriteList } from '@/features/favorites/FavoriteList';
import { GuestFavorites } from '@/features/favorites/GuestFavorites';
import { useSessionStore } from '@/stores/session';

export function FavoritesScreen(): ReactNode {
  const isSignedIn = useSessionStore(state => state.session !== null);
  return <Screen>{isSignedIn ? <FavoriteList /> : <GuestFavorites />}</Screen>;
}
