import { CLUSTER_RADIUS } from '@/adapters/map';
import { clampZoom, fitCamera, MAX_ZOOM, type Camera, type Size } from '@/geo/camera';
import type { Coordinates } from '@/geo/coordinates';

/** Shows a few city blocks, and the markers' labels. */
export const STREET_ZOOM = 15.2;

const MARKER_MARGIN = 56;
const CLUSTER_ZOOM_STEP = 2;
const BUILDING_ZOOM = 17;

/** Returns a camera that shows all of `positions` in `size`, no closer than `maxZoom`. */
export function framePositions(
  positions: readonly Coordinates[],
  size: Size,
  maxZoom = STREET_ZOOM,
): Camera {
  const { center, zoom } = fitCamera(positions, {
    width: Math.max(size.width - 2 * MARKER_MARGIN, MARKER_MARGIN),
    height: Math.max(size.height - 2 * MARKER_MARGIN, MARKER_MARGIN),
  });
  return { center, zoom: Math.min(zoom, maxZoom) };
}

/** Returns the camera for a tap on a cluster: closer than `currentZoom`, without a long jump. */
export function frameCluster(
  positions: readonly Coordinates[],
  size: Size,
  currentZoom: number,
): Camera {
  const maxZoom = Math.max(BUILDING_ZOOM, currentZoom + CLUSTER_ZOOM_STEP);
  const { center, zoom } = framePositions(positions, size, maxZoom);
  return { center, zoom: clampZoom(Math.max(zoom, currentZoom + 1)) };
}

/** Whether `positions` are so close that they may stay one cluster at the maximum zoom. */
export function areInseparable(positions: readonly Coordinates[]): boolean {
  const diameter = 2 * CLUSTER_RADIUS;
  return fitCamera(positions, { width: diameter, height: diameter }).zoom >= MAX_ZOOM;
}
