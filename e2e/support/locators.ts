import type { Locator, Page } from '@playwright/test';

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}
