import { screen, userEvent } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import type { Event } from '@/api/generated/types.gen';
import { createErrorBody, matchPath, mockApi } from '../../test/api';
import { installFakeClock } from '../../test/clock';
import { createEvent } from '../../test/factories/events';
import { renderApp } from '../../test/render';
import { installLargeText } from '../../test/textSize';
import { pressButton } from '../../test/userActions';

installFakeClock('2027-01-15T09:00:00+06:00');

const EVENT_ID = '0b7f6a52-3c1d-4e8f-9a20-5d4c3b2a1f00';
const TICKET_URL = 'https://www.example.org/komuz';

async function renderEvent(overrides: Partial<Event> = {}) {
  mockApi
    .onGet(matchPath(`/events/${EVENT_ID}`))
    .reply(200, createEvent({ id: EVENT_ID, ...overrides }));
  const { adapters } = await renderApp('Event', { eventId: EVENT_ID });
  await screen.findByRole('heading', { name: 'Komuz Evening' });
  return adapters;
}

function addToCalendar() {
  return pressButton('Add to calendar');
}

it('shows the time, price, age limit, venue and description', async () => {
  await renderEvent({ isFree: false, priceKgs: 600, ageLimit: 0 });

  expect(screen.getByText('Saturday, 10:00–12:00')).toBeOnTheScreen();
  expect(screen.getByText('Tomorrow · 16 January · 2 h')).toBeOnTheScreen();
  expect(screen.getByText('600 som')).toBeOnTheScreen();
  expect(screen.getByText('0+')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /History Museum/ })).toBeOnTheScreen();
  expect(screen.getByText('Melodies from every region.')).toBeOnTheScreen();
});

it('shows the range of an event of several days', async () => {
  await renderEvent({ endsAt: '2027-02-28T18:00:00+06:00' });

  expect(screen.getByText('16 January – 28 February')).toBeOnTheScreen();
});

it.each([
  ['Cancelled', { status: 'cancelled' as const }],
  ['Ended', { startsAt: '2027-01-15T07:00:00+06:00', endsAt: '2027-01-15T09:00:00+06:00' }],
])('offers neither tickets nor the calendar for an event labelled %s', async (label, overrides) => {
  await renderEvent({ ticketUrl: TICKET_URL, ...overrides });

  expect(screen.getByText(label)).toBeOnTheScreen();
  expect(screen.queryByText('Tickets')).not.toBeOnTheScreen();
  expect(screen.queryByText('Add to calendar')).not.toBeOnTheScreen();
});

it('opens the ticket link', async () => {
  await renderEvent({ ticketUrl: TICKET_URL });

  await userEvent.press(screen.getByRole('link', { name: /Tickets/ }));

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://www.example.org/komuz');
});

it('shares the title, date and venue with a deep link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderEvent();

  await pressButton('Share');

  expect(share).toHaveBeenCalledWith({
    message: `Komuz Evening · 16\u00a0January · 10:00 · History Museum\nmuras://events/${EVENT_ID}`,
  });
});

it("fills in the calendar's dialog", async () => {
  const { calendar } = await renderEvent();

  await addToCalendar();

  expect(calendar.entries).toEqual([
    {
      title: 'Komuz Evening',
      startDate: new Date('2027-01-16T04:00:00Z'),
      endDate: new Date('2027-01-16T06:00:00Z'),
      location: 'History Museum, Ala-Too Square',
      notes: `Melodies from every region.\n\nmuras://events/${EVENT_ID}`,
    },
  ]);
});

it('offers the settings when calendar access is denied', async () => {
  const { calendar } = await renderEvent();
  jest.spyOn(calendar, 'openAddEventDialog').mockResolvedValue('denied');

  await addToCalendar();

  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
});

it('says so when the phone has no calendar', async () => {
  const { calendar } = await renderEvent();
  jest.spyOn(calendar, 'openAddEventDialog').mockRejectedValue(new Error('No activity found'));

  await addToCalendar();

  expect(await screen.findByText('Couldn’t open a calendar on this phone')).toBeOnTheScreen();
});

it('says that a withdrawn event is no longer available', async () => {
  mockApi.onGet(matchPath(`/events/${EVENT_ID}`)).reply(404, createErrorBody('not_found'));

  await renderApp('Event', { eventId: EVENT_ID });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

describe('in large text', () => {
  installLargeText();

  it('offers Add to calendar once', async () => {
    await renderEvent();

    expect(screen.getAllByRole('button', { name: 'Add to calendar' })).toHaveLength(1);
  });
});
