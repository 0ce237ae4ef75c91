import type { QueryClient } from '@tanstack/react-query';
import type { OperationId } from './operations';
import { getOperationKey } from './operations';

export type EntityType = 'venue' | 'event' | 'tour' | 'article';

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

/** Refetches the operations' open queries, plain or infinite, and marks the others stale. */
export function invalidateOperations(
  queryClient: QueryClient,
  operationIds: OperationId[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => operationIds.some(id => id === getOperationKey(queryKey)?._id),
  });
}

export function invalidateEntityTypes(
  queryClient: QueryClient,
  entityTypes: EntityType[],
): Promise<void> {
  const operationIds = entityTypes.flatMap(entityType => OPERATIONS_BY_ENTITY_TYPE[entityType]);
  return invalidateOperations(queryClient, operationIds);
}
