import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import {
  getVenueOptions,
  listVenueReviewsInfiniteOptions,
  listVenuesOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { cursorPaging, flattenPages } from '@/api/paging';
import { createErrorBody, createPage, matchPath, mockApi, setOffline } from '../../../test/api';
import { createTestStorage, listStoredImages } from '../../../test/offlineStorage';
import { createQueryClient } from './queryClient';

const venueItem = { kind: 'venue', id: 'v1' } as const;
const useVenue = () => ({ ...useQuery(getVenueOptions({ path: { id: 'v1' } })) });
const useCatalog = () => ({ ...useQuery(listVenuesOptions()) });
const useReviews = () => ({
  ...useInfiniteQuery({
    ...listVenueReviewsInfiniteOptions({ path: { id: 'v1' } }),
    ...cursorPaging,
    select: flattenPages,
  }),
});

let storage: ReturnType<typeof createTestStorage>;
let queryClient: ReturnType<typeof createQueryClient>;

beforeEach(() => {
  storage = createTestStorage();
});
afterEach(() => queryClient.clear());

/** Each call has an empty query cache, as after a restart. */
function startApp<Result>(useResult: () => Result) {
  queryClient?.clear();
  queryClient = createQueryClient(storage);
  return renderHook(useResult, {
    wrapper: props => <QueryClientProvider client={queryClient} {...props} />,
  });
}

it('stores an opened venue with all of its photos', async () => {
  mockApi.onGet(matchPath('/venues/v1')).reply(200, { id: 'v1', photoKeys: ['a', 'b'] });

  startApp(useVenue);

  await waitFor(async () =>
    expect(await listStoredImages(storage)).toEqual(['a-preview.jpg', 'b-preview.jpg']),
  );
  expect((await storage.items.read(venueItem))?.data).toEqual({ id: 'v1', photoKeys: ['a', 'b'] });
});

it('shows the stored catalog while the request is unanswered', async () => {
  await storage.files.writeRecord('list-catalog.json', 'venue', [createPage([{ id: 'v1' }])]);
  mockApi.onGet(matchPath('/venues')).reply(() => new Promise(() => {}));

  const { result } = startApp(useCatalog);

  await waitFor(() => expect(result.current.isRefetching).toBe(true));
  expect(result.current.data?.items).toEqual([{ id: 'v1' }]);
});

it('replaces the stored copy with the response behind it', async () => {
  await storage.items.write(venueItem, { phone: 'old' });
  mockApi.onGet(matchPath('/venues/v1')).reply(200, { phone: 'new' });

  const { result } = startApp(useVenue);

  await waitFor(() => expect(result.current.data).toEqual({ phone: 'new' }));
  expect((await storage.items.read(venueItem))?.data).toEqual({ phone: 'new' });
});

it('evicts the stored copy on a 404', async () => {
  await storage.items.write(venueItem, { id: 'v1' });
  mockApi.onGet(matchPath('/venues/v1')).reply(404, createErrorBody('not_found'));

  const { result } = startApp(useVenue);

  await waitFor(() => expect(result.current.isError).toBe(true));
  expect(result.current.data).toBeUndefined();
  expect(await storage.items.read(venueItem)).toBeNull();
});

it.each([
  ['a timeout', () => mockApi.onGet().timeout()],
  ['a server error', () => mockApi.onGet().reply(500, createErrorBody('internal_error'))],
  ['a 404 page of a proxy', () => mockApi.onGet().reply(404, '<html>Not Found</html>')],
])('keeps the stored copy after %s', async (_description, mockFailure) => {
  await storage.items.write(venueItem, { id: 'v1' });
  mockFailure();

  const { result } = startApp(useVenue);

  await waitFor(() => expect(result.current.isError).toBe(true));
  expect(result.current.data).toEqual({ id: 'v1' });
  expect(await storage.items.read(venueItem)).not.toBeNull();
});

it('fails a never opened venue offline and loads it on reconnection', async () => {
  mockApi.onGet(matchPath('/venues/v1')).reply(200, { id: 'v1' });
  setOffline(true);
  const { result } = startApp(useVenue);
  await waitFor(() => expect(result.current.isError).toBe(true));

  setOffline(false);

  await waitFor(() => expect(result.current.data).toEqual({ id: 'v1' }));
});

it('keeps only the first page of reviews', async () => {
  mockApi.onGet(matchPath('/venues/v1/reviews')).replyOnce(200, createPage(['first'], 'next'));
  mockApi.onGet(matchPath('/venues/v1/reviews')).replyOnce(200, createPage(['second']));
  const online = startApp(useReviews);
  await waitFor(() => expect(online.result.current.hasNextPage).toBe(true));
  await act(() => online.result.current.fetchNextPage());
  await waitFor(() => expect(online.result.current.data).toEqual(['first', 'second']));
  online.unmount();
  setOffline(true);

  const { result } = startApp(useReviews);

  await waitFor(() => expect(result.current.isError).toBe(true));
  expect(result.current.data).toEqual(['first']);
});

it('shows a response that a full disk cannot store', async () => {
  const warning = jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));
  mockApi.onGet(matchPath('/venues/v1')).reply(200, { id: 'v1' });

  const { result } = startApp(useVenue);

  await waitFor(() => expect(warning).toHaveBeenCalled());
  await waitFor(() => expect(result.current.data).toEqual({ id: 'v1' }));
  warning.mockRestore();
});
