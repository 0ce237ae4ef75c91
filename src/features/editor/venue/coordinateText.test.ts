import { getCoordinateError, splitCoordinatePair } from './coordinateText';

it.each([
  ['42,8777', '74.6', null],
  ['', '74.6', 'missing'],
  ['74.6', '42.9', 'swapped'],
  ['52.5', '13.4', 'outside'],
  ['north', '74.6', 'outside'],
])('classifies latitude "%s" and longitude "%s" as %s', (lat, lon, expected) => {
  expect(getCoordinateError({ lat, lon })).toBe(expected);
});

it.each([
  ['42.8777, 74.6037', { lat: '42.8777', lon: '74.6037' }],
  ['42,8777 74,6037', { lat: '42,8777', lon: '74,6037' }],
  ['42,8777', null],
])('splits the pasted text "%s"', (text, expected) => {
  expect(splitCoordinatePair(text)).toEqual(expected);
});
