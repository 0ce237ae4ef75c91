import { createDefaultTimes, moveStart } from './eventTimes';

it('proposes the evening after the current Bishkek day', () => {
  expect(createDefaultTimes(new Date('2027-01-15T19:00:00Z'))).toEqual({
    startsAt: '2027-01-17T18:00:00+06:00',
    endsAt: '2027-01-17T20:00:00+06:00',
  });
});

it.each([
  ['keeps the duration', '2027-01-16T14:30:00Z', '2027-01-15T14:30:00.000Z'],
  ['keeps an end that was before the start', '2027-01-16T09:00:00Z', '2027-01-16T09:00:00Z'],
])('%s when the start moves', (_title, endsAt, expectedEnd) => {
  expect(
    moveStart({ startsAt: '2027-01-16T12:00:00Z', endsAt }, '2027-01-15T12:00:00Z').endsAt,
  ).toBe(expectedEnd);
});
