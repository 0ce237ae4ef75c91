import type { EventSummary } from '@/api/generated/types.gen';
import { createEventSummary, createExhibition } from '../../../../test/factories/events';
import { createSchedule } from './schedule';

const options = {
  firstDay: '2027-01-16',
  now: new Date('2027-01-16T09:00:00+06:00'),
  hasNextPage: false,
};
const lateSaturday = createEventSummary('A', { startsAt: '2027-01-16T23:59:00+06:00' });
const earlySunday = createEventSummary('B', { startsAt: '2027-01-17T00:00:00+06:00' });

function describeRows(events: EventSummary[], overrides = {}) {
  return createSchedule(events, { ...options, ...overrides }).rows.map(row =>
    row.type === 'day' ? `${row.day} (${row.eventCount})` : `${row.type} ${row.event.title.en}`,
  );
}

it('splits the days at midnight in Bishkek and features the first event', () => {
  expect(describeRows([lateSaturday, earlySunday])).toEqual([
    '2027-01-16 (1)',
    'featured A',
    '2027-01-17 (1)',
    'event B',
  ]);
});

it('leaves the last day uncounted while another page exists', () => {
  expect(describeRows([lateSaturday, earlySunday], { hasNextPage: true })).toContain(
    '2027-01-17 (null)',
  );
});

it('does not feature a cancelled event', () => {
  expect(describeRows([{ ...lateSaturday, status: 'cancelled' }])).toContain('event A');
});

it('drops an event at the instant it ends', () => {
  const event = createEventSummary('A', { startsAt: '2027-01-16T07:00:00+06:00' });
  expect(describeRows([event])).toEqual([]);
});

it('moves an event that began before the first day to the ongoing ones', () => {
  const schedule = createSchedule([lateSaturday], {
    ...options,
    firstDay: '2027-01-17',
    now: new Date('2027-01-17T00:10:00+06:00'),
  });
  expect(schedule).toEqual({ ongoingEvents: [lateSaturday], rows: [] });
});

it('lists an event that both requests returned once', () => {
  const exhibition = createExhibition('A');
  expect(createSchedule([exhibition, exhibition], options).ongoingEvents).toHaveLength(1);
});
