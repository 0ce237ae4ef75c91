import type { FileChooser, Page } from '@playwright/test';
import { getButton } from './locators';

/** Taps the button that opens a file chooser, and answers the chooser with `files`. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).tap();
  await (await fileChooser).setFiles(files);
}
