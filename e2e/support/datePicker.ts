import type { Page } from '@playwright/test';

/** Opens the `DateTimeField` with this label and confirms `value`: `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}: `) }).tap();
  await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  await page.getByRole('button', { name: 'Done' }).tap();
  await page.getByRole('button', { name: 'Done' }).waitFor({ state: 'hidden' });
}
