import type { DeviceMotionAdapter, DeviceRotation } from '@/adapters/deviceMotion';

export interface MemoryDeviceMotion extends DeviceMotionAdapter {
  emitRotation: (rotation: DeviceRotation) => void;
  isRunning: () => boolean;
}

export function createMemoryDeviceMotion(): MemoryDeviceMotion {
  const listeners = new Set<(rotation: DeviceRotation) => void>();
  return {
    isAvailable: async () => true,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitRotation: rotation => listeners.forEach(listener => listener(rotation)),
    isRunning: () => listeners.size > 0,
  };
}
