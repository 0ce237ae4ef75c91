import {
  convertDateToDay,
  createBishkekInstant,
  getBishkekDay,
  getBishkekTime,
  isDeviceInBishkekZone,
  shiftDay,
} from './bishkekTime';

it.each([
  ['2027-01-16T04:00:00Z', '2027-01-16', '10:00'],
  ['2027-01-15T18:00:00Z', '2027-01-16', '00:00'],
  ['2027-07-15T17:59:00Z', '2027-07-15', '23:59'],
])('shows %s as %s %s', (instant, day, time) => {
  expect([getBishkekDay(instant), getBishkekTime(instant)]).toEqual([day, time]);
});

it('gives a day and time the offset of Bishkek', () => {
  expect(createBishkekInstant('2027-01-16', '18:30')).toBe('2027-01-16T18:30:00+06:00');
});

it('reads a picked date in the zone of the device', () => {
  expect(convertDateToDay(new Date(2027, 0, 16, 23, 30))).toBe('2027-01-16');
});

it('shifts a day across a daylight saving change of the device', () => {
  expect(shiftDay('2027-03-13', 30)).toBe('2027-04-12');
});

it('detects a device in another zone', () => {
  expect(isDeviceInBishkekZone(new Date('2027-01-16T04:00:00Z'))).toBe(false);
});
