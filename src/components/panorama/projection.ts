import { toRadians } from '@/geo/angles';
import {
  getFocalLength,
  type Direction,
  type PanoramaView,
  type ScreenPoint,
  type Viewport,
} from './view';

/** Returns where `direction` appears, or null when it is behind the viewer. */
export function projectDirection(
  direction: Direction,
  view: PanoramaView,
  viewport: Viewport,
): ScreenPoint | null {
  const relativeYaw = toRadians(direction.yaw - view.yaw);
  const pitch = toRadians(direction.pitch);
  const viewPitch = toRadians(view.pitch);

  const levelDepth = Math.cos(pitch) * Math.cos(relativeYaw);
  const right = Math.cos(pitch) * Math.sin(relativeYaw);
  const up = Math.sin(pitch) * Math.cos(viewPitch) - levelDepth * Math.sin(viewPitch);
  const depth = Math.sin(pitch) * Math.sin(viewPitch) + levelDepth * Math.cos(viewPitch);
  if (depth <= 0) return null;

  const scale = getFocalLength(view, viewport) / depth;
  return { x: viewport.width / 2 + right * scale, y: viewport.height / 2 - up * scale };
}

/** Whether `point` lies inside `viewport` extended by `margin` on every side. */
export function isInViewport(
  point: ScreenPoint | null,
  viewport: Viewport,
  margin: number,
): boolean {
  return (
    point !== null &&
    Math.abs(point.x - viewport.width / 2) <= viewport.width / 2 + margin &&
    Math.abs(point.y - viewport.height / 2) <= viewport.height / 2 + margin
  );
}
