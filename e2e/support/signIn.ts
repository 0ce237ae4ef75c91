import type { Locator, Page } from '@playwright/test';
import type { Login } from './factories/accounts';

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Submits the sign-in form that is on the screen. */
export async function submitSignIn(page: Page, { email, password }: Login): Promise<void> {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').tap();
}
