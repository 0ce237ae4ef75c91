import { QueryClient } from '@tanstack/react-query';
import * as generated from './generated/@tanstack/react-query.gen';
import { invalidateChanges, invalidateOperations } from './invalidation';

const queryKeys = {
  catalog: generated.listVenuesQueryKey(),
  venue: generated.getVenueQueryKey({ path: { id: 'v1' } }),
  reviews: generated.listVenueReviewsInfiniteQueryKey({ path: { id: 'v1' } }),
  event: generated.getEventQueryKey({ path: { id: 'e1' } }),
  editorVenue: generated.getEditorVenueQueryKey({ path: { id: 'v1' } }),
  image: ['imageUri', 'a'],
};

async function listInvalidated(invalidate: (queryClient: QueryClient) => Promise<void>) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  Object.values(queryKeys).forEach(queryKey => queryClient.setQueryData(queryKey, {}));
  await invalidate(queryClient);
  return Object.entries(queryKeys)
    .filter(([, queryKey]) => queryClient.getQueryState(queryKey)?.isInvalidated)
    .map(([name]) => name);
}

it.each([
  ['venue', 'v1', ['catalog', 'venue', 'reviews', 'event']],
  ['venue', 'v2', ['catalog', 'event']],
  ['venue', null, ['catalog', 'venue', 'reviews', 'event']],
  ['event', 'e1', ['event']],
  ['tour', 't1', ['catalog', 'venue']],
  ['unknown', 'x1', []],
])('a change to %s %s invalidates %j', async (entityType, entityId, expected) => {
  const names = await listInvalidated(client =>
    invalidateChanges(client, [{ entityType, entityId }]),
  );

  expect(names).toEqual(expected);
});

it('invalidates an infinite query by its operation id', async () => {
  const names = await listInvalidated(client => invalidateOperations(client, ['listVenueReviews']));

  expect(names).toEqual(['reviews']);
});
