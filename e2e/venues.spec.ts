import { expectAccessible } from './support/accessibility';
import { createVenue } from './support/factories/content';
import { expect, test } from './support/fixtures';

test('acceptance 10: Kyrgyz applies to interface and content, with marked fallbacks', async ({
  page,
  app,
  editor,
}) => {
  await createVenue(editor, {
    description: { ru: 'Экспонаты бронзового века.', ky: '', en: 'Bronze Age exhibits.' },
  });
  await app.open('/settings');

  await page.getByRole('radio', { name: 'Кыргызча' }).tap();
  await page.getByRole('button', { name: 'Артка' }).tap();
  await expect(page.getByRole('radio', { name: 'Музейлер' })).toBeVisible();
  await page.getByRole('button', { name: 'Тарых музейи' }).tap();
  await page.getByRole('button', { name: 'Толугураак' }).tap();

  await expect(page.getByRole('heading', { name: 'Тарых музейи' })).toBeVisible();
  await expect(page.getByText('Экспонаты бронзового века.')).toBeVisible();
  await expect(page.getByText('которулган эмес')).toBeVisible();
});

test('a link opens the venue above the map', async ({ page, app, editor }) => {
  const venue = await createVenue(editor, { website: 'https://museum.example.org' });

  await app.open(`/venues/${venue.id}`);
  await expect(page.getByRole('link', { name: 'museum.example.org' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByRole('group', { name: 'Map of places' })).toBeVisible();
});

test('a link to a draft says that it is not available', async ({ page, app, editor }) => {
  const venue = await createVenue(editor, { status: 'draft' });

  await app.open(`/venues/${venue.id}`);

  await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
});
