import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAdapters } from '@/adapters/context';
import type { PanoramaCamera } from '@/components/panorama/camera';
import type { Direction } from '@/components/panorama/view';
import { getDeviceDirection, getDeviceRotationDelta } from './deviceDirection';

export interface Gyroscope {
  /** False until the phone has delivered a complete reading. */
  isSupported: boolean;
  isOn: boolean;
  setIsOn: (isOn: boolean) => void;
}

/** Adds each change of the phone's attitude to the view, so dragging and turning combine. */
export function useGyroscope(camera: PanoramaCamera, isPaused: boolean): Gyroscope {
  const { deviceMotion } = useAdapters();
  const [isOn, setIsOn] = useState(!useReducedMotion());
  const [isAvailable, setIsAvailable] = useState(false);
  const [isSupported, setIsSupported] = useState(false);
  const shouldListen = isAvailable && !isPaused && (isOn || !isSupported);

  useEffect(() => {
    deviceMotion.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [deviceMotion]);

  useEffect(() => {
    if (!shouldListen) return undefined;
    let previous: Direction | null = null;
    return deviceMotion.subscribe(rotation => {
      const current = getDeviceDirection(rotation);
      if (!current) return;
      if (!previous) {
        previous = current;
        setIsSupported(true);
      }
      const delta = getDeviceRotationDelta(previous, current);
      if (!delta || !isOn) return;
      previous = current;
      camera.rotate(delta);
    });
  }, [camera, deviceMotion, isOn, shouldListen]);

  return { isSupported, isOn, setIsOn };
}
