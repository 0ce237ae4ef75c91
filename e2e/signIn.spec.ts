import type { Page } from '@playwright/test';
import { EDITOR_LOGIN, logIn } from './support/factories/accounts';
import { expect, test } from './support/fixtures';
import { readCode } from './support/inbox';
import { getButton, getField } from './support/locators';
import { submitSignIn } from './support/signIn';

async function submitCode(page: Page, email: string, buttonName = 'E-mail me a code') {
  await getField(page, 'E-mail').fill(email);
  await getButton(page, buttonName).tap();
  await getField(page, 'Six-digit code').fill(await readCode(email));
}

test.beforeEach(({ app }) => app.open('/profile'));

test('a guest creates an account with a password', async ({ page }) => {
  await page.getByRole('radio', { name: 'Create account' }).tap();
  await getField(page, 'Display name').fill('Айгерим');
  await getField(page, 'E-mail').fill('Aigerim@Example.org');
  await getField(page, 'Password').fill('сырсөз менен');
  await page.getByRole('checkbox').tap();
  await getButton(page, 'Create account').tap();

  await expect(page.getByRole('heading', { name: 'Айгерим' })).toBeVisible();
  await expect(page.getByText('aigerim@example.org')).toBeVisible();
});

test('a session survives a restart', async ({ page, app, visitor }) => {
  await submitSignIn(page, visitor);
  await page.getByRole('heading', { name: 'Nurlan' }).waitFor();

  await app.open('/profile');

  await expect(page.getByRole('heading', { name: 'Nurlan' })).toBeVisible();
});

test('a code signs in to an account with a verified address', async ({ page }) => {
  await submitCode(page, EDITOR_LOGIN.email);

  await expect(page.getByRole('heading', { name: 'Aigul' })).toBeVisible();
});

test('a code for an unknown address leads to an explicit sign-up', async ({ page }) => {
  await submitCode(page, 'newcomer@example.org');

  await expect(page.getByText(/no account for newcomer@example.org/)).toBeVisible();
  await getField(page, 'Display name').fill('Bakyt');
  await page.getByRole('checkbox').tap();
  await getButton(page, 'Create account').tap();

  await expect(page.getByRole('heading', { name: 'Bakyt' })).toBeVisible();
});

test('the first code of an address asks for a new password', async ({ page, visitor }) => {
  await submitCode(page, visitor.email);

  await expect(page.getByText(/the earlier password no longer works/)).toBeVisible();
  await getButton(page, 'Not now').tap();

  await expect(page.getByRole('heading', { name: 'Nurlan' })).toBeVisible();
});

test('a forgotten password is replaced after a code', async ({ page, visitor }) => {
  await submitCode(page, visitor.email, 'Forgot password?');
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save password').tap();

  await expect(page.getByRole('heading', { name: 'Nurlan' })).toBeVisible();
  const account = await logIn({ email: visitor.email, password: 'a new password' });
  expect(account.user.id).toBe(visitor.user.id);
});

test('a wrong code is refused and the right one still works', async ({ page }) => {
  await getField(page, 'E-mail').fill(EDITOR_LOGIN.email);
  await getButton(page, 'E-mail me a code').tap();
  const code = await readCode(EDITOR_LOGIN.email);

  await getField(page, 'Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('The code is wrong or has expired');
  await getField(page, 'Six-digit code').fill(code);

  await expect(page.getByRole('heading', { name: 'Aigul' })).toBeVisible();
});
