import { screen, userEvent } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import type { Venue } from '@/api/generated/types.gen';
import { createErrorBody, createPage, matchPath, mockApi, setOffline } from '../../test/api';
import { grantLocation } from '../../test/expoLocation';
import { createText, createVenue } from '../../test/factories/venues';
import { renderApp } from '../../test/render';
import { pressButton } from '../../test/userActions';

const VENUE_ID = '7b0c1c1e-5d0e-4a56-9a51-0d6c2f3f7a10';
const mockDetails = () => mockApi.onGet(matchPath(`/venues/${VENUE_ID}`));

function mockCatalog(overrides: Partial<Venue> = {}) {
  const venue = createVenue({ id: VENUE_ID, ...overrides });
  mockApi.onGet(matchPath('/venues')).reply(200, createPage([venue]));
  return venue;
}

async function renderVenue(overrides: Partial<Venue> = {}) {
  mockDetails().reply(200, mockCatalog(overrides));
  await renderApp('Venue', { venueId: VENUE_ID });
  await screen.findByText('Ala-Too Square');
}

it('shows the type, region, rating, description and hours', async () => {
  await renderVenue({ ratingAvg: 4.8, reviewCount: 326 });

  expect(screen.getByRole('heading', { name: 'History Museum' })).toBeOnTheScreen();
  expect(screen.getByText('Museum · Bishkek')).toBeOnTheScreen();
  expect(screen.getByText('4.8 · 326 reviews')).toBeOnTheScreen();
  expect(screen.getByText('Exhibits from the Bronze Age to the present.')).toBeOnTheScreen();
  expect(screen.getByText('10:00–18:00')).toBeOnTheScreen();
});

it('omits a field that is blank in every language', async () => {
  await renderVenue({ hours: createText(' ') });

  expect(screen.queryByText('Opening hours')).not.toBeOnTheScreen();
  expect(screen.queryByText('not translated')).not.toBeOnTheScreen();
});

it('shows no failed-image placeholder for a venue without photos', async () => {
  await renderVenue({ coverKey: null, photoKeys: [] });

  expect(screen.queryByTestId('image-placeholder', { includeHiddenElements: true })).toBeNull();
});

it('marks a field that falls back to Russian', async () => {
  await renderVenue({ hours: { ru: 'Ежедневно', ky: 'Күн сайын', en: '' } });

  expect(screen.getByText('Ежедневно')).toBeOnTheScreen();
  expect(screen.getByText('not translated')).toBeOnTheScreen();
});

it('shows the rest of a long description on More', async () => {
  await renderVenue({ description: createText(`${'A long story. '.repeat(20)}The end.`) });
  expect(screen.queryByText(/The end/)).not.toBeOnTheScreen();

  await pressButton(/A long story/);

  expect(screen.getByText(/The end/)).toBeOnTheScreen();
});

it.each([
  [/\+996 312 000000/, 'tel:+996312000000'],
  [/museum\.example\.org/, 'https://museum.example.org/'],
])('opens the contact %s', async (name, expectedUrl) => {
  await renderVenue({ phone: '+996 312 000000', website: 'https://museum.example.org/' });

  await userEvent.press(screen.getByRole('link', { name }));

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('shares the name and a link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderVenue();

  await pressButton('Share');

  expect(share).toHaveBeenCalledWith({ message: `History Museum\nmuras://venues/${VENUE_ID}` });
});

it.each([
  ['shows Open tour for a venue with a tour', 'tour-id', 1],
  ['has no Open tour for a venue without one', null, 0],
])('%s', async (_, tourId, expectedCount) => {
  await renderVenue({ tourId, hasTour: tourId !== null });

  expect(screen.queryAllByRole('button', { name: 'Open 360° tour' })).toHaveLength(expectedCount);
});

it('shows the name and Route from the catalog while the details load', async () => {
  mockCatalog();
  mockDetails().reply(() => new Promise(() => {}));

  await renderApp('Venue', { venueId: VENUE_ID });

  expect(await screen.findByRole('heading', { name: 'History Museum' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Route' })).toBeOnTheScreen();
});

it('loads the details on Retry after a failure', async () => {
  mockDetails().replyOnce(500, createErrorBody('internal_error'));
  mockDetails().reply(200, mockCatalog());
  await renderApp('Venue', { venueId: VENUE_ID });
  await screen.findByRole('heading', { name: 'History Museum' });

  await pressButton('Retry');

  expect(await screen.findByText('Ala-Too Square')).toBeOnTheScreen();
});

it('hides a withdrawn venue that the catalog still lists', async () => {
  mockCatalog();
  mockDetails().reply(404, createErrorBody('not_found'));

  await renderApp('Venue', { venueId: VENUE_ID });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Route' })).not.toBeOnTheScreen();
});

describe('a venue that was never opened, while offline', () => {
  beforeEach(async () => {
    grantLocation({ lat: 42.8765, lon: 74.6037 });
    mockDetails().reply(200, mockCatalog({ lat: 40.8231, lon: 75.2887 }));
    await renderApp('Tabs');
    await pressButton('History Museum, Museum');
    setOffline(true);
    await pressButton('Details');
    await screen.findByText('Not saved on this phone');
  });

  it('shows the distance, bearing, coordinates and Route', () => {
    expect(screen.getByText(/^235\skm south of you · 166°$/)).toBeOnTheScreen();
    expect(screen.getByText('40.82310, 75.28870')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Route' })).toBeOnTheScreen();
  });

  it('loads by itself on reconnection', async () => {
    setOffline(false);

    expect(await screen.findByText('Ala-Too Square')).toBeOnTheScreen();
  });
});
