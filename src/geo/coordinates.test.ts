import { formatCoordinates, getBearingDegrees, getDistanceKm } from './coordinates';

const bishkek = { lat: 42.8766, lon: 74.6037 };

describe('getDistanceKm', () => {
  it.each([
    ['the same position', bishkek, 0],
    ['one degree north', { lat: 43.8766, lon: 74.6037 }, 111],
    ['Osh', { lat: 40.5283, lon: 72.7985 }, 301],
    ['the antipode', { lat: -42.8766, lon: -105.3963 }, 20015],
  ])('measures from Bishkek to %s', (_, destination, expectedKm) => {
    expect(getDistanceKm(bishkek, destination)).toBeCloseTo(expectedKm, 0);
  });
});

describe('getBearingDegrees', () => {
  it.each([
    [{ lat: 1, lon: 0 }, 0],
    [{ lat: 0, lon: 1 }, 90],
    [{ lat: -1, lon: 0 }, 180],
    [{ lat: 0, lon: -1 }, 270],
  ])('points from the null island to %j at %d degrees', (destination, expectedDegrees) => {
    expect(getBearingDegrees({ lat: 0, lon: 0 }, destination)).toBeCloseTo(expectedDegrees);
  });
});

it('formats coordinates latitude first, to five decimals', () => {
  expect(formatCoordinates({ lat: 40.823109, lon: 75.2887 })).toBe('40.82311, 75.28870');
});
