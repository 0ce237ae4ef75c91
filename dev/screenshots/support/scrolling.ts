import type { Locator } from '@playwright/test';

const TARGET_TOP = 220;

/** Scrolls with the wheel, because `scrollIntoView` would also move the page around the app. */
export async function scrollToElement(element: Locator): Promise<void> {
  const top = await element.evaluate(node => node.getBoundingClientRect().top);
  const { mouse } = element.page();
  await mouse.move(10, TARGET_TOP);
  await mouse.wheel(0, top - TARGET_TOP);
}
