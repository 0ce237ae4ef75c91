import { createVenue } from './support/factories/content';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const PAGE_SIZE = 20;

test('a list under another screen loads no further page', async ({ page, app, editor }) => {
  for (let index = 0; index <= PAGE_SIZE; index += 1) await createVenue(editor);
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));
  await app.open('/editor', { session: editor });
  const firstRow = page.getByRole('button', { name: /^History Museum/ }).first();

  await firstRow.tap();
  await page.getByRole('textbox').first().waitFor();
  await getButton(page, 'Back').tap();
  await firstRow.waitFor();

  expect(requestUrls.filter(url => url.includes('cursor='))).toEqual([]);
});
