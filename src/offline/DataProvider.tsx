import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { useAdapters } from '@/adapters/context';
import { useSessionStore } from '@/stores/session';
import { watchConnectivity } from './connectivity';
import { createQueryClient } from './queryClient';
import { restoreSession, saveSession } from './sessionPersistence';
import { reportStorageFailure } from './storageFailure';
import { deleteOtherUsersData } from './userData';

/** Provides server data and the session. Renders `children` once the session is restored. */
export function DataProvider({ children }: PropsWithChildren): ReactNode {
  const { fileStore, secureStorage } = useAdapters();
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => watchConnectivity(), []);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(() => {
    void restoreSession(secureStorage)
      .catch(reportStorageFailure)
      .then(() => setIsRestored(true));
    return useSessionStore.subscribe(state => {
      saveSession(secureStorage, state).catch(reportStorageFailure);
      deleteOtherUsersData(fileStore, state.dataOwnerId).catch(reportStorageFailure);
    });
  }, [fileStore, secureStorage]);

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>;
}
