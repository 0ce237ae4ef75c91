import { createApiClient } from './support/api';
import { createVenue } from './support/factories/content';
import { createFavorite, getFavoriteVenueIds } from './support/factories/favorites';
import { expect, test } from './support/fixtures';
import { readCode } from './support/inbox';
import { getButton, getField } from './support/locators';
import { submitSignIn } from './support/signIn';
import { swipeLeft } from './support/swipe';

const name = { ru: 'Башня Бурана', ky: 'Бурана мунарасы', en: 'Burana Tower' };

test('acceptance 6: a guest who taps Favorite signs in and returns to the saved venue', async ({
  page,
  app,
  editor,
  visitor,
}) => {
  const venue = await createVenue(editor, { name });
  await app.open(`/venues/${venue.id}`);

  await getButton(page, 'Add to favorites').tap();
  await expect(page.getByText(/^Sign in to save Burana Tower/)).toBeVisible();
  await submitSignIn(page, visitor);

  await expect(page.getByRole('heading', { name: 'Burana Tower' })).toBeVisible();
  await expect(getButton(page, 'Remove from favorites')).toBeVisible();
  await expect.poll(() => getFavoriteVenueIds(visitor)).toEqual([venue.id]);
});

test('a sign-in by code also returns to the venue and saves it', async ({ page, app, editor }) => {
  const venue = await createVenue(editor, { name });
  await app.open(`/venues/${venue.id}`);

  await getButton(page, 'Add to favorites').tap();
  await getField(page, 'E-mail').fill('tourist@example.org');
  await getButton(page, 'E-mail me a code').tap();
  await getField(page, 'Six-digit code').fill(await readCode('tourist@example.org'));
  await getField(page, 'Display name').fill('Tourist');
  await page.getByRole('checkbox').tap();
  await getButton(page, 'Create account').tap();

  await expect(getButton(page, 'Remove from favorites')).toBeVisible();
});

test('a revoked session leads to sign-in and then completes the tap', async ({
  page,
  app,
  editor,
  visitor,
}) => {
  const venue = await createVenue(editor, { name });
  const favoritesResponse = page.waitForResponse(/\/me\/favorites/);
  await app.open(`/venues/${venue.id}`, { session: visitor });
  await favoritesResponse;
  await createApiClient(visitor).post('/auth/logout');

  await getButton(page, 'Add to favorites').tap();
  await submitSignIn(page, visitor);

  await getButton(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Favorites' }).tap();
  await expect(page.getByRole('button', { name: /Burana Tower/ })).toBeVisible();
});

test('a swipe removes a favorite and Undo restores it', async ({ page, app, editor, visitor }) => {
  const venue = await createVenue(editor, { name });
  await createFavorite(visitor, venue.id);
  await app.open('/favorites', { session: visitor });
  const card = page.getByRole('button', { name: /Burana Tower/ });
  await card.waitFor();

  await swipeLeft(card);
  await getButton(page, 'Remove').tap();
  await expect(page.getByText('No saved places yet')).toBeVisible();
  await expect.poll(() => getFavoriteVenueIds(visitor)).toEqual([]);
  await getButton(page, 'Undo').tap();

  await expect(card).toBeVisible();
  await expect.poll(() => getFavoriteVenueIds(visitor)).toEqual([venue.id]);
});

test('an unpublished favorite is marked as no longer available', async ({
  page,
  app,
  editor,
  visitor,
}) => {
  const venue = await createVenue(editor, { name });
  await createFavorite(visitor, venue.id);
  await createApiClient(editor).put(`/editor/venues/${venue.id}`, {
    ...venue,
    status: 'unpublished',
  });

  await app.open('/favorites', { session: visitor });

  await expect(page.getByRole('button', { name: /Burana Tower/ })).toContainText(
    'No longer available',
  );
});

test('a saved place is listed after an offline restart', async ({
  page,
  app,
  network,
  editor,
  visitor,
}) => {
  await createFavorite(visitor, (await createVenue(editor, { name })).id);
  await app.open('/favorites', { session: visitor });
  await page.getByText('1 saved place').waitFor();

  await network.disconnect();
  await app.open('/favorites');

  await expect(page.getByText('Offline – showing saved data')).toBeVisible();
  await expect(page.getByRole('button', { name: /Burana Tower/ })).toBeVisible();
});
