import { test as playwrightTest, expect } from '@playwright/test';
import { App } from './App';
import { Network } from './Network';

/** The fixtures that don't depend on what the database holds. */
export const browserTest = playwrightTest.extend<{ app: App; network: Network }>({
  page: async ({ page }, provide) => {
    const pageErrors: string[] = [];
    page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
    await provide(page);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
  app: ({ page }, provide) => provide(new App(page)),
  network: ({ context }, provide) => provide(new Network(context)),
});
