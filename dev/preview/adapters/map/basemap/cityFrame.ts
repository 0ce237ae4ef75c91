/** A city's frame has its origin at the center, meters as units, and axes along its streets. */
import { toRadians } from '@/geo/angles';
import type { Coordinates } from '@/geo/coordinates';
import { getWorldSize, projectToPixel, type Pixel } from '@/geo/mercator';
import { projectToScreen, unprojectFromScreen, type Viewport } from '../viewport';

const EQUATOR_METERS = 40_075_017;
/** Bishkek's street grid is turned this far clockwise from north. */
const GRID_ROTATION_DEGREES = 3.2;

export type Range = [min: number, max: number];

export interface Area {
  x: Range;
  y: Range;
}

export function getPixelsPerMeter(origin: Coordinates, zoom: number): number {
  return getWorldSize(zoom) / (EQUATOR_METERS * Math.cos(toRadians(origin.lat)));
}

export function projectToFrame(origin: Coordinates, position: Coordinates): Pixel {
  const originPixel = projectToPixel(origin, 0);
  const { x, y } = projectToPixel(position, 0);
  return new DOMMatrix()
    .rotate(-GRID_ROTATION_DEGREES)
    .scale(1 / getPixelsPerMeter(origin, 0))
    .transformPoint({ x: x - originPixel.x, y: y - originPixel.y });
}

export function getArea(corners: Pixel[]): Area {
  const xValues = corners.map(corner => corner.x);
  const yValues = corners.map(corner => corner.y);
  return {
    x: [Math.min(...xValues), Math.max(...xValues)],
    y: [Math.min(...yValues), Math.max(...yValues)],
  };
}

export function getVisibleArea(origin: Coordinates, viewport: Viewport): Area {
  const corners = [0, viewport.width].flatMap(x => [0, viewport.height].map(y => ({ x, y })));
  return getArea(
    corners.map(corner => projectToFrame(origin, unprojectFromScreen(viewport, corner))),
  );
}

/** Moves and turns `context` to the frame at `origin`, leaving its unit a screen pixel. */
export function alignToFrame(
  context: CanvasRenderingContext2D,
  origin: Coordinates,
  viewport: Viewport,
): void {
  const { x, y } = projectToScreen(viewport, origin);
  context.translate(x, y);
  context.rotate(toRadians(GRID_ROTATION_DEGREES));
}
