import { expectAccessible } from './support/accessibility';
import { createText, createVenue } from './support/factories/content';
import { expect, test } from './support/fixtures';
import { getMap, getMarkers, getVenueRows } from './support/mapScreen';

const OPERA = { name: createText('Opera'), type: 'theater', lat: 42.8781, lon: 74.6075 } as const;
const PUPPETS = { name: createText('Puppets'), type: 'theater', lat: 42.875, lon: 74.604 } as const;
const TASH_RABAT = {
  name: { ru: 'Таш-Рабат', ky: 'Таш-Рабат', en: 'Tash Rabat' },
  type: 'monument',
  region: 'naryn',
  lat: 40.8231,
  lon: 75.2887,
} as const;

test('acceptance 1: a guest without location sees Bishkek and its published venues', async ({
  page,
  app,
  editor,
}) => {
  await createVenue(editor);
  await createVenue(editor, { ...OPERA, status: 'draft' });

  await app.open();

  await expect(getMap(page)).toHaveAttribute('data-center', /^42\.87\d+, 74\.60\d+$/);
  await expect(getMarkers(page)).toHaveAccessibleName('History Museum, Museum');
  await expect(page.getByRole('tab', { name: 'Map' })).toHaveAttribute('aria-selected', 'true');
  await expectAccessible(page);
});

test('acceptance 2: the Theaters chip leaves only theater markers', async ({
  page,
  app,
  editor,
}) => {
  await Promise.all([{}, OPERA, PUPPETS].map(fields => createVenue(editor, fields)));
  await app.open();
  await expect(getMarkers(page)).toHaveCount(3);

  await page.getByRole('radio', { name: 'Theaters' }).tap();

  await expect(getMarkers(page)).toHaveCount(2);
  await expect(getMap(page).getByRole('button', { name: /, Theater$/ })).toHaveCount(2);
});

test('the map moves to a user in Osh', async ({ page, app }) => {
  await app.grantLocation({ latitude: 40.5283, longitude: 72.7985 });

  await app.open();

  await expect(getMap(page)).toHaveAttribute('data-center', /^40\.52\d+, 72\.79\d+$/);
});

test('a marker leads through its preview card to the venue', async ({ page, app, editor }) => {
  await createVenue(editor);
  await app.grantLocation();
  await app.open();

  await getMarkers(page).tap();
  const card = page.getByRole('region', { name: 'Selected place' });
  await expect(card).toContainText(/No reviews yet · 130\sm/);
  await card.getByRole('button', { name: 'Details' }).tap();

  await expect(page.getByText('Exhibits from the Bronze Age to the present.')).toBeVisible();
});

test('a tap on a cluster separates its venues', async ({ page, app, editor }) => {
  await createVenue(editor);
  await createVenue(editor, { ...OPERA, lat: 42.8777, lon: 74.6045 });
  await app.open();

  await page.getByRole('button', { name: 'Group of 2 places' }).tap();

  await expect(getMarkers(page)).toHaveCount(2);
});

test('dragging the sheet up opens the list', async ({ page, app, editor }) => {
  await createVenue(editor);
  await app.open();
  await page.getByRole('button', { name: 'Places: 1' }).hover();

  await page.mouse.down();
  await page.mouse.move(120, 300, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Places: 1', expanded: true })).toBeVisible();
  await expect(getVenueRows(page)).toHaveText([/History Museum/]);
});

test("the open list leaves the map's center uncovered", async ({ page, app, editor }) => {
  await createVenue(editor, { lat: 42.8765, lon: 74.6037 });
  await app.grantLocation({ latitude: 42.8765, longitude: 74.6037 });
  await app.open();

  await page.getByRole('button', { name: 'Nearby: 1' }).tap();

  // The list begins 295 dp from the top.
  await expect.poll(async () => (await getMarkers(page).boundingBox())?.y).toBeLessThan(200);
});

test('the list stays open while one of its venues is viewed', async ({ page, app, editor }) => {
  await createVenue(editor);
  await app.open();
  await page.getByRole('button', { name: 'Places: 1' }).tap();
  await getVenueRows(page).tap();
  await page.getByText('Opening hours').waitFor();

  await page.getByRole('button', { name: 'Back', exact: true }).tap();

  await getVenueRows(page).tap({ trial: true });
  await expect(page.getByRole('button', { name: 'Places: 1', expanded: true })).toBeVisible();
});

test('the collapsed list renders no row when the map is shown again', async ({
  page,
  app,
  editor,
}) => {
  await createVenue(editor);
  await app.open();
  const listHeader = page.getByRole('button', { name: 'Places: 1' });
  await listHeader.tap({ trial: true });
  await page.getByRole('tab', { name: 'Heritage' }).tap();
  await page.getByText('No articles here yet').waitFor();
  // An observer also sees a list that is mounted for a single frame.
  const observation = await page.evaluateHandle(() => {
    const result = { wasListMounted: false };
    new MutationObserver(() => {
      result.wasListMounted ||= document.querySelector('[aria-label="List of places"]') !== null;
    }).observe(document.body, { childList: true, subtree: true });
    return result;
  });

  await page.getByRole('tab', { name: 'Map' }).tap();
  // A trial tap waits until the sheet has stopped moving.
  await listHeader.tap({ trial: true });

  expect(await observation.jsonValue()).toEqual({ wasListMounted: false });
});

test('a drag that starts on a marker pans the map and selects nothing', async ({
  page,
  app,
  editor,
}) => {
  await createVenue(editor);
  await app.open();
  await getMarkers(page).hover();

  await page.mouse.down();
  await page.mouse.move(370, 400, { steps: 4 });
  await page.mouse.up();

  await expect(getMap(page)).toHaveAttribute('data-center', /, 74\.59\d+$/);
  await expect(page.getByRole('region', { name: 'Selected place' })).toBeHidden();
});

test('search finds a venue despite a typo', async ({ page, app, editor }) => {
  await Promise.all([{}, TASH_RABAT].map(fields => createVenue(editor, fields)));
  await app.open();

  await page.getByRole('searchbox').fill('tash rabad');

  await expect(getVenueRows(page)).toHaveText([/Tash Rabat/]);
});

test('choosing a region frames its venues', async ({ page, app, editor }) => {
  await Promise.all([{}, TASH_RABAT].map(fields => createVenue(editor, fields)));
  await app.open();

  await page.getByRole('button', { name: 'Region: Whole country' }).tap();
  await page.getByRole('radio', { name: 'Naryn Region' }).tap();

  await expect(getMap(page)).toHaveAttribute('data-center', '40.8231, 75.2887');
  await expect(getMarkers(page)).toHaveAccessibleName('Tash Rabat, Monument');
});

test('after an offline restart, search finds a venue with its distance and coordinates', async ({
  page,
  app,
  network,
  editor,
}) => {
  await Promise.all([{}, TASH_RABAT].map(fields => createVenue(editor, fields)));
  await app.grantLocation();
  await app.open();
  await expect(getMarkers(page)).toHaveCount(1);
  await network.disconnect();
  await app.open();

  await page.getByRole('searchbox').fill('tash');
  await expect(getVenueRows(page)).toHaveText([/235\skm.*Tash Rabat/]);
  await getVenueRows(page).tap();

  await expect(page.getByText('40.82310, 75.28870')).toBeVisible();
  await expect(page.getByText(/235\skm south of you/)).toBeVisible();
});

test('a first start offline opens the list to say why the map is empty', async ({
  page,
  app,
  network,
}) => {
  await network.disconnect();

  await app.open();

  await expect(page.getByText('Not saved on this phone')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Places', expanded: true })).toBeVisible();
});
