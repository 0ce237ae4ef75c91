import type { Page } from '@playwright/test';
import type { Login } from './factories/accounts';
import { getButton, getField } from './locators';

/** Submits the sign-in form that is on the screen. */
export async function submitSignIn(page: Page, { email, password }: Login): Promise<void> {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').tap();
}
