import { createApiClient } from './support/api';
import { logIn } from './support/factories/accounts';
import { createVenue } from './support/factories/content';
import { createFavorite } from './support/factories/favorites';
import { createReview } from './support/factories/reviews';
import { expect, test } from './support/fixtures';
import { readCode } from './support/inbox';
import { getButton, getField } from './support/locators';
import { submitSignIn } from './support/signIn';

test('acceptance 11: a deleted account is signed out, loses its review and cannot sign in', async ({
  page,
  app,
  editor,
  visitor,
}) => {
  const venue = await createVenue(editor);
  await createReview(visitor, venue.id, { text: 'We had the hall to ourselves.' });
  await createFavorite(visitor, venue.id);
  await app.open(`/venues/${venue.id}`, { session: visitor });
  await expect(page.getByText('We had the hall to ourselves.')).toBeVisible();

  await getButton(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Profile' }).tap();
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Delete account').tap();
  await page.getByRole('textbox', { name: /Type DELETE/ }).fill('DELETE');
  await getButton(page, 'Delete forever').tap();
  await expect(page.getByText('Your account is deleted')).toBeVisible();

  await getButton(page, 'Back').tap();
  await submitSignIn(page, visitor);
  await expect(page.getByRole('alert')).toHaveText('E-mail or password is incorrect');
  await app.open(`/venues/${venue.id}`);
  await expect(page.getByText('No reviews yet').filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByText('We had the hall to ourselves.')).toHaveCount(0);
});

test('sign-out revokes the session on the server', async ({ page, app, visitor }) => {
  await app.open('/settings', { session: visitor });

  await getButton(page, 'Sign out').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();

  await expect(page.getByText('You are signed out')).toBeVisible();
  const response = await createApiClient(visitor).get('/me', { validateStatus: null });
  expect(response.status).toBe(401);
});

test('a sign-out offline revokes the session when the connection returns', async ({
  page,
  app,
  network,
  visitor,
}) => {
  const fetchStatus = async () =>
    (await createApiClient(visitor).get('/me', { validateStatus: null })).status;
  await network.disconnect();
  await app.open('/settings', { session: visitor });
  await getButton(page, 'Sign out').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await expect(page.getByText('You are signed out')).toBeVisible();
  expect(await fetchStatus()).toBe(200);

  await network.restore();

  await expect.poll(fetchStatus).toBe(401);
});

test('a changed display name shows in Profile', async ({ page, app, visitor }) => {
  await app.open('/profile', { session: visitor });

  await getButton(page, 'Settings').tap();
  await page.getByRole('button', { name: /Display name/ }).tap();
  await getField(page, 'Display name').fill('Нурлан Ж.');
  await getButton(page, 'Save').tap();
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await getButton(page, 'Back').tap();

  await expect(page.getByRole('heading', { name: 'Нурлан Ж.' })).toBeVisible();
});

test('the current password changes the password', async ({ page, app, visitor }) => {
  await app.open('/settings', { session: visitor });

  await getButton(page, 'Change password').tap();
  await getField(page, 'Current password').fill(visitor.password);
  await getField(page, 'New password').fill(' spaces count ');
  await getButton(page, 'Save password').tap();

  await expect(page.getByText('Password saved')).toBeVisible();
  const account = await logIn({ email: visitor.email, password: ' spaces count ' });
  expect(account.user.id).toBe(visitor.user.id);
});

test('a code replaces a forgotten current password and returns to Settings', async ({
  page,
  app,
  visitor,
}) => {
  await app.open('/settings', { session: visitor });

  await getButton(page, 'Change password').tap();
  await getButton(page, 'Forgot password?').tap();
  await getField(page, 'Six-digit code').fill(await readCode(visitor.email));
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save password').tap();

  await expect(getButton(page, 'Change password')).toBeVisible();
  const account = await logIn({ email: visitor.email, password: 'a new password' });
  expect(account.user.id).toBe(visitor.user.id);
});

test('the selected language is saved to the account', async ({ page, app, visitor }) => {
  await app.open('/settings', { session: visitor });

  await page.getByRole('radio', { name: 'Кыргызча' }).tap();

  await expect
    .poll(async () => (await createApiClient(visitor).get('/me')).data.language)
    .toBe('ky');
});
