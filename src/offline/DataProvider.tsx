import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { useAdapters } from '@/adapters/context';
import { watchConnectivity } from './connectivity';
import { watchForeground } from './foreground';
import { watchLiveUpdates } from './liveUpdates';
import { createOfflineStorage, OfflineStorageContext } from './offlineStorage';
import { createQueryClient } from './queries/queryClient';
import { restoreSession, watchSession } from './sessionLifecycle';
import { watchPendingRevocations } from './sessionRevocation';
import { SessionUserSync } from './SessionUserSync';
import { reportStorageFailure } from './storage/failure';

/** Provides server data, stored or live. Renders `children` once the session is restored. */
export function DataProvider({ children }: PropsWithChildren): ReactNode {
  const { fileStore, secureStorage } = useAdapters();
  const [storage] = useState(() => createOfflineStorage(fileStore));
  const [queryClient] = useState(() => createQueryClient(storage));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreSession(secureStorage)
      .catch(reportStorageFailure)
      .then(() => setIsRestored(true));
  }, [secureStorage]);
  useEffect(() => {
    if (isRestored) return watchSession({ secureStorage, fileStore, storage, queryClient });
  }, [isRestored, secureStorage, fileStore, storage, queryClient]);

  useEffect(() => watchConnectivity(), []);
  useEffect(() => watchForeground(), []);
  useEffect(() => watchPendingRevocations(secureStorage), [secureStorage]);
  useEffect(() => watchLiveUpdates(queryClient), [queryClient]);
  useEffect(
    () => onlineManager.subscribe(isOnline => isOnline && storage.downloads.resumeInterrupted()),
    [storage],
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <OfflineStorageContext value={storage}>
      <QueryClientProvider client={queryClient}>
        <SessionUserSync />
        {isRestored && children}
      </QueryClientProvider>
    </OfflineStorageContext>
  );
}
