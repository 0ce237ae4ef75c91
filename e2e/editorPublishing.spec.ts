import { App } from './support/App';
import { chooseRowAction } from './support/editorArea';
import { createEvent, createVenue } from './support/factories/content';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';

// Under load, a tap on a sheet that is still opening lands on the next row.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.describe('unpublishing a venue with a published event', () => {
  test.beforeEach(async ({ page, app, editor }) => {
    const venue = await createVenue(editor);
    await createEvent(editor, { venueId: venue.id });
    await app.open('/editor', { session: editor });
    await chooseRowAction(page, 'History Museum', 'Unpublish');
  });

  test('warns with the event and changes nothing on Cancel', async ({ page }) => {
    const warning = page.getByRole('dialog', { name: 'This place has upcoming events' });
    await expect(warning).toContainText('Komuz Evening');
    await getButton(page, 'Cancel').tap();
    await page.reload();

    await expect(page.getByRole('button', { name: /^History Museum/ })).toContainText('Published');
  });

  test('goes ahead once the editor confirms', async ({ page }) => {
    await getButton(page, 'Unpublish anyway').tap();

    await expect(page.getByRole('button', { name: /^History Museum/ })).toContainText(
      'Unpublished',
    );
  });
});

test("a published event appears on a visitor's open screen without a reload", async ({
  page,
  app,
  editor,
  browser,
}) => {
  const venue = await createVenue(editor);
  await createEvent(editor, { venueId: venue.id, status: 'draft' });
  const visitorPage = await browser.newPage();
  await new App(visitorPage).open('/events');
  await visitorPage.getByText('No upcoming events').waitFor();

  await app.open('/editor', { session: editor });
  await page.getByRole('tab', { name: 'Events' }).tap();
  await chooseRowAction(page, 'Komuz Evening', 'Publish');

  await expect(visitorPage.getByText('Komuz Evening')).toBeVisible();
  await visitorPage.close();
});

test('leaving a form with unsaved input asks first', async ({ page, app, editor }) => {
  await app.open('/editor', { session: editor });
  await getButton(page, 'Add place').tap();
  await getField(page, 'Name').fill('Дом ремёсел');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Keep editing').tap();

  await expect(getField(page, 'Name')).toHaveValue('Дом ремёсел');
});

test('unsaved input survives the end of the app in the background', async ({
  page,
  app,
  editor,
}) => {
  await app.open('/editor/venue', { session: editor });
  await getField(page, 'Name').fill('Дом ремёсел');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await app.open('/editor/venue');

  await expect(getField(page, 'Name')).toHaveValue('Дом ремёсел');
});
