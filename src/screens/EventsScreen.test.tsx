import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';
import {
  createErrorBody,
  createPage,
  getRequests,
  matchPath,
  mockApi,
  setOffline,
} from '../../test/api';
import { installFakeClock, resumeAppAt } from '../../test/clock';
import {
  getLastEventQuery,
  mockEvents,
  renderEventsTab,
  toggleChip,
} from '../../test/eventsScreen';
import { emitFix, grantLocation } from '../../test/expoLocation';
import { createEventSummary, createExhibition } from '../../test/factories/events';
import { pressButton } from '../../test/userActions';

installFakeClock('2027-01-11T09:00:00+06:00');

const concert = createEventSummary('Komuz Evening', { startsAt: '2027-01-16T04:00:00Z' });

async function renderConcert() {
  mockEvents({ scheduled: [concert] });
  const result = await renderEventsTab();
  await screen.findByText('Komuz Evening');
  return result;
}

it('shows the day and time in Bishkek on a device in Los Angeles, and says so', async () => {
  await renderConcert();

  expect(screen.getByRole('heading', { name: /^Saturday\s16 January$/ })).toBeOnTheScreen();
  expect(screen.getByText('10:00')).toBeOnTheScreen();
  expect(screen.getByText('Bishkek time (UTC+6)')).toBeOnTheScreen();
});

