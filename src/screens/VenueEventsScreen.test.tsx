import { screen } from '@testing-library/react-native';
import { getRequests, matchPath, mockApi } from '../../test/api';
import { installFakeClock } from '../../test/clock';
import { mockEvents } from '../../test/eventsScreen';
import { createEventSummary, createExhibition } from '../../test/factories/events';
import { createVenue } from '../../test/factories/venues';
import { renderApp } from '../../test/render';
import { pressButton } from '../../test/userActions';

installFakeClock('2027-01-11T09:00:00+06:00');

const venue = createVenue();
const pastEvent = createEventSummary('Past Play', { startsAt: '2027-01-10T04:00:00Z' });

beforeEach(() => mockApi.onGet(matchPath(`/venues/${venue.id}`)).reply(200, venue));

it("shows a venue's events that haven't ended on its screen", async () => {
  mockEvents({ scheduled: [pastEvent, createEventSummary('Jazz')] });

  await renderApp('Venue', { venueId: venue.id });

  expect(await screen.findByText('16 January · 10:00')).toBeOnTheScreen();
  expect(screen.queryByText('Past Play')).not.toBeOnTheScreen();
  expect(getRequests('get', '/events')[0]?.query).toEqual({ venueId: venue.id });
});

it("opens all of a venue's events by day", async () => {
  mockEvents({ scheduled: [createExhibition('Felt'), createEventSummary('Jazz')] });
  await renderApp('Venue', { venueId: venue.id });

  await pressButton('All 2');

  expect(await screen.findByRole('heading', { name: /^Saturday/ })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'On now' })).toBeOnTheScreen();
});

it('says that a venue has no events', async () => {
  mockEvents({});

  await renderApp('VenueEvents', { venueId: venue.id });

  expect(await screen.findByText('No upcoming events')).toBeOnTheScreen();
});
