import { getDistanceKm, type Coordinates } from '@/geo/coordinates';
import { useCoordinates } from '@/stores/location';

/** Returns the distance from the user to `destination`, or null without the user's position. */
export function useDistanceKm(destination: Coordinates): number | null {
  const coordinates = useCoordinates();
  return coordinates && getDistanceKm(coordinates, destination);
}
