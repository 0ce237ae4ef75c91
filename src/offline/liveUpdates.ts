import type { QueryClient } from '@tanstack/react-query';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { openChangeSocket } from '@/api/changeSocket';
import type { EntityChange } from '@/api/invalidation';
import { ENTITY_TYPES, invalidateChanges, invalidateEntityTypes } from '@/api/invalidation';
import { checkConnectivity } from './connectivity';

/** A burst of changes causes one refetch, and a steady stream cannot postpone it. */
const BATCH_DELAY_MS = 250;

/** Refetches what the server announces as changed, while the app is online in the foreground. */
export function watchLiveUpdates(queryClient: QueryClient): () => void {
  const pendingChanges: EntityChange[] = [];
  let batchTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: (() => void) | undefined;
  let hasMissedChanges = false;

  function onChange(change: EntityChange): void {
    if (pendingChanges.push(change) > 1) return;
    batchTimer = setTimeout(
      () => invalidateChanges(queryClient, pendingChanges.splice(0)),
      BATCH_DELAY_MS,
    );
  }

  function onOpen(): void {
    if (hasMissedChanges) void invalidateEntityTypes(queryClient, ENTITY_TYPES);
    hasMissedChanges = false;
  }

  function onClose(): void {
    // A dropped socket is the earliest sign of a lost connection.
    if (!hasMissedChanges) checkConnectivity();
    hasMissedChanges = true;
  }

  function updateSocket(): void {
    if (focusManager.isFocused() && onlineManager.isOnline()) {
      closeSocket ??= openChangeSocket({ onOpen, onChange, onClose });
    } else {
      closeSocket?.();
      closeSocket = undefined;
      hasMissedChanges = true;
    }
  }

  updateSocket();
  const unsubscribers = [
    focusManager.subscribe(updateSocket),
    onlineManager.subscribe(updateSocket),
  ];
  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    clearTimeout(batchTimer);
    closeSocket?.();
  };
}
