import type { Session } from '@/api/generated/types.gen';
import { createApiClient } from './support/api';
import { pickDateTime } from './support/datePicker';
import { pickVenue, publishRecord } from './support/editorArea';
import { createEvent, createTour, createVenue } from './support/factories/content';
import { createImageFile } from './support/factories/images';
import { chooseFiles } from './support/fileChooser';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';

async function fetchNewestRecord(editor: Session, kind: string) {
  const client = createApiClient(editor);
  const { data: page } = await client.get(`/editor/${kind}`);
  return (await client.get(`/editor/${kind}/${page.items[0].id}`)).data;
}

// Under load, a tap on a sheet that is still opening lands on the next row.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('an editor publishes a venue with a pin and a photo', async ({ page, app, editor }) => {
  await app.open('/editor', { session: editor });
  await getButton(page, 'Add place').tap();
  await getField(page, 'Name').fill('Дом ремёсел');
  await page.getByRole('radio', { name: /^English/ }).tap();
  await getField(page, 'Name').fill('House of Crafts');
  await page.getByRole('radio', { name: 'Workshop' }).tap();
  await page.getByLabel('Map for placing the pin').tap();
  await chooseFiles(page, 'Add photo', [createImageFile()]);
  await getButton(page, 'Photo 1 of 1').waitFor();
  await page.getByRole('button', { name: /^Region: / }).tap();
  await page.getByRole('radio', { name: 'Bishkek' }).tap();
  await publishRecord(page);
  await getButton(page, 'Back').tap();

  await expect(page.getByRole('button', { name: /^House of Crafts/ })).toContainText('Published');
  expect(await fetchNewestRecord(editor, 'venues')).toMatchObject({
    name: { ru: 'Дом ремёсел', ky: '', en: 'House of Crafts' },
    type: 'workshop',
    region: 'bishkek',
    lat: expect.closeTo(42.877, 2),
    lon: expect.closeTo(74.605, 2),
    photoKeys: [expect.any(String)],
  });
});

test('an editor in Los Angeles publishes an event in Bishkek time', async ({
  page,
  app,
  editor,
}) => {
  const venue = await createVenue(editor);
  await app.open('/editor/event', { session: editor });
  await getField(page, 'Title').fill('Вечер комуза');
  await page.getByRole('radio', { name: 'Concert' }).tap();
  await pickVenue(page, 'History Museum');
  await pickDateTime(page, 'Start date', '2040-01-16');
  await pickDateTime(page, 'Start time', '10:00');
  await getField(page, 'Price, som').fill('600');
  await publishRecord(page);

  expect(await fetchNewestRecord(editor, 'events')).toMatchObject({
    venueId: venue.id,
    startsAt: '2040-01-16T04:00:00Z',
    endsAt: '2040-01-16T06:00:00Z',
    priceKgs: 600,
  });
});

test('Add dates creates one event for each date', async ({ page, app, editor }) => {
  const venue = await createVenue(editor);
  const event = await createEvent(editor, { venueId: venue.id, startsAt: '2040-01-16T12:00:00Z' });
  await app.open(`/editor/event/${event.id}`, { session: editor });
  await getButton(page, 'Add dates').tap();
  await getButton(page, 'Another date').tap();
  await pickDateTime(page, 'Date 2', '2040-01-26');
  await getButton(page, 'Create 2 events').tap();
  await page.getByText('2 dates added').waitFor();

  const { data } = await createApiClient(editor).get('/events', { params: { venueId: venue.id } });
  expect(data.items).toMatchObject([
    { startsAt: '2040-01-16T12:00:00Z' },
    { startsAt: '2040-01-17T12:00:00Z' },
    { startsAt: '2040-01-26T12:00:00Z' },
  ]);
});

