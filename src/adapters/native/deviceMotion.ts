import { DeviceMotion } from 'expo-sensors';
import { toDegrees } from '@/geo/angles';
import type { DeviceMotionAdapter } from '../deviceMotion';

/** Android emits on a frame only when more than this has passed, so 16 would skip 60 Hz frames. */
const UPDATE_INTERVAL_MS = 15;

/**
 * Both platforms report Z-X'-Y'' angles in radians, and neither needs a permission for them:
 * the module's permission request is for the step counter.
 */
export const nativeDeviceMotion: DeviceMotionAdapter = {
  isAvailable: () => DeviceMotion.isAvailableAsync(),
  subscribe(listener) {
    let initialTimestamp: number | undefined;
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = DeviceMotion.addListener(({ rotation }) => {
      // Until its rotation sensor reports, Android omits `rotation` or repeats the last value of
      // the previous subscription.
      if (!rotation) return;
      initialTimestamp ??= rotation.timestamp;
      if (rotation.timestamp === initialTimestamp) return;
      listener({
        alpha: toDegrees(rotation.alpha),
        beta: toDegrees(rotation.beta),
        gamma: toDegrees(rotation.gamma),
      });
    });
    return () => subscription.remove();
  },
};
