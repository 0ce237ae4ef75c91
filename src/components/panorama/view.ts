import { toDegrees, toRadians, wrapDegrees } from '@/geo/angles';

/** Degrees. Yaw is 0 at the panorama's center column and grows to the right; pitch grows upward. */
export interface Direction {
  yaw: number;
  pitch: number;
}

export interface PanoramaView extends Direction {
  /** Degrees across the viewport's longer side. */
  fieldOfView: number;
}

export interface Viewport {
  width: number;
  height: number;
}

/** In dp from the viewport's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

const MAX_PITCH = 90;
const MIN_FIELD_OF_VIEW = 35;
const INITIAL_FIELD_OF_VIEW = 100;
const MAX_FIELD_OF_VIEW = 120;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function createInitialView(yaw: number): PanoramaView {
  return { yaw: wrapDegrees(yaw), pitch: 0, fieldOfView: INITIAL_FIELD_OF_VIEW };
}

export function rotateView(view: PanoramaView, rotation: Direction): PanoramaView {
  return {
    ...view,
    yaw: wrapDegrees(view.yaw + rotation.yaw),
    pitch: clamp(view.pitch + rotation.pitch, -MAX_PITCH, MAX_PITCH),
  };
}

/** Magnifies the picture by `scale`, within the zoom limits. */
export function zoomView(view: PanoramaView, scale: number): PanoramaView {
  const fieldOfView = 2 * toDegrees(Math.atan(Math.tan(toRadians(view.fieldOfView / 2)) / scale));
  return { ...view, fieldOfView: clamp(fieldOfView, MIN_FIELD_OF_VIEW, MAX_FIELD_OF_VIEW) };
}

/** Returns the distance from the eye to the picture plane, in dp. */
export function getFocalLength(view: PanoramaView, { width, height }: Viewport): number {
  return Math.max(width, height) / 2 / Math.tan(toRadians(view.fieldOfView / 2));
}

/** Returns the rotation that moves the picture's center by `offset`, following the finger. */
export function getDragRotation(
  view: PanoramaView,
  viewport: Viewport,
  offset: ScreenPoint,
): Direction {
  const focalLength = getFocalLength(view, viewport);
  return { yaw: toDegrees(-offset.x / focalLength), pitch: toDegrees(offset.y / focalLength) };
}
