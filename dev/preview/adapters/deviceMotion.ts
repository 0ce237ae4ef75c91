import type { DeviceMotionAdapter } from '@/adapters/deviceMotion';

/** Reads the browser's orientation events, which Chromium's Sensors panel can emulate. */
export const previewDeviceMotion: DeviceMotionAdapter = {
  isAvailable: async () => 'DeviceOrientationEvent' in window,
  subscribe(listener) {
    window.addEventListener('deviceorientation', listener);
    return () => window.removeEventListener('deviceorientation', listener);
  },
};
