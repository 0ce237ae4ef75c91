import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { listFavoritesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { endSession, expireSession, startSession, useSessionStore } from '@/stores/session';
import { createMemoryAdapters } from '../../test/adapters/memoryAdapters';
import { createPage, matchPath, mockApi, setOffline } from '../../test/api';
import { renderWithProviders } from '../../test/render';

const session = { token: 'token', user: { id: 'u1', role: 'visitor' } };
const USER_PATHS = ['users/u1/photo.jpg', 'offline/files/list-user-u1-listFavorites.json'];

function FavoriteCount() {
  const isSignedIn = useSessionStore(state => state.session !== null);
  const { data } = useQuery({ ...listFavoritesOptions(), enabled: isSignedIn });
  return <Text>Favorites: {data?.items.length ?? 'none'}</Text>;
}

async function renderWithUserData() {
  mockApi.onGet(matchPath('/me/favorites')).replyOnce(200, createPage([{ venueId: 'v1' }]));
  const result = await renderWithProviders(<FavoriteCount />);
  const { fileStore } = result.adapters;
  act(() => startSession(session));
  await AsyncStorage.setItem('users/u1/draft', 'text');
  await fileStore.copyFile('users/u1/photo.jpg', 'file:///camera.jpg');
  await screen.findByText('Favorites: 1');
  const listUserPaths = () => USER_PATHS.filter(path => fileStore.files.has(path));
  await waitFor(() => expect(listUserPaths()).toEqual(USER_PATHS));
  return { ...result, listUserPaths };
}

it('keeps the user signed in with their favorites after an offline restart', async () => {
  const { adapters, unmount } = await renderWithUserData();
  unmount();
  useSessionStore.setState(useSessionStore.getInitialState());
  setOffline(true);

  await renderWithProviders(<FavoriteCount />, { adapters });

  expect(await screen.findByText('Favorites: 1')).toBeOnTheScreen();
  expect(useSessionStore.getState().session).toEqual(session);
});

it.each([
  ['signs out', endSession],
  ['is replaced by another user', () => startSession({ token: 'other', user: { id: 'u2' } })],
])('deletes the data of a user who %s', async (_description, leave) => {
  const { listUserPaths } = await renderWithUserData();

  act(leave);

  await waitFor(() => expect(listUserPaths()).toEqual([]));
  expect(await AsyncStorage.getItem('users/u1/draft')).toBeNull();
  expect(await screen.findByText('Favorites: none')).toBeOnTheScreen();
});

it('removes the token from secure storage on sign-out', async () => {
  const { adapters } = await renderWithUserData();

  await act(async () => endSession());

  expect(await adapters.secureStorage.getItem('session')).toBeNull();
});

it('keeps the drafts of an expired session for the same user', async () => {
  const { listUserPaths } = await renderWithUserData();

  await act(async () => expireSession());
  await act(async () => startSession({ ...session, token: 'new' }));

  expect(await AsyncStorage.getItem('users/u1/draft')).toBe('text');
  expect(listUserPaths()).toEqual(USER_PATHS);
});

it('takes a changed role from the server', async () => {
  mockApi.onGet(matchPath('/me')).reply(200, { id: 'u1', role: 'editor' });
  startSession(session);

  await renderWithProviders(null);

  await waitFor(() => expect(useSessionStore.getState().session?.user.role).toBe('editor'));
});

it('starts as a guest and keeps the drafts when secure storage cannot be read', async () => {
  const warning = jest.spyOn(console, 'warn').mockImplementation();
  const adapters = createMemoryAdapters();
  adapters.secureStorage.getItem = () => Promise.reject(new Error('keychain is locked'));
  await AsyncStorage.setItem('users/u1/draft', 'text');

  await renderWithProviders(<FavoriteCount />, { adapters });

  expect(await screen.findByText('Favorites: none')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('users/u1/draft')).toBe('text');
  warning.mockRestore();
});
