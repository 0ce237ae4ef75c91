import type { QueryClient } from '@tanstack/react-query';
import type { OperationId, OperationKey } from './operations';
import { getOperationKey } from './operations';

export const ENTITY_TYPES = ['venue', 'event', 'tour', 'article'] as const;

export type EntityType = (typeof ENTITY_TYPES)[number];

/** A null `entityId` stands for any number of records of the type. */
export interface EntityChange {
  entityType: EntityType;
  entityId: string | null;
}

/**
 * The operations whose responses contain an entity type. Reads of a single editor record are
 * left out: an open form must keep the `version` that it loaded, for the stale-save check.
 */
const OPERATIONS_BY_ENTITY_TYPE: Record<EntityType, OperationId[]> = {
  venue: [
    'listVenues',
    'searchVenues',
    'getVenue',
    'listVenueReviews',
    'listMyReviews',
    'listFavorites',
    'listEvents',
    'getEvent',
    'getTour',
    'listArticles',
    'getArticle',
    'listEditorVenues',
    'listEditorEvents',
    'listEditorTours',
    'getEditorCounts',
    'listModerationReviews',
    'getModerationCounts',
  ],
  event: ['listEvents', 'getEvent', 'listEditorEvents', 'getEditorCounts'],
  tour: ['getTour', 'getVenue', 'listVenues', 'searchVenues', 'listEditorTours', 'getEditorCounts'],
  article: ['listArticles', 'getArticle', 'listEditorArticles', 'getEditorCounts'],
};

/** The type of the record that `id` in an operation's path names. */
const SINGLE_RECORD_OPERATIONS: Partial<Record<OperationId, EntityType>> = {
  getVenue: 'venue',
  listVenueReviews: 'venue',
  getEvent: 'event',
  getTour: 'tour',
  getArticle: 'article',
};

/** Refetches the operations' open queries, plain or infinite, and marks the others stale. */
export function invalidateOperations(
  queryClient: QueryClient,
  operationIds: OperationId[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => operationIds.some(id => id === getOperationKey(queryKey)?._id),
  });
}

function isAffected(key: OperationKey, { entityType, entityId }: EntityChange): boolean {
  // A newer server may announce a type that this version does not know.
  if (!OPERATIONS_BY_ENTITY_TYPE[entityType]?.includes(key._id)) return false;
  const isAboutOneRecord = SINGLE_RECORD_OPERATIONS[key._id] === entityType;
  return entityId === null || !isAboutOneRecord || key.path?.id === entityId;
}

export function invalidateChanges(
  queryClient: QueryClient,
  changes: EntityChange[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => {
      const key = getOperationKey(queryKey);
      return key !== null && changes.some(change => isAffected(key, change));
    },
  });
}

export function invalidateEntityTypes(
  queryClient: QueryClient,
  entityTypes: readonly EntityType[],
): Promise<void> {
  const changes = entityTypes.map(entityType => ({ entityType, entityId: null }));
  return invalidateChanges(queryClient, changes);
}
