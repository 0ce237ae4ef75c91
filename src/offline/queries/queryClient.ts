import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import '@/api/client';
import { getApiError } from '@/api/errors';
import { getOperationKey } from '@/api/operations';
import { checkConnectivity } from '../connectivity';
import type { OfflineStorage } from '../offlineStorage';
import { reportStorageFailure } from '../storage/failure';
import { locateItem } from './locations';
import { createPersister } from './persister';

const STALE_TIME_MS = 30_000;

function checkConnectivityAfterError(error: unknown): void {
  const { status } = getApiError(error);
  if (status === null || status >= 500) checkConnectivity();
}

function createQueryCache(storage: OfflineStorage): QueryCache {
  const queryCache = new QueryCache({ onError: checkConnectivityAfterError });
  // Opening an item counts as a view even when memory answers it and the persister does not run.
  queryCache.subscribe(({ type, query }) => {
    if (type !== 'observerAdded') return;
    const key = getOperationKey(query.queryKey);
    const item = key && locateItem(key);
    if (item) storage.items.markViewed(item).catch(reportStorageFailure);
  });
  return queryCache;
}

export function createQueryClient(storage: OfflineStorage): QueryClient {
  return new QueryClient({
    queryCache: createQueryCache(storage),
    mutationCache: new MutationCache({ onError: checkConnectivityAfterError }),
    defaultOptions: {
      queries: {
        persister: createPersister(storage),
        networkMode: 'offlineFirst',
        // Offline, a retry would pause and keep the screen loading. Reconnection refetches instead.
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      // A write fails at once when offline. It is never queued for a later, unexpected moment.
      mutations: { networkMode: 'always' },
    },
  });
}
