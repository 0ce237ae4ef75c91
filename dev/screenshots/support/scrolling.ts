import type { Locator } from '@playwright/test';

export function scrollToElement(element: Locator): Promise<void> {
  return element.evaluate(node => node.scrollIntoView({ block: 'center' }));
}
