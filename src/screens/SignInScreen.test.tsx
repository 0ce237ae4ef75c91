import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { requestSignIn } from '@/stores/signInRequest';
import { createErrorBody, getRequests, matchPath, mockApi, setOffline } from '../../test/api';
import { createSession } from '../../test/factories/accounts';
import { renderApp } from '../../test/render';
import { fillField, pressButton, pressControl } from '../../test/userActions';

async function submitSignIn() {
  await fillField('E-mail', ' aigerim@example.org ');
  await fillField('Password', 'long enough');
  await pressButton('Sign in');
}

async function fillSignUp() {
  await renderApp('SignIn', { mode: 'signUp' });
  await fillField('Display name', 'Aigerim');
  await fillField('E-mail', 'aigerim@example.org');
  await fillField('Password', 'long enough');
}

async function openSignInRequest() {
  const onSettled = jest.fn();
  await renderApp('About');
  act(() => void requestSignIn('review').then(onSettled));
  await screen.findByText('Sign in to tell others about your visit.');
  return onSettled;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('confirms a sign-in request once the user has signed in', async () => {
  mockApi.onPost(matchPath('/auth/login')).reply(200, createSession());
  const onSettled = await openSignInRequest();

  await submitSignIn();

  await screen.findByRole('heading', { name: 'About Muras' });
  expect(onSettled).toHaveBeenCalledWith(true);
});

it('declines a sign-in request when the screen is closed', async () => {
  const onSettled = await openSignInRequest();

  await pressButton('Close');

  expect(onSettled).toHaveBeenCalledWith(false);
});

it('saves the device’s language to an account that has another', async () => {
  mockApi.onPost(matchPath('/auth/login')).reply(200, createSession({ language: 'ky' }));
  mockApi.onPatch(matchPath('/me')).reply(200, createSession({ language: 'en' }).user);
  await renderApp('SignIn');

  await submitSignIn();

  await waitFor(() => expect(getRequests('patch', '/me')[0]?.body).toEqual({ language: 'en' }));
});

it('keeps the input beside the error for a wrong password', async () => {
  mockApi.onPost(matchPath('/auth/login')).reply(401, createErrorBody('invalid_credentials'));
  await renderApp('SignIn');

  await submitSignIn();

  expect(await screen.findByText('E-mail or password is incorrect')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('long enough');
});

it('says that sign-in needs a connection while offline', async () => {
  await renderApp('SignIn');
  setOffline(true);

  await submitSignIn();

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

it('shows each sign-up field its own error', async () => {
  await renderApp('SignIn', { mode: 'signUp' });

  await pressButton('Create account');

  expect(await screen.findByText('At least 2 characters')).toBeOnTheScreen();
  expect(screen.getByText('Enter an address like name@example.com')).toBeOnTheScreen();
  // The hint beside the label has the same text as the error.
  expect(screen.getAllByText('At least 8 characters')).toHaveLength(2);
});

it('refuses a sign-up until the terms are accepted', async () => {
  await fillSignUp();

  await pressButton('Create account');

  expect(await screen.findByText('Accept the terms to create an account')).toBeOnTheScreen();
  expect(getRequests('post', '/auth/signup')).toEqual([]);
});

it('says that an address already has an account', async () => {
  mockApi.onPost(matchPath('/auth/signup')).reply(409, createErrorBody('email_taken'));
  await fillSignUp();
  await userEvent.press(screen.getByRole('checkbox'));

  await pressButton('Create account');

  expect(await screen.findByText('This e-mail already has an account')).toBeOnTheScreen();
});

it('keeps the address when the mode changes', async () => {
  await fillSignUp();

  await pressControl('radio', 'Sign in');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('aigerim@example.org');
});
