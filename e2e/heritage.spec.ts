import { expectAccessible } from './support/accessibility';
import { createArticle, createText, createVenue } from './support/factories/content';
import { expect, test } from './support/fixtures';

test('a visitor goes from a World Heritage site to its venue', async ({ page, app, editor }) => {
  const venue = await createVenue(editor);
  await createArticle(editor, { year: 2009, venueId: venue.id });
  await app.open('/');

  await page.getByRole('tab', { name: 'Heritage' }).tap();
  await page.getByRole('button', { name: /Inscribed 2009 Sulaiman-Too/ }).tap();
  await expect(page.getByText('Pilgrims have climbed it for centuries.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /History Museum/ }).tap();

  await expect(page.getByText('Exhibits from the Bronze Age to the present.')).toBeVisible();
});

test('the chronology runs from BCE to the present', async ({ page, app, editor }) => {
  for (const year of [1991, -201, 840, -2000]) {
    await createArticle(editor, { section: 'chronology', year, title: createText('Entry') });
  }
  await app.open('/heritage');

  await page.getByRole('tab', { name: 'Chronology' }).tap();

  await expect(page.getByRole('button', { name: /Entry/ })).toHaveText([
    /^2000BCE/,
    /^201BCE/,
    /^840CE/,
    /^1991CE/,
  ]);
});

test('Traditions lists its published articles only', async ({ page, app, editor }) => {
  const section = 'traditions';
  await createArticle(editor, { section, title: createText('Felt carpets') });
  await createArticle(editor, { section, title: createText('Felt hats'), status: 'draft' });
  await createArticle(editor, { title: createText('Felt in another section') });
  await app.open('/heritage');

  await page.getByRole('tab', { name: 'Traditions' }).tap();

  await expect(page.getByRole('button', { name: /Felt/ })).toHaveText([/Felt carpets/]);
});

test("a region's article lists its venues and opens the map on them", async ({
  page,
  app,
  editor,
}) => {
  const region = 'naryn';
  await createVenue(editor);
  await createVenue(editor, { name: createText('Tash Rabat'), region, lat: 40.823, lon: 75.289 });
  await createArticle(editor, { section: 'regions', region, title: createText('Naryn') });
  await app.open('/heritage');
  const venueButtons = page.getByRole('button', { name: /Tash Rabat|History Museum/ });

  await page.getByRole('tab', { name: 'Regions' }).tap();
  await page.getByRole('button', { name: 'Naryn 1 place' }).tap();
  await expect(venueButtons).toHaveText([/Tash Rabat/]);
  await page.getByRole('button', { name: 'Show on the map' }).tap();

  await expect(page.getByRole('tab', { name: 'Map' })).toHaveAttribute('aria-selected', 'true');
  await expect(venueButtons.first()).toHaveAccessibleName(/Tash Rabat/);
  await expect(page.getByRole('button', { name: /History Museum/ })).toHaveCount(0);
});

test('a second tap on the tab scrolls the section to the top', async ({ page, app, editor }) => {
  for (let year = 1; year <= 20; year += 1) {
    await createArticle(editor, { year, title: createText(`Site ${year}.`) });
  }
  await app.open('/heritage');
  const firstSite = page.getByRole('button', { name: 'Site 1.' });
  await firstSite.hover();
  await page.mouse.wheel(0, 800);
  await expect(firstSite).not.toBeInViewport();

  await page.getByRole('tab', { name: 'Heritage' }).tap();

  await expect(firstSite).toBeInViewport();
});