test('an editor publishes a chronology entry from before the common era', async ({
  page,
  app,
  editor,
}) => {
  await app.open('/editor/article', { session: editor });
  await getField(page, 'Title').fill('Первое упоминание кыргызов');
  await page.getByRole('radio', { name: 'Chronology' }).tap();
  await getField(page, 'Year').fill('201');
  await page.getByRole('switch', { name: 'BCE' }).tap();
  await publishRecord(page);

  expect(await fetchNewestRecord(editor, 'articles')).toMatchObject({
    section: 'chronology',
    year: -201,
    status: 'published',
  });
});

test('an editor builds a tour whose hotspot leads a visitor to the next scene', async ({
  page,
  app,
  editor,
}) => {
  await createVenue(editor);
  const panorama = createImageFile({ imageType: 'panorama' });
  await app.open('/editor/tour', { session: editor });
  await pickVenue(page, 'History Museum');
  await chooseFiles(page, 'Add panorama', [panorama, panorama]);
  await page.getByRole('button', { name: /^Scene 2/ }).tap();
  await getField(page, 'Scene title').fill('Зал');
  await page.getByRole('button', { name: /^Scene 1/ }).tap();
  await getField(page, 'Scene title').fill('Вход');
  await expect(page.getByRole('img', { name: /^Drag to aim/ })).toHaveAttribute(
    'aria-busy',
    'false',
  );
  await getButton(page, 'Place hotspot').tap();
  await publishRecord(page);
  const tour = await fetchNewestRecord(editor, 'tours');
  await app.open(`/tours/${tour.id}`);
  await page.getByRole('button', { name: 'Go to Зал' }).tap();

  await expect(page.getByRole('heading', { name: 'Зал' })).toBeVisible();
});

test('dragging the handle of a scene reorders the tour', async ({ page, app, editor }) => {
  const tour = await createTour(editor, { venueId: (await createVenue(editor)).id });
  await app.open(`/editor/tour/${tour.id}`, { session: editor });
  const target = getButton(page, 'Actions: Entrance');
  await getButton(page, 'Actions: Main hall').dragTo(target, { steps: 20 });
  await getButton(page, 'Save').tap();
  await page.getByText('Saved', { exact: true }).waitFor();

  expect((await fetchNewestRecord(editor, 'tours')).scenes).toMatchObject([
    { title: { en: 'Main hall' } },
    { title: { en: 'Entrance' } },
  ]);
});

test('an image that is not 2:1 is refused as a panorama', async ({ page, app, editor }) => {
  await app.open('/editor/tour', { session: editor });
  await chooseFiles(page, 'Add panorama', [createImageFile()]);

  await expect(page.getByRole('alert')).toContainText('twice as wide as it is high');
});

test('a stale save combines the changes of both editors', async ({ page, app, editor }) => {
  const venue = await createVenue(editor);
  await app.open(`/editor/venue/${venue.id}`, { session: editor });
  await getField(page, 'Name').fill('Музей истории');
  await createApiClient(editor).put(`/editor/venues/${venue.id}`, {
    ...venue,
    phone: '+996 312 000000',
  });
  await getButton(page, 'Save').tap();
  await getButton(page, 'Combine changes').tap();
  await expect(getField(page, 'Phone')).toHaveValue('+996 312 000000');
  await getButton(page, 'Save').tap();
  await page.getByText('Saved', { exact: true }).waitFor();

  expect(await fetchNewestRecord(editor, 'venues')).toMatchObject({
    name: { ru: 'Музей истории' },
    phone: '+996 312 000000',
    version: 3,
  });
});

test('a refused save scrolls to the first invalid field', async ({ page, app, editor }) => {
  const venue = await createVenue(editor);
  await app.open(`/editor/venue/${venue.id}`, { session: editor });
  await getField(page, 'Latitude').fill('');
  await getField(page, 'Name').scrollIntoViewIfNeeded();
  await getButton(page, 'Save').tap();

  await expect(page.getByText('Place the pin, or type the coordinates')).toBeInViewport();
});
