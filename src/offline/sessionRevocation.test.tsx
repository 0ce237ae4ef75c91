import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { listFavorites } from '@/api/generated/sdk.gen';
import { startSession, useSessionStore } from '@/stores/session';
import { createMemoryAdapters } from '../../test/adapters/memoryAdapters';
import { createErrorBody, getRequests, matchPath, mockApi, setOffline } from '../../test/api';
import { setAppState } from '../../test/appState';
import { createSession } from '../../test/factories/accounts';
import { renderWithProviders } from '../../test/render';
import { revokeSession } from './sessionRevocation';

const onLogOut = () => mockApi.onPost(matchPath('/auth/logout'));
const getSentHeaders = () =>
  getRequests('post', '/auth/logout').map(request => request.authorization);
const reconnect = () => act(async () => setOffline(false));

async function revokeOffline(...tokens: string[]) {
  setOffline(true);
  const { adapters, unmount } = await renderWithProviders(null);
  for (const token of tokens) await revokeSession(adapters.secureStorage, token);
  const readStored = () => adapters.secureStorage.getItem('pendingRevocations');
  return { adapters, unmount, readStored };
}

it('stores no token when the server revokes it at once', async () => {
  onLogOut().reply(204);
  const { secureStorage } = createMemoryAdapters();

  await revokeSession(secureStorage, 'old');

  expect(getSentHeaders()).toEqual(['Bearer old']);
  expect(await secureStorage.getItem('pendingRevocations')).toBeNull();
});

it('keeps a pending token in secure storage only', async () => {
  const { adapters, readStored } = await revokeOffline('old');

  expect(await readStored()).toBe('["old"]');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(adapters.fileStore.files.size).toBe(0);
});

it('revokes every pending token on reconnection and deletes it', async () => {
  onLogOut().reply(204);
  const { readStored } = await revokeOffline('first', 'second');

  await reconnect();

  await waitFor(async () => expect(await readStored()).toBeNull());
  expect(getSentHeaders()).toEqual(['Bearer first', 'Bearer second']);
});

it('revokes a pending token after a restart', async () => {
  onLogOut().reply(204);
  const { adapters, unmount } = await revokeOffline('old');
  unmount();
  await reconnect();

  await renderWithProviders(null, { adapters });

  await waitFor(() => expect(getSentHeaders()).toEqual(['Bearer old']));
});

it('repeats a revocation that failed with 503 on a return to the foreground', async () => {
  onLogOut().replyOnce(503, createErrorBody('service_unavailable'));
  onLogOut().replyOnce(204);
  await revokeOffline('old');
  await reconnect();

  await setAppState('background');
  await setAppState('active');

  await waitFor(() => expect(getSentHeaders()).toEqual(['Bearer old', 'Bearer old']));
});

it('deletes a token that the server refuses, and keeps the current session', async () => {
  onLogOut().reply(401, createErrorBody('unauthenticated'));
  startSession(createSession());
  const { readStored } = await revokeOffline('old');

  await reconnect();

  await waitFor(async () => expect(await readStored()).toBeNull());
  expect(getSentHeaders()).toEqual(['Bearer old']);
  expect(useSessionStore.getState().session?.token).toBe('session-token');
});

it('sends a pending token with no other request', async () => {
  onLogOut().reply(503, createErrorBody('service_unavailable'));
  await revokeOffline('old');
  await reconnect();

  await listFavorites({ throwOnError: false });

  expect(getRequests('get', '/me/favorites')).toMatchObject([{ authorization: null }]);
});
