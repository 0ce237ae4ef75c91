import type { Page } from '@playwright/test';
import { getButton } from './locators';

export function createCsvFile(lines: string[]) {
  return { name: 'venues.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

export async function pickVenue(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /^Place: / }).tap();
  await page.getByRole('searchbox', { name: 'Find a place' }).fill(name);
  await page.getByRole('dialog').getByRole('button', { name }).tap();
}

export async function publishRecord(page: Page): Promise<void> {
  await getButton(page, 'Publish').tap();
  await page.getByText('Now visible to visitors').waitFor();
}

export async function chooseRowAction(page: Page, title: string, action: string): Promise<void> {
  await getButton(page, `Actions: ${title}`).tap();
  await getButton(page, action).tap();
}
