import { screen, userEvent } from '@testing-library/react-native';
import type { EventSummary } from '@/api/generated/types.gen';
import { createPage, getRequests, matchPath, mockApi } from './api';
import { renderApp } from './render';

type EventLists = { scheduled?: EventSummary[]; ongoing?: EventSummary[] };

/** Answers both of the tab's queries, with the server's paging and its Free only filter. */
export function mockEvents({ scheduled = [], ongoing = [] }: EventLists) {
  mockApi.onGet(matchPath('/events')).reply(request => {
    const query = new URL(request.url ?? '').searchParams;
    const events = (query.get('startsInRange') === 'false' ? ongoing : scheduled).filter(
      event => event.isFree || !query.has('isFree'),
    );
    const start = Number(query.get('cursor'));
    const end = start + Number(query.get('limit') ?? 20);
    return [200, createPage(events.slice(start, end), end < events.length ? String(end) : null)];
  });
}

export function renderEventsTab(options?: Parameters<typeof renderApp>[2]) {
  return renderApp('Tabs', { screen: 'Events' }, options);
}

/** Returns the parameters of the latest request for the days' events. */
export function getLastEventQuery() {
  return getRequests('get', '/events').findLast(({ query }) => query.startsInRange === 'true')
    ?.query;
}

export function toggleChip(name: string) {
  return userEvent.press(screen.getByRole('switch', { name }));
}

export async function openFilterSheet() {
  await userEvent.press(screen.getByRole('button', { name: 'Filters' }));
  await screen.findByRole('button', { name: 'Show events' });
}
