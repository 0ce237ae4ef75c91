import { areInseparable, frameCluster, framePositions } from './framing';

const size = { width: 390, height: 500 };
const position = { lat: 42.8777, lon: 74.6038 };
const fiftyMetersEast = { lat: 42.8777, lon: 74.6044 };

it('frames a single venue at street level', () => {
  expect(framePositions([position], size).zoom).toBe(15.2);
});

it('frames venues in an area that the controls cover entirely', () => {
  const { zoom } = framePositions([position, { lat: 40.5, lon: 72.8 }], {
    width: 390,
    height: -20,
  });

  expect(zoom).toBeCloseTo(4.6, 1);
});

it.each([
  [10, 17],
  [16, 18],
  [18.5, 19],
])('opens a small cluster from zoom %d at zoom %d', (currentZoom, expectedZoom) => {
  expect(frameCluster([position, fiftyMetersEast], size, currentZoom).zoom).toBe(expectedZoom);
});

it('zooms in on a cluster that already spans the screen', () => {
  expect(frameCluster([position, { lat: 40.5, lon: 72.8 }], size, 8).zoom).toBe(9);
});

it.each([
  ['at one position', position, true],
  ['8 m apart', { lat: 42.8777, lon: 74.6039 }, true],
  ['50 m apart', fiftyMetersEast, false],
])('decides whether venues %s are inseparable', (_, other, expected) => {
  expect(areInseparable([position, other])).toBe(expected);
});
