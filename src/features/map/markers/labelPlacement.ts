import type { MapPoint } from '@/adapters/map';
import { toRadians } from '@/geo/angles';
import type { Size } from '@/geo/camera';
import { getWorldSize } from '@/geo/mercator';

/** Two lines of text. */
export const MAX_LABEL_SIZE: Size = { width: 116, height: 32 };

const MIN_LABEL_ZOOM = 15;
const DISC_RADIUS = 18;
const CHARACTER_WIDTH = 6.2;
const LABEL_PADDING = 12;

/** In degrees of latitude: the farthest that a label and its neighbor's disc reach at any zoom. */
const BAND_HEIGHT =
  ((MAX_LABEL_SIZE.height + 2 * DISC_RADIUS) * 360) / getWorldSize(MIN_LABEL_ZOOM);

type LatitudeBands<Point> = ReadonlyMap<number, readonly Point[]>;

interface MarkerScene<Point> {
  bands: LatitudeBands<Point>;
  zoom: number;
  getLabel: (point: Point) => string;
}

function getBandIndex({ lat }: MapPoint): number {
  return Math.floor(lat / BAND_HEIGHT);
}

/** Groups `points`, so that a label is compared with two bands instead of the whole catalog. */
export function groupByLatitude<Point extends MapPoint>(
  points: readonly Point[],
): LatitudeBands<Point> {
  const bands = new Map<number, Point[]>();
  for (const point of points) {
    const bandIndex = getBandIndex(point);
    const band = bands.get(bandIndex);
    if (band) band.push(point);
    else bands.set(bandIndex, [point]);
  }
  return bands;
}

function estimateLabelSize(label: string): Size {
  const width = label.length * CHARACTER_WIDTH + LABEL_PADDING;
  return width < MAX_LABEL_SIZE.width
    ? { width, height: MAX_LABEL_SIZE.height / 2 }
    : MAX_LABEL_SIZE;
}

/** Whether a label under `point` would cover no other marker. Of two labels, the lower wins. */
export function doesLabelFit<Point extends MapPoint>(
  point: Point,
  { bands, zoom, getLabel }: MarkerScene<Point>,
): boolean {
  if (zoom < MIN_LABEL_ZOOM) return false;
  const { width, height } = estimateLabelSize(getLabel(point));
  const dpPerLonDegree = getWorldSize(zoom) / 360;
  const dpPerLatDegree = dpPerLonDegree / Math.cos(toRadians(point.lat));
  const bandIndex = getBandIndex(point);
  const neighbors = [...(bands.get(bandIndex) ?? []), ...(bands.get(bandIndex - 1) ?? [])];

  return !neighbors.some(neighbor => {
    const offsetY = (point.lat - neighbor.lat) * dpPerLatDegree;
    if (offsetY < 0 || offsetY > height + 2 * DISC_RADIUS || neighbor === point) return false;
    const gap = Math.abs(neighbor.lon - point.lon) * dpPerLonDegree - width / 2;
    if (gap > MAX_LABEL_SIZE.width / 2) return false;
    const coversLabel = offsetY < height && gap < estimateLabelSize(getLabel(neighbor)).width / 2;
    return gap < DISC_RADIUS || coversLabel;
  });
}
