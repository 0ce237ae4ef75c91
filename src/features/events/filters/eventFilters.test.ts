import { createEventQuery, DEFAULT_FILTERS, getEffectiveFilters } from './eventFilters';

const TODAY = '2027-01-11';
const conditions = { today: TODAY, isOffline: false, isLocationGranted: true };

it('sends no parameter for the default filters', () => {
  expect(createEventQuery(DEFAULT_FILTERS, TODAY, null)).toEqual({});
});

it('sends no radius before there is a position', () => {
  expect(createEventQuery({ ...DEFAULT_FILTERS, radiusKm: 5 }, TODAY, null)).toEqual({});
});

it('rounds the position to three decimals', () => {
  const origin = { lat: 42.87654, lon: -74.60349 };
  expect(createEventQuery(DEFAULT_FILTERS, TODAY, origin)).toEqual({ lat: 42.877, lon: -74.603 });
});

it.each([
  ['2027-01-10', 'month'],
  ['2027-01-11', { startDay: '2027-01-09', endDay: '2027-01-11' }],
])('turns a picked range that ends on %s into %j', (endDay, expectedDates) => {
  const filters = { ...DEFAULT_FILTERS, dates: { startDay: '2027-01-09', endDay } };
  expect(getEffectiveFilters(filters, conditions).dates).toEqual(expectedDates);
});

it('drops the radius when the location permission is revoked', () => {
  const filters = { ...DEFAULT_FILTERS, radiusKm: 25 };
  const { radiusKm } = getEffectiveFilters(filters, { ...conditions, isLocationGranted: false });
  expect(radiusKm).toBeNull();
});
