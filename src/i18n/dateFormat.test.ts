import { getFixedT } from 'i18next';
import { createDateFormat } from './dateFormat';

const englishFormat = createDateFormat(getFixedT('en'));

it.each([
  ['ky', '16-январь', 'ишемби'],
  ['ru', '16\u00a0января', 'суббота'],
  ['en', '16\u00a0January', 'Saturday'],
])('names 2027-01-16 in %s', (language, day, weekday) => {
  const { formatDay, formatWeekday } = createDateFormat(getFixedT(language));

  expect([formatDay('2027-01-16'), formatWeekday('2027-01-16')]).toEqual([day, weekday]);
});

it.each([
  ['2027-01-16', '2027-01-16', '16\u00a0January'],
  ['2027-01-16', '2027-01-17', '16–17\u00a0January'],
  ['2027-01-16', '2027-02-02', '16\u00a0January – 2\u00a0February'],
  ['2026-12-01', '2027-02-28', '1\u00a0December – 28\u00a0February 2027'],
])('formats the range from %s to %s', (startDay, endDay, expectedText) => {
  expect(englishFormat.formatDayRange(startDay, endDay)).toBe(expectedText);
});

it.each([
  ['2027-01-16T11:59:30Z', 'just now'],
  ['2027-01-16T11:55:00Z', '5\u00a0min ago'],
  ['2027-01-16T10:00:00Z', '2\u00a0h ago'],
  ['2027-01-15T17:00:00Z', 'yesterday'],
  ['2027-01-13T12:00:00Z', '3 days ago'],
  ['2027-01-02T12:00:00Z', '2\u00a0January'],
  ['2026-05-09T12:00:00Z', '9\u00a0May 2026'],
])('describes %s as %s', (instant, expectedText) => {
  expect(englishFormat.formatTimeAgo(instant, new Date('2027-01-16T12:00:00Z'))).toBe(expectedText);
});
