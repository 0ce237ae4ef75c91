import type { LatLng, Region } from 'react-native-maps';
import { toRadians } from '@/geo/angles';
import type { Camera, Size } from '@/geo/camera';
import type { Coordinates } from '@/geo/coordinates';
import { getWorldSize } from '@/geo/mercator';

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertToCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

export function convertToRegion({ center, zoom }: Camera, size: Size): Region {
  const degreesPerDp = 360 / getWorldSize(zoom);
  return {
    ...convertToLatLng(center),
    latitudeDelta: size.height * degreesPerDp * Math.cos(toRadians(center.lat)),
    longitudeDelta: size.width * degreesPerDp,
  };
}

/** Returns the zoom level at which a map that is `width` dp wide shows `region`. */
export function getRegionZoom(region: Region, width: number): number {
  const zoom = Math.log2((360 * width) / (region.longitudeDelta * getWorldSize(0)));
  // The provider's region is approximate; unrounded, level 15 would read as 14.999.
  return Math.round(zoom * 10) / 10;
}
