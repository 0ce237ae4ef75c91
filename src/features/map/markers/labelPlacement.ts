import type { MapPoint } from '@/adapters/map';
import { getWorldSize } from '@/geo/mercator';

export const LABEL_SIZE = { width: 112, height: 32 };

const MIN_LABEL_ZOOM = 15;
/** Between the radii of a venue's disc and a cluster's. */
const DISC_RADIUS = 20;

/** Whether a label under `point` would cover no marker of `neighbors`, nor a label below it. */
export function hasRoomForLabel(
  point: MapPoint,
  neighbors: readonly MapPoint[],
  zoom: number,
): boolean {
  if (zoom < MIN_LABEL_ZOOM) return false;
  const dpPerLonDegree = getWorldSize(zoom) / 360;
  const dpPerLatDegree = dpPerLonDegree / Math.cos((point.lat * Math.PI) / 180);

  return !neighbors.some(neighbor => {
    const offsetX = Math.abs(neighbor.lon - point.lon) * dpPerLonDegree;
    const offsetY = (point.lat - neighbor.lat) * dpPerLatDegree;
    if (offsetY < 0 || neighbor.id === point.id) return false;
    const coversDisc =
      offsetX < LABEL_SIZE.width / 2 + DISC_RADIUS && offsetY < LABEL_SIZE.height + 2 * DISC_RADIUS;
    const coversLabel = offsetX < LABEL_SIZE.width && offsetY < LABEL_SIZE.height;
    return coversDisc || coversLabel;
  });
}
