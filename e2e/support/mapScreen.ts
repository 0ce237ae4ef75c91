import type { Locator, Page } from '@playwright/test';

export function getMap(page: Page): Locator {
  return page.getByRole('group', { name: 'Map of places' });
}

export function getMarkers(page: Page): Locator {
  return getMap(page).getByRole('button');
}

export function getVenueRows(page: Page): Locator {
  return page.getByRole('region', { name: 'List of places' }).getByRole('button');
}
