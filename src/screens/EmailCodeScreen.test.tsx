import { act, screen } from '@testing-library/react-native';
import { useSessionStore } from '@/stores/session';
import { createErrorBody, getRequests, matchPath, mockApi } from '../../test/api';
import { createSession } from '../../test/factories/accounts';
import { renderApp } from '../../test/render';
import { fillField, pressButton } from '../../test/userActions';

const mockRequest = () => mockApi.onPost(matchPath('/auth/code/request'));
const mockVerification = () => mockApi.onPost(matchPath('/auth/code/verify'));

async function requestCode(email = 'aigerim@example.org') {
  await renderApp('SignIn');
  await fillField('E-mail', email);
  await pressButton('E-mail me a code');
}

beforeEach(() => {
  jest.useFakeTimers();
  mockRequest().reply(200, { resendAfterSeconds: 60 });
});
afterEach(() => jest.useRealTimers());

it('requests no code for a malformed address', async () => {
  await requestCode('aigerim');

  expect(await screen.findByText('Enter an address like name@example.com')).toBeOnTheScreen();
  expect(getRequests('post', '/auth/code/request')).toEqual([]);
});

it('stays on the form when the mail was not sent', async () => {
  mockRequest().reply(503, createErrorBody('mail_unavailable'));

  await requestCode();

  expect(await screen.findByText(/The e-mail wasn’t sent/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Six-digit code')).not.toBeOnTheScreen();
});

it('submits the digits of a pasted code', async () => {
  mockVerification().reply(200, { signupToken: 'signup-token' });
  await requestCode();

  await fillField('Six-digit code', '482 701');

  await screen.findByLabelText('Display name');
  expect(getRequests('post', '/auth/code/verify')[0]?.body).toEqual({
    email: 'aigerim@example.org',
    code: '482701',
  });
});

it('empties the field after a wrong code', async () => {
  mockVerification().reply(401, createErrorBody('invalid_code'));
  await requestCode();

  await fillField('Six-digit code', '482701');

  await screen.findByText('The code is wrong or has expired');
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('keeps the code for Retry after a network failure', async () => {
  mockVerification().networkErrorOnce();
  mockVerification().reply(200, { ...createSession(), mustSetPassword: true });
  await requestCode();
  await fillField('Six-digit code', '482701');

  await pressButton('Retry');

  await screen.findByLabelText('New password');
  expect(useSessionStore.getState().session?.token).toBe('session-token');
});

it('offers a new code only after the delay', async () => {
  await requestCode();
  await screen.findByText(/New code in/);
  expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(61_000));
  await pressButton('Send a new code');

  await screen.findByText('A new code is on its way');
  expect(getRequests('post', '/auth/code/request')).toHaveLength(2);
});

it('returns to the sent code instead of requesting another within the delay', async () => {
  await requestCode();
  await pressButton('Use my password');

  await pressButton('E-mail me a code');

  await screen.findByLabelText('Six-digit code');
  expect(getRequests('post', '/auth/code/request')).toHaveLength(1);
});
