import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { listFavoritesInfiniteQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { addFavorite, removeFavorite } from '@/api/generated/sdk.gen';
import { invalidateOperations } from '@/api/invalidation';
import type { Page } from '@/api/paging';
import { showErrorToast } from '@/components/errorMessages';
import {
  applyFavoriteChange,
  FAVORITE_MUTATION_KEY,
  type FavoriteChange,
  type FavoriteItem,
} from './favoriteChanges';
import { FAVORITES_REQUEST } from './useFavorites';

type FavoritePages = InfiniteData<Page<FavoriteItem>>;

function sendChange({ venue, isFavorite }: FavoriteChange): Promise<unknown> {
  const request = { path: { venueId: venue.id }, throwOnError: true };
  return isFavorite ? addFavorite(request) : removeFavorite(request);
}

function applyToPages(data: FavoritePages, change: FavoriteChange): FavoritePages {
  const pages = data.pages.map((page, index) => ({
    ...page,
    // An added venue belongs on the first page only.
    items: applyFavoriteChange(page.items, index === 0 ? change : { ...change, isFavorite: false }),
  }));
  return { ...data, pages };
}

async function commitChange(queryClient: QueryClient, change: FavoriteChange): Promise<void> {
  const queryKey = listFavoritesInfiniteQueryKey(FAVORITES_REQUEST);
  // A response that is already on its way predates the change.
  await queryClient.cancelQueries({ queryKey });
  const cachedPages = queryClient.setQueryData<FavoritePages>(
    queryKey,
    data => data && applyToPages(data, change),
  );
  const refetch = invalidateOperations(queryClient, ['listFavorites', 'getMyStatistics']);
  // Without a cached list, the change must stay pending until a list that contains it arrives.
  if (!cachedPages) await refetch;
}

export function useSetFavorite(): (change: FavoriteChange) => void {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: FAVORITE_MUTATION_KEY,
    // Changes run in order, so that the last tap decides.
    scope: { id: 'favorites' },
    mutationFn: sendChange,
    onSuccess: (_, change) => commitChange(queryClient, change),
    onError: showErrorToast,
  });
  return mutate;
}
