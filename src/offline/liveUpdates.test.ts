import { focusManager, QueryClient } from '@tanstack/react-query';
import { getVenueQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { setOffline } from '../../test/api';
import { FakeWebSocket } from '../../test/webSocket';
import { watchLiveUpdates } from './liveUpdates';

const queryKey = getVenueQueryKey({ path: { id: 'v1' } });
const getSocket = () => FakeWebSocket.instances[FakeWebSocket.instances.length - 1];

let queryClient: QueryClient;
let stopWatching: () => void;

function announceVenue(entityId: string) {
  getSocket().onmessage?.({ data: JSON.stringify({ entityType: 'venue', entityId }) });
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = new QueryClient();
  queryClient.setQueryData(queryKey, {});
  stopWatching = watchLiveUpdates(queryClient);
  getSocket().onopen?.();
});

afterEach(() => {
  stopWatching();
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

it('connects to /ws over TLS', () => {
  expect(getSocket().url).toBe('wss://api.muras.test/ws');
});

it('refetches nothing when the first connection opens', () => {
  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(false);
});

it('invalidates an announced venue', () => {
  announceVenue('v1');
  jest.advanceTimersByTime(250);

  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});

it('refetches once for a burst of changes', () => {
  const invalidateQueries = jest.spyOn(queryClient, 'invalidateQueries');

  ['v1', 'v2', 'v3'].forEach(announceVenue);
  jest.advanceTimersByTime(1000);

  expect(invalidateQueries).toHaveBeenCalledTimes(1);
});

it('reconnects and then refetches what it may have missed', () => {
  getSocket().onclose?.();
  jest.advanceTimersByTime(1000);
  getSocket().onopen?.();

  expect(FakeWebSocket.instances).toHaveLength(2);
  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});

it('is open only in the foreground', () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);

  expect(FakeWebSocket.instances.map(socket => socket.isClosed)).toEqual([true, false]);
});

it('does not reconnect while offline', () => {
  getSocket().onclose?.();
  setOffline(true);
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
