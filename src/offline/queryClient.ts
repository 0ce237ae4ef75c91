import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import '@/api/client';
import { getApiError } from '@/api/errors';
import { checkConnectivity } from './connectivity';

const STALE_TIME_MS = 30_000;

function checkConnectivityAfterError(error: unknown): void {
  const { status } = getApiError(error);
  if (status === null || status >= 500) checkConnectivity();
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: checkConnectivityAfterError }),
    mutationCache: new MutationCache({ onError: checkConnectivityAfterError }),
    defaultOptions: {
      // Offline, a retry would pause and keep the screen loading. Reconnection refetches instead.
      queries: { networkMode: 'offlineFirst', retry: false, staleTime: STALE_TIME_MS },
      // A write fails at once when offline. It is never queued for a later, unexpected moment.
      mutations: { networkMode: 'always' },
    },
  });
}
