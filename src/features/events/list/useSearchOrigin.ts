import { useState } from 'react';
import { getDistanceKm, type Coordinates } from '@/geo/coordinates';
import { useCoordinates } from '@/stores/location';

const MIN_MOVE_KM = 1;

/** Returns the user's position in coarse steps, so that a walk doesn't keep reloading the list. */
export function useSearchOrigin(): Coordinates | null {
  const coordinates = useCoordinates();
  const [origin, setOrigin] = useState(coordinates);
  const isCurrent =
    origin && coordinates
      ? getDistanceKm(origin, coordinates) < MIN_MOVE_KM
      : origin === coordinates;
  if (!isCurrent) setOrigin(coordinates);
  return origin;
}
