import { getDeviceDirection, getDeviceRotationDelta } from './deviceDirection';

it.each([
  { name: 'upright', alpha: 0, beta: 90, gamma: 0, yaw: 0, pitch: 0 },
  { name: 'upright and turned left', alpha: 30, beta: 90, gamma: 0, yaw: -30, pitch: 0 },
  {
    name: 'upright, with the turn split between two angles',
    alpha: 100,
    beta: 90,
    gamma: -70,
    yaw: -30,
    pitch: 0,
  },
  { name: 'tilted down', alpha: 300, beta: 45, gamma: 0, yaw: 60, pitch: -45 },
  { name: 'tilted up, in the browser’s ranges', alpha: 0, beta: 120, gamma: 0, yaw: 0, pitch: 30 },
  { name: 'tilted up, in the phone’s ranges', alpha: 180, beta: 60, gamma: 180, yaw: 0, pitch: 30 },
  { name: 'flat on a table', alpha: 40, beta: 0, gamma: 0, yaw: -40, pitch: -90 },
  { name: 'flat overhead', alpha: 40, beta: 180, gamma: 0, yaw: -40, pitch: 90 },
  { name: 'in landscape', alpha: 90, beta: 0, gamma: -90, yaw: 0, pitch: 0 },
])('finds the direction of a phone held $name', ({ alpha, beta, gamma, yaw, pitch }) => {
  expect(getDeviceDirection({ alpha, beta, gamma })).toEqual({
    yaw: expect.closeTo(yaw),
    pitch: expect.closeTo(pitch),
  });
});

it('keeps its heading when a flat phone wobbles', () => {
  expect(getDeviceDirection({ alpha: 0, beta: -1, gamma: 1 })?.yaw).toBeCloseTo(-1, 1);
});

it.each([
  { alpha: null, beta: null, gamma: null },
  { alpha: null, beta: 90, gamma: 0 },
  { alpha: 0, beta: NaN, gamma: 0 },
])('has no direction for the incomplete reading %o', rotation => {
  expect(getDeviceDirection(rotation)).toBeNull();
});

it('takes the short way across the seam', () => {
  expect(getDeviceRotationDelta({ yaw: 179, pitch: 0 }, { yaw: -179, pitch: 3 })).toEqual({
    yaw: 2,
    pitch: 3,
  });
});

it('ignores the noise of a phone at rest', () => {
  expect(getDeviceRotationDelta({ yaw: 10, pitch: 0 }, { yaw: 10.03, pitch: -0.03 })).toBeNull();
});
