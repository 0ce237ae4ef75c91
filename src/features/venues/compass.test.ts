import { getCompassDirection } from './compass';

it.each([
  [0, 'north'],
  [22, 'north'],
  [23, 'northEast'],
  [166, 'south'],
  [270, 'west'],
  [359, 'north'],
])('reads a bearing of %d degrees as %s', (bearingDegrees, expected) => {
  expect(getCompassDirection(bearingDegrees)).toBe(expected);
});
