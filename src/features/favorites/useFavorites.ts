import {
  useInfiniteQuery,
  useMutationState,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { listFavoritesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { cursorPaging, flattenPages } from '@/api/paging';
import { useSessionStore } from '@/stores/session';
import {
  applyFavoriteChange,
  FAVORITE_MUTATION_KEY,
  type FavoriteChange,
  type FavoriteItem,
} from './favoriteChanges';

export const FAVORITES_REQUEST = { query: { limit: 100 } };

interface Favorites {
  query: UseInfiniteQueryResult<unknown, unknown>;
  favorites: FavoriteItem[];
}

/** The server's list with the pending changes applied. A failed change thus rolls itself back. */
export function useFavorites(): Favorites {
  const isSignedIn = useSessionStore(state => state.session !== null);
  const query = useInfiniteQuery({
    ...listFavoritesInfiniteOptions(FAVORITES_REQUEST),
    ...cursorPaging,
    select: flattenPages,
    enabled: isSignedIn,
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: FAVORITE_MUTATION_KEY, status: 'pending' },
    select: mutation => mutation.state.variables as FavoriteChange,
  });

  // A venue's heart depends on the whole list, so every page is loaded.
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (isSignedIn && hasNextPage && !isFetching && !isError) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [data, isSignedIn, hasNextPage, isFetching, isError, fetchNextPage]);

  const favorites = isSignedIn ? pendingChanges.reduce(applyFavoriteChange, data ?? []) : [];
  return { query, favorites };
}
