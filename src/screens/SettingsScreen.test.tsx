import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import type { User } from '@/api/generated/types.gen';
import { startSession, useSessionStore } from '@/stores/session';
import { createErrorBody, getRequests, matchPath, mockApi, setOffline } from '../../test/api';
import { createSession } from '../../test/factories/accounts';
import { renderApp } from '../../test/render';
import { fillField, pressButton, pressControl } from '../../test/userActions';

function renderSignedIn(overrides: Partial<User> = {}) {
  startSession(createSession(overrides));
  return renderApp('Settings');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('changes the language for a guest without a request', async () => {
  await renderApp('Settings');

  await pressControl('radio', 'Кыргызча');

  expect(await screen.findByRole('heading', { name: 'Жөндөөлөр' })).toBeOnTheScreen();
  expect(getRequests('patch', '/me')).toEqual([]);
});

it('saves a language that was chosen offline when the connection returns after Settings closed', async () => {
  mockApi.onPatch(matchPath('/me')).reply(200, createSession({ language: 'ru' }).user);
  await renderSignedIn();
  setOffline(true);
  await pressControl('radio', 'Русский');
  await pressButton('Назад');

  setOffline(false);

  await waitFor(() => expect(useSessionStore.getState().session?.user.language).toBe('ru'));
  expect(getRequests('patch', '/me').map(({ body }) => body)).toEqual([{ language: 'ru' }]);
});

it('signs out on the device when the server is unreachable', async () => {
  await renderSignedIn();
  setOffline(true);

  await pressButton('Sign out');
  const dialog = within(await screen.findByLabelText('Sign out?'));
  await userEvent.press(dialog.getByRole('button', { name: 'Sign out' }));

  await screen.findByText('You are signed out');
  expect(useSessionStore.getState()).toEqual({ session: null, dataOwnerId: null });
});

it('enables deletion only once the word matches', async () => {
  await renderSignedIn();
  await pressButton('Delete account');

  await fillField('Type DELETE or УДАЛИТЬ', 'DELET');
  expect(screen.getByRole('button', { name: 'Delete forever' })).toBeDisabled();
  await fillField('Type DELETE or УДАЛИТЬ', 'удалить');
  expect(screen.getByRole('button', { name: 'Delete forever' })).toBeEnabled();
});

it('stays signed in and says why when the deletion fails', async () => {
  mockApi.onDelete(matchPath('/me')).reply(503, createErrorBody('service_unavailable'));
  await renderSignedIn();
  await pressButton('Delete account');
  await fillField(/Type DELETE/, 'DELETE');

  await pressButton('Delete forever');

  expect(await screen.findByText(/The service is unavailable/)).toBeOnTheScreen();
  expect(useSessionStore.getState().session).not.toBeNull();
});

it('marks a wrong current password', async () => {
  mockApi.onPut(matchPath('/me/password')).reply(403, createErrorBody('invalid_credentials'));
  await renderSignedIn();
  await pressButton('Change password');
  await fillField('Current password', 'mistyped');
  await fillField('New password', 'long enough');

  await pressButton('Save password');

  expect(await screen.findByText('This isn’t your current password')).toBeOnTheScreen();
});

it('offers a code to an account that has no password', async () => {
  await renderSignedIn({ hasPassword: false });

  await pressButton('Set a password');

  expect(await screen.findByRole('button', { name: 'E-mail me a code' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Current password')).not.toBeOnTheScreen();
});

it('asks before it discards an edited name', async () => {
  await renderSignedIn();
  await pressButton(/Display name/);
  await fillField('Display name', 'Aigerim S.');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
