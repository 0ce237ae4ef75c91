import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { FileStore } from '@/adapters/fileStore';
import type { SecureStorage } from '@/adapters/secureStorage';
import { invalidateOperations } from '@/api/invalidation';
import type { OperationId } from '@/api/operations';
import { getOperationKey } from '@/api/operations';
import type { SessionState } from '@/stores/session';
import { useSessionStore } from '@/stores/session';
import type { OfflineStorage } from './offlineStorage';
import { reportStorageFailure } from './storage/failure';
import { isUserSpecificName } from './storage/names';
import { deleteOtherUsersData } from './userData';

const SESSION_KEY = 'session';

/** Responses that are the same for everyone. Any other is dropped when its user leaves. */
const PUBLIC_OPERATIONS: OperationId[] = [
  'listVenues',
  'searchVenues',
  'getVenue',
  'listEvents',
  'getEvent',
  'getTour',
  'listArticles',
  'getArticle',
];

interface SessionDependencies {
  secureStorage: SecureStorage;
  fileStore: FileStore;
  storage: OfflineStorage;
  queryClient: QueryClient;
}

export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
  const text = await secureStorage.getItem(SESSION_KEY);
  if (text === null) return;
  const { session = null, dataOwnerId = null }: Partial<SessionState> = JSON.parse(text);
  useSessionStore.setState({ session, dataOwnerId });
}

function saveSession(secureStorage: SecureStorage, state: SessionState): Promise<void> {
  return state.dataOwnerId === null
    ? secureStorage.removeItem(SESSION_KEY)
    : secureStorage.setItem(SESSION_KEY, JSON.stringify(state));
}

function isUserQuery({ queryKey }: { queryKey: QueryKey }): boolean {
  const key = getOperationKey(queryKey);
  return key !== null && !PUBLIC_OPERATIONS.includes(key._id);
}

/** Unlike `resetQueries`, this does not refetch what a guest may not read. */
function resetUserQueries(queryClient: QueryClient): void {
  const queries = queryClient.getQueryCache().findAll({ predicate: isUserQuery });
  queries.forEach(query => query.reset());
}

async function deleteUserFiles(
  { fileStore, storage }: SessionDependencies,
  keptUserId: string | null,
): Promise<void> {
  await storage.files.removeMatching(isUserSpecificName);
  await deleteOtherUsersData(fileStore, keptUserId);
}

async function applySessionChange(
  dependencies: SessionDependencies,
  state: SessionState,
  previous: SessionState,
): Promise<void> {
  const { queryClient, secureStorage } = dependencies;
  saveSession(secureStorage, state).catch(reportStorageFailure);

  const hasUserLeft = previous.dataOwnerId !== null && previous.dataOwnerId !== state.dataOwnerId;
  if (hasUserLeft) {
    resetUserQueries(queryClient);
    await deleteUserFiles(dependencies, state.dataOwnerId).catch(reportStorageFailure);
  }

  const hasSignedIn = state.session !== null && state.session.token !== previous.session?.token;
  if (hasSignedIn) {
    // Completes a sign-out that the end of the process interrupted.
    deleteOtherUsersData(dependencies.fileStore, state.dataOwnerId).catch(reportStorageFailure);
    await queryClient.invalidateQueries({ predicate: isUserQuery });
  } else if (hasUserLeft) {
    await invalidateOperations(queryClient, ['listVenueReviews']);
  }
}

/** Saves each change of the session, and deletes a user's data when that user leaves. */
export function watchSession(dependencies: SessionDependencies): () => void {
  return useSessionStore.subscribe(
    (state, previous) => void applySessionChange(dependencies, state, previous),
  );
}
