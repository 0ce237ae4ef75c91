import type { QueryKey, QueryPersister } from '@tanstack/react-query';
import { isNotFoundError } from '@/api/errors';
import { getOperationKey } from '@/api/operations';
import { useSessionStore } from '@/stores/session';
import type { OfflineStorage } from '../offlineStorage';
import { reportStorageFailure } from '../storage/failure';
import { locateItem, locateList } from './locations';
import { createStoredItem } from './storedItem';
import { createStoredList } from './storedList';

/** The device's copy of one query's data. */
export interface StoredResponse {
  /** Resolves to undefined when nothing is stored. */
  read: () => Promise<unknown>;
  write: (data: unknown) => Promise<void>;
  remove: () => Promise<void>;
}

function findStoredResponse(storage: OfflineStorage, queryKey: QueryKey): StoredResponse | null {
  const key = getOperationKey(queryKey);
  if (!key) return null;
  const item = locateItem(key);
  if (item) return createStoredItem(storage, item);
  const list = locateList(key, useSessionStore.getState().session?.user.id ?? null);
  return list && createStoredList(storage.files, list, key._infinite === true);
}

/** Answers a query from the device first, refreshes it behind that, and stores each response. */
export function createPersister(storage: OfflineStorage): QueryPersister {
  return async (queryFn, context, query) => {
    const stored = findStoredResponse(storage, query.queryKey);
    if (!stored) return queryFn(context);

    if (query.state.data === undefined) {
      const storedData = await stored.read().catch(reportStorageFailure);
      if (storedData != null) {
        // A macrotask, so that the query has settled with the stored data before it refetches.
        setTimeout(() =>
          context.client.invalidateQueries({ queryKey: query.queryKey, exact: true }),
        );
        return storedData;
      }
    }

    try {
      const data = await queryFn(context);
      stored.write(data).catch(reportStorageFailure);
      return data;
    } catch (error) {
      if (isNotFoundError(error)) {
        await stored.remove().catch(reportStorageFailure);
        query.setState({ data: undefined });
      }
      throw error;
    }
  };
}
