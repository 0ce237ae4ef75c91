import type { Direction } from './view';

/** A fling travels its release velocity times this duration. */
export const INERTIA_TIME_CONSTANT_MS = 300;

const MIN_REMAINING_DEGREES = 0.1;

/** Returns the part of the `remaining` rotation that exponential decay covers in `elapsedMs`. */
export function getInertiaStep(remaining: Direction, elapsedMs: number): Direction {
  if (Math.hypot(remaining.yaw, remaining.pitch) < MIN_REMAINING_DEGREES) return remaining;
  const fraction = 1 - Math.exp(-elapsedMs / INERTIA_TIME_CONSTANT_MS);
  return { yaw: remaining.yaw * fraction, pitch: remaining.pitch * fraction };
}
