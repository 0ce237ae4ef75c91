const DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export type CompassDirection = (typeof DIRECTIONS)[number];

/** Returns the nearest of the eight compass directions to `bearingDegrees`. */
export function getCompassDirection(bearingDegrees: number): CompassDirection {
  // Bearings just west of north round up to one past the last index.
  return DIRECTIONS[Math.round((bearingDegrees / 360) * DIRECTIONS.length)] ?? 'north';
}
