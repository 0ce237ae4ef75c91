import type { Page } from '@playwright/test';

export async function fillReview(page: Page, starLabel: string, text: string): Promise<void> {
  await page.getByRole('radio', { name: starLabel }).tap();
  await page.getByRole('textbox', { name: 'Your impressions' }).fill(text);
}

export async function submitReview(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Submit' }).tap();
}