it.each([
  [{ isFree: true }, 'Free'],
  [{ isFree: false, priceKgs: 1200 }, '1,200 som'],
  [{ isFree: false }, 'Ask the venue'],
  [{ status: 'cancelled' as const }, 'Cancelled'],
])('labels an event with %j as %s', async (overrides, label) => {
  mockEvents({ scheduled: [createEventSummary('Komuz Evening', overrides)] });
  await renderEventsTab();

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

it('names the venue with its region', async () => {
  await renderConcert();

  expect(screen.getByText('Bishkek · History Museum')).toBeOnTheScreen();
});

it("marks a venue's name that falls back to Russian", async () => {
  const venue = { ...concert.venue, name: { ru: 'Филармония', ky: '', en: '' } };
  mockEvents({ scheduled: [{ ...concert, venue }] });
  await renderEventsTab();

  expect(await screen.findByText('Bishkek · Филармония')).toBeOnTheScreen();
  expect(screen.getByText('not translated')).toBeOnTheScreen();
});

it('hides the distance without location', async () => {
  await renderConcert();

  expect(screen.queryByText(/away/)).not.toBeOnTheScreen();
});

it('updates the distance without a new request while the user walks', async () => {
  grantLocation({ lat: 42.8732, lon: 74.6038 });
  await renderConcert();
  await screen.findByText('500 m away');
  await waitFor(() => expect(getLastEventQuery()).toHaveProperty('lat'));

  act(() => emitFix({ lat: 42.875, lon: 74.6038 }));

  expect(await screen.findByText('300 m away')).toBeOnTheScreen();
  expect(getLastEventQuery()).toMatchObject({ lat: '42.873', lon: '74.604' });
});

it('loads the next page of days', async () => {
  const scheduled = Array.from({ length: 51 }, (_, index) => createEventSummary(`Play ${index}`));
  mockEvents({ scheduled });
  await renderEventsTab();

  await pressButton('Show more');

  expect(await screen.findByText('51 events')).toBeOnTheScreen();
});

describe('with 300 events on now', () => {
  const ongoing = Array.from({ length: 300 }, (_, index) => createExhibition(`Show ${index}`));
  const listOngoingCursors = () =>
    getRequests('get', '/events')
      .filter(({ query }) => query.startsInRange === 'false')
      .map(({ query }) => query.cursor);

  beforeEach(async () => {
    mockEvents({ scheduled: [concert], ongoing });
    await renderEventsTab();
    await screen.findByText('Show 0');
  });

  it('shows the first day after one page of them', () => {
    expect(screen.getByText('Komuz Evening')).toBeOnTheScreen();
    expect(listOngoingCursors()).toEqual([undefined]);
  });

  it('loads their next page at the end of the row', async () => {
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

    await waitFor(() => expect(listOngoingCursors()).toEqual([undefined, '20']));
  });
});

it('refreshes the days and the On now row on a pull', async () => {
  await renderConcert();
  mockEvents({ scheduled: [createEventSummary('Jazz')], ongoing: [createExhibition('Felt')] });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Jazz')).toBeOnTheScreen();
  expect(await screen.findByText('Felt')).toBeOnTheScreen();
});

it('does not show a listed event that has been withdrawn since', async () => {
  await renderConcert();
  mockApi.onGet(matchPath(`/events/${concert.id}`)).reply(404, createErrorBody('not_found'));

  await pressButton(/Komuz Evening/);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

it('loads the list on Retry after a server error', async () => {
  mockApi.onGet(matchPath('/events')).reply(500);
  await renderEventsTab();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockEvents({ scheduled: [concert] });

  await userEvent.press(retryButton);

  expect(await screen.findByText('Komuz Evening')).toBeOnTheScreen();
});

it('keeps the days and reports it when only the On now row fails', async () => {
  mockApi
    .onGet(matchPath('/events'))
    .reply(({ url }) =>
      url?.includes('startsInRange=false') ? [500] : [200, createPage([concert])],
    );
  await renderEventsTab();

  expect(await screen.findByText('Komuz Evening')).toBeOnTheScreen();
  expect(screen.getByText('Couldn’t load what’s on now')).toBeOnTheScreen();
});

describe('after midnight in the background', () => {
  it("renames tomorrow's header to Today", async () => {
    jest.setSystemTime(new Date('2027-01-15T23:50:00+06:00'));
    await renderConcert();
    expect(screen.getByRole('heading', { name: /^Tomorrow/ })).toBeOnTheScreen();

    await resumeAppAt('2027-01-16T08:00:00+06:00');

    expect(await screen.findByRole('heading', { name: /^Today/ })).toBeOnTheScreen();
  });

  it('requests the new default range', async () => {
    await renderConcert();
    mockEvents({ scheduled: [concert, createEventSummary('Jazz')] });

    await resumeAppAt('2027-01-12T08:00:00+06:00');

    expect(await screen.findByText('Jazz')).toBeOnTheScreen();
  });

  it('moves the Weekend filter on to Sunday alone', async () => {
    await renderConcert();
    await toggleChip('Weekend');

    await resumeAppAt('2027-01-17T00:05:00+06:00');

    await waitFor(() =>
      expect(getLastEventQuery()).toMatchObject({ startDate: '2027-01-17', endDate: '2027-01-17' }),
    );
  });
});

describe('offline', () => {
  it('shows the stored list without the events that have ended since', async () => {
    const laterPlay = createEventSummary('Late Play', { startsAt: '2027-01-20T12:00:00Z' });
    mockEvents({ scheduled: [concert, laterPlay] });
    const { adapters } = await renderEventsTab();
    await screen.findByText('Komuz Evening');
    screen.unmount();
    setOffline(true);
    jest.setSystemTime(new Date('2027-01-18T09:00:00+06:00'));

    await renderEventsTab({ adapters });

    expect(await screen.findByText('Late Play')).toBeOnTheScreen();
    expect(screen.queryByText('Komuz Evening')).not.toBeOnTheScreen();
  });

  it('opens an event that was never viewed with what the list knows', async () => {
    await renderConcert();
    setOffline(true);

    await pressButton(/Komuz Evening/);

    expect(await screen.findByText(/aren’t saved on this phone/)).toBeOnTheScreen();
    expect(screen.getByText('Saturday, 10:00–12:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Route' })).toBeOnTheScreen();
  });

  it('answers a filter with "Needs connection"', async () => {
    await renderConcert();
    setOffline(true);

    await toggleChip('Free only');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Free only' })).not.toBeChecked();
  });

  it('suspends the filters until the connection returns', async () => {
    await renderConcert();
    await toggleChip('Free only');

    setOffline(true);
    expect(screen.getByRole('switch', { name: 'Free only' })).not.toBeChecked();
    setOffline(false);

    expect(await screen.findByRole('switch', { name: 'Free only' })).toBeChecked();
  });
});
