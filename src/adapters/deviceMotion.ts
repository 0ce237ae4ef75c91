/**
 * The phone's attitude as intrinsic Z-X'-Y'' Euler angles in degrees, as the W3C Device
 * Orientation specification defines them. An angle is null when no sensor measures it.
 */
export interface DeviceRotation {
  alpha: number | null;
  beta: number | null;
  gamma: number | null;
}

export interface DeviceMotionAdapter {
  isAvailable: () => Promise<boolean>;
  /** Runs the sensors until the returned function is called. */
  subscribe: (listener: (rotation: DeviceRotation) => void) => () => void;
}
