import type { DeviceRotation } from '@/adapters/deviceMotion';
import type { Direction } from '@/components/panorama/view';
import { toDegrees, toRadians, wrapDegrees } from '@/geo/angles';

/** A phone at rest reports noise below this, which must not keep the renderer drawing. */
const MIN_ROTATION_DEGREES = 0.08;

/**
 * Returns where the back of the phone points, or null for an incomplete reading. The yaw's origin
 * is arbitrary, so only the difference between two readings is meaningful.
 */
export function getDeviceDirection({ alpha, beta, gamma }: DeviceRotation): Direction | null {
  if (alpha === null || beta === null || gamma === null) return null;
  if (Number.isNaN(alpha + beta + gamma)) return null;
  const [sinBeta, cosBeta] = [Math.sin(toRadians(beta)), Math.cos(toRadians(beta))];
  const [sinGamma, cosGamma] = [Math.sin(toRadians(gamma)), Math.cos(toRadians(gamma))];

  // The axes before the rotation by `alpha`: x is to the right, y is ahead and z is up.
  const back = { x: -sinGamma, y: sinBeta * cosGamma, z: -cosBeta * cosGamma };
  const rightEdge = { x: cosGamma, y: sinBeta * sinGamma };

  // The back of a flat phone has no heading, so the right edge supplies it as the phone flattens.
  const edgeWeight = back.z ** 2;
  const heading = Math.atan2(back.x - rightEdge.y * edgeWeight, back.y + rightEdge.x * edgeWeight);
  return { yaw: wrapDegrees(toDegrees(heading) - alpha), pitch: toDegrees(Math.asin(back.z)) };
}

/** Returns the shortest rotation from `previous` to `current`, or null when it is sensor noise. */
export function getDeviceRotationDelta(previous: Direction, current: Direction): Direction | null {
  const yaw = wrapDegrees(current.yaw - previous.yaw);
  const pitch = current.pitch - previous.pitch;
  return Math.hypot(yaw, pitch) < MIN_ROTATION_DEGREES ? null : { yaw, pitch };
}
