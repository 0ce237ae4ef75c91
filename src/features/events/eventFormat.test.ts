import i18next from 'i18next';
import { createEventFormat } from './eventFormat';

const { formatDates, formatDuration } = createEventFormat(i18next.getFixedT('en'));

function createSpan(start: string, end: string) {
  return { startsAt: `${start}:00+06:00`, endsAt: `${end}:00+06:00` };
}

it.each([
  ['2027-01-11T19:00', '2027-01-11T21:00', 'Today · 19:00'],
  ['2027-01-12T22:00', '2027-01-13T02:00', 'Tomorrow · 22:00'],
  ['2027-01-16T10:00', '2027-01-16T12:00', '16\u00a0January · 10:00'],
  ['2027-01-16T10:00', '2027-01-19T00:00', '16–18\u00a0January'],
  ['2026-12-01T10:00', '2027-02-28T18:00', 'Until 28\u00a0February'],
  ['2026-12-01T10:00', '2028-02-28T18:00', 'Until 28\u00a0February 2028'],
  ['2026-12-01T10:00', '2027-01-11T18:00', 'Until 18:00'],
])('describes %s to %s on 11 January 2027 as "%s"', (start, end, expectedText) => {
  expect(formatDates(createSpan(start, end), '2027-01-11')).toBe(expectedText);
});

it.each([
  ['10:45', '45\u00a0min'],
  ['12:00', '2\u00a0h'],
  ['12:30', '2\u00a0h 30\u00a0min'],
])('formats the duration from 10:00 to %s as %s', (end, expectedText) => {
  expect(formatDuration(createSpan('2027-01-16T10:00', `2027-01-16T${end}`))).toBe(expectedText);
});
