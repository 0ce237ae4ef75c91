import { readFile } from 'node:fs/promises';
import { createCsvFile } from './support/editorArea';
import { createVenue } from './support/factories/content';
import { chooseFiles } from './support/fileChooser';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const HEADER = 'name_ru;type;region;lat;lon';

test.beforeEach(async ({ page, app, editor }) => {
  await createVenue(editor);
  await app.open('/editor', { session: editor });
  await getButton(page, 'Excel').tap();
});

test('a confirmed import adds its rows to the list as drafts', async ({ page }) => {
  await chooseFiles(page, 'Choose a file', [
    createCsvFile([HEADER, 'Дом ремёсел;workshop;naryn;41,43;75,99']),
  ]);
  await getButton(page, 'Import').tap();
  await getButton(page, 'Back to the list').tap();

  await expect(page.getByRole('button', { name: /^Дом ремёсел/ })).toContainText('Draft');
});

test('a dry run names the row and column of an error', async ({ page }) => {
  await chooseFiles(page, 'Choose a file', [
    createCsvFile([HEADER, 'Дом ремёсел;workshop;naryn;74,6;42,9']),
  ]);

  await expect(page.getByText('Row 2 · lat')).toBeVisible();
  await expect(page.getByText('Latitude and longitude are swapped')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeHidden();
});

test('an export, imported unedited, has nothing to change', async ({ page }) => {
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export all records' }).tap();
  await page.getByRole('button', { name: 'Excel (XLSX)' }).tap();
  const download = await pendingDownload;
  const buffer = await readFile(await download.path());
  await chooseFiles(page, 'Choose a file', [
    { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer },
  ]);

  await expect(page.getByText('Nothing to change')).toBeVisible();
});
