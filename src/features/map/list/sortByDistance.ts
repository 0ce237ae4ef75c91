import { getDistanceKm, type Coordinates } from '@/geo/coordinates';

/** Returns a copy of `positions`, nearest to `origin` first. */
export function sortByDistance<Position extends Coordinates>(
  positions: readonly Position[],
  origin: Coordinates,
): Position[] {
  return positions
    .map(position => ({ position, distanceKm: getDistanceKm(origin, position) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ position }) => position);
}
