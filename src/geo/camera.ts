import type { Coordinates } from './coordinates';
import { projectToPixel, unprojectPixel } from './mercator';

export interface Camera {
  center: Coordinates;
  /** A Web Mercator zoom level: the world is 256 × 2^zoom dp wide. */
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 19;

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

/** Returns the closest camera that shows all of `positions` (at least one) in an area of `size`. */
export function fitCamera(positions: readonly Coordinates[], size: Size): Camera {
  const pixels = positions.map(position => projectToPixel(position, 0));
  const xValues = pixels.map(pixel => pixel.x);
  const yValues = pixels.map(pixel => pixel.y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = Math.min(size.width / (right - left), size.height / (bottom - top));
  return {
    center: unprojectPixel({ x: (left + right) / 2, y: (top + bottom) / 2 }, 0),
    zoom: clampZoom(Math.log2(scale)),
  };
}
