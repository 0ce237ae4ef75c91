import { waitFor } from '@testing-library/react-native';
import { startSession, useSessionStore } from '@/stores/session';
import { settleSignInRequest, useSignInRequestStore } from '@/stores/signInRequest';
import { createMemoryFileStore } from '../../test/adapters/fileStore';
import { createErrorBody, getRequests, matchPath, mockApi } from '../../test/api';
import { getApiError } from './errors';
import { addFavorite, deleteMe, listEditorVenues, listFavorites, logIn } from './generated/sdk.gen';
import { shareRemoteFile, uploadFile } from './transfers';

const photo = { uri: 'file:///a.jpg', name: 'a.jpg', mimeType: 'image/jpeg' };

const getSignInRequest = () => useSignInRequestStore.getState().request;
const signIn = (token: string, id = 'u1') => startSession({ token, user: { id } });

async function answerSignInRequest(answer: () => void) {
  await waitFor(() => expect(getSignInRequest()).not.toBeNull());
  answer();
  settleSignInRequest();
}

beforeEach(() => {
  signIn('revoked');
  mockApi
    .onAny()
    .reply(({ headers }) =>
      headers?.Authorization === 'Bearer valid'
        ? [200, { key: 'k1' }]
        : [401, createErrorBody('unauthenticated')],
    );
});

it('repeats an action with the new token after sign-in', async () => {
  const request = addFavorite({ path: { venueId: 'v1' } });

  await answerSignInRequest(() => signIn('valid'));

  expect((await request).status).toBe(200);
  expect(getRequests('put', '/me/favorites/v1')).toHaveLength(2);
});

it('fails the action when the user closes sign-in', async () => {
  const error = addFavorite({ path: { venueId: 'v1' } }).catch(getApiError);

  await answerSignInRequest(() => {});

  expect(await error).toMatchObject({ code: 'unauthenticated' });
});

it('does not repeat an action as a different user', async () => {
  const error = deleteMe().catch(getApiError);

  await answerSignInRequest(() => signIn('valid', 'u2'));

  expect(await error).toMatchObject({ code: 'unauthenticated' });
  expect(getRequests('delete', '/me')).toHaveLength(1);
});

it('asks for sign-in only once for one action', async () => {
  const error = addFavorite({ path: { venueId: 'v1' } }).catch(getApiError);

  await answerSignInRequest(() => signIn('also revoked'));

  expect(await error).toMatchObject({ code: 'unauthenticated' });
  expect(getSignInRequest()).toBeNull();
});

it('leads an editor to sign-in and back to the list', async () => {
  const request = listEditorVenues();

  await answerSignInRequest(() => signIn('valid'));

  expect((await request).status).toBe(200);
});

it('expires the session without opening sign-in for a background read', async () => {
  await expect(listFavorites()).rejects.toThrow('401');

  expect(useSessionStore.getState()).toEqual({ session: null, dataOwnerId: 'u1' });
  expect(getSignInRequest()).toBeNull();
});

it('keeps a new session when a request of the previous one is refused', async () => {
  mockApi.resetHandlers();
  mockApi.onAny().reply(() => {
    signIn('valid');
    return [401, createErrorBody('unauthenticated')];
  });

  await expect(listFavorites()).rejects.toThrow('401');

  expect(useSessionStore.getState().session?.token).toBe('valid');
});

it('does not open sign-in for a wrong password', async () => {
  await expect(logIn({ body: { email: 'a@example.org', password: 'wrong' } })).rejects.toThrow(
    '401',
  );

  expect(getSignInRequest()).toBeNull();
});

it('repeats an upload after sign-in', async () => {
  const upload = uploadFile(createMemoryFileStore(), { path: '/media', file: photo });

  await answerSignInRequest(() => signIn('valid'));

  expect(await upload).toEqual({ key: 'k1' });
});

it('uploads the file and the fields as multipart parts', async () => {
  signIn('valid');
  const fields = { imageType: 'panorama' };

  await uploadFile(createMemoryFileStore(), { path: '/media', file: photo, fields });

  const [{ body }] = getRequests('post', '/media');
  expect([body.get('imageType'), body.get('file').name]).toEqual(['panorama', 'a.jpg']);
});

it('shares the bytes of a downloaded file', async () => {
  const fileStore = createMemoryFileStore();
  mockApi.resetHandlers();
  mockApi.onGet(matchPath('/export')).reply(200, new Uint8Array([1, 2]).buffer);

  await shareRemoteFile(fileStore, { path: '/export', name: 'venues.csv', mimeType: 'text/csv' });

  expect(fileStore.sharedFiles).toEqual([
    { name: 'venues.csv', mimeType: 'text/csv', bytes: new Uint8Array([1, 2]) },
  ]);
});
