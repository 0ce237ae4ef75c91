import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDatePicker, pickDateTime } from '../../test/adapters/datePicker';
import { matchPath, mockApi } from '../../test/api';
import { installFakeClock } from '../../test/clock';
import {
  getLastEventQuery,
  mockEvents,
  openFilterSheet,
  renderEventsTab,
  toggleChip,
} from '../../test/eventsScreen';
import { grantLocation } from '../../test/expoLocation';
import { createEventSummary, createExhibition } from '../../test/factories/events';
import { pressButton } from '../../test/userActions';

installFakeClock('2027-01-11T09:00:00+06:00');

const paidSaturdayEvent = createEventSummary('Swan Lake', { isFree: false, priceKgs: 600 });
const freeSundayEvent = createEventSummary('Craft Fair', { startsAt: '2027-01-17T06:00:00Z' });

async function renderEvents(scheduled = [paidSaturdayEvent, freeSundayEvent]) {
  mockEvents({ scheduled });
  await renderEventsTab();
  await screen.findByText('Swan Lake');
}

function expectEventQuery(parameters: Record<string, string>) {
  return waitFor(() =>
    expect(getLastEventQuery()).toEqual({ startsInRange: 'true', limit: '50', ...parameters }),
  );
}

it('asks for free events nearby this weekend after three taps', async () => {
  grantLocation({ lat: 42.876543, lon: 74.603789 });
  await renderEvents();

  await toggleChip('Weekend');
  await toggleChip('Nearby');
  await toggleChip('Free only');

  await expectEventQuery({
    startDate: '2027-01-16',
    endDate: '2027-01-17',
    lat: '42.877',
    lon: '74.604',
    radiusKm: '25',
    isFree: 'true',
  });
});

it('filters by the category of a chip', async () => {
  await renderEvents();

  await userEvent.press(screen.getByRole('radio', { name: 'Festivals' }));

  await expectEventQuery({ category: 'festival' });
});

it('removes the header of a day whose events are all paid', async () => {
  await renderEvents();

  await toggleChip('Free only');

  expect(await screen.findByRole('heading', { name: /^Sunday/ })).toBeOnTheScreen();
  expect(screen.queryByText(/Saturday/, { includeHiddenElements: true })).toBeNull();
});

it('keeps the previous events under a loading indicator until the filtered ones arrive', async () => {
  await renderEvents();
  mockApi.onGet(matchPath('/events')).reply(() => new Promise(() => {}));

  await toggleChip('Free only');

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.getByText('Swan Lake')).toBeOnTheScreen();
});

it('shows an error instead of the previous events when the filtered ones fail', async () => {
  await renderEvents();
  mockApi.onGet(matchPath('/events')).reply(500);

  await toggleChip('Free only');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Swan Lake', { includeHiddenElements: true })).toBeNull();
});

it('has no sticky header over an empty result', async () => {
  await renderEvents([paidSaturdayEvent]);

  await toggleChip('Free only');

  expect(await screen.findByText('No events for these filters')).toBeOnTheScreen();
  expect(screen.queryByText(/Saturday/, { includeHiddenElements: true })).toBeNull();
});

it('resets the filters from the empty state', async () => {
  await renderEvents([paidSaturdayEvent]);
  await toggleChip('Free only');

  await pressButton('Reset filters');

  expect(await screen.findByText('Swan Lake')).toBeOnTheScreen();
});

it('lists an exhibition that spans the range once, with its end date', async () => {
  mockEvents({ ongoing: [createExhibition('Felt Patterns')] });
  await renderEventsTab();

  await toggleChip('Weekend');

  expect(await screen.findAllByText('Felt Patterns')).toHaveLength(1);
  expect(screen.getByText('Until 28 February')).toBeOnTheScreen();
  expect(screen.queryByText('No events for these filters')).not.toBeOnTheScreen();
});

it('requests the picked days', async () => {
  await renderEvents();
  await openFilterSheet();

  pickDateTime('From', '2027-01-16');
  pickDateTime('To', '2027-01-20');

  await expectEventQuery({ startDate: '2027-01-16', endDate: '2027-01-20' });
});

it('limits the end picker to 366 days from the start', async () => {
  await renderEvents();
  await openFilterSheet();
  pickDateTime('From', '2027-01-16');

  await pressButton(/^To: /);

  expect(getDatePicker().props).toMatchObject({
    minimumDay: '2027-01-16',
    maximumDay: '2028-01-16',
  });
});

it('disables the radius without location, with a hint that leads to the permission', async () => {
  await renderEvents();
  await openFilterSheet();
  expect(screen.getByRole('radio', { name: '5 km' })).toBeDisabled();

  await pressButton('Allow');

  expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
});

it('leaves Nearby off when the user declines location', async () => {
  await renderEvents();

  await toggleChip('Nearby');
  await pressButton('Not now');

  expect(screen.getByRole('switch', { name: 'Nearby' })).not.toBeChecked();
});
