import { createVenue } from './support/factories/content';
import { expect, test } from './support/fixtures';

test('scrolling an element into view does not move the whole app', async ({
  page,
  app,
  editor,
}) => {
  const venue = await createVenue(editor);
  await app.open(`/venues/${venue.id}`);

  await page.getByRole('heading', { name: 'Reviews', exact: true }).evaluate(heading => {
    heading.scrollIntoView();
  });

  await expect(page.getByRole('button', { name: 'Back' })).toBeInViewport({ ratio: 1 });
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1440, height: 900 }, isMobile: false, hasTouch: false });

  test('the app has the size of a phone', async ({ page, app }) => {
    await app.open();

    expect(await page.getByTitle('Muras').boundingBox()).toMatchObject({ width: 390, height: 844 });
  });

  test('a link opens its screen', async ({ page, app }) => {
    await app.open('/settings');

    const frame = page.getByTitle('Muras').contentFrame();
    await expect(frame.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});
