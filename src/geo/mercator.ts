import { toDegrees, toRadians } from './angles';
import type { Coordinates } from './coordinates';

/** A position in dp, from the north-west corner of the Web Mercator world at some zoom level. */
export interface Pixel {
  x: number;
  y: number;
}

const TILE_SIZE = 256;

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function projectToPixel({ lat, lon }: Coordinates, zoom: number): Pixel {
  const worldSize = getWorldSize(zoom);
  return {
    x: (0.5 + lon / 360) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPixel({ x, y }: Pixel, zoom: number): Coordinates {
  const worldSize = getWorldSize(zoom);
  return {
    lat: toDegrees(Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI))),
    lon: (x / worldSize - 0.5) * 360,
  };
}
