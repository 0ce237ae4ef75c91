import type { Locator, Page } from '@playwright/test';

/** Ignores the screens under the top one, whose text stays in the document. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
