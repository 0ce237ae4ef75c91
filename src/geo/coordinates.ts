import { toDegrees, toRadians } from './angles';

/** A position in WGS 84 degrees, with the API's field names. */
export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371.0088;

/** Returns the great-circle distance between `origin` and `destination`. */
export function getDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const originLat = toRadians(origin.lat);
  const destinationLat = toRadians(destination.lat);
  const lonDelta = toRadians(destination.lon - origin.lon);
  const haversine =
    Math.sin((destinationLat - originLat) / 2) ** 2 +
    Math.cos(originLat) * Math.cos(destinationLat) * Math.sin(lonDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial bearing from `origin` to `destination`, clockwise from north in [0, 360). */
export function getBearingDegrees(origin: Coordinates, destination: Coordinates): number {
  const originLat = toRadians(origin.lat);
  const destinationLat = toRadians(destination.lat);
  const lonDelta = toRadians(destination.lon - origin.lon);
  const east = Math.sin(lonDelta) * Math.cos(destinationLat);
  const north =
    Math.cos(originLat) * Math.sin(destinationLat) -
    Math.sin(originLat) * Math.cos(destinationLat) * Math.cos(lonDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

/** Formats with decimal points in every language, because map apps parse only that form. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
