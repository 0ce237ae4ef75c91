import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { PanoramaCamera } from './camera';
import type { PanoramaView } from './view';

/** Keeps `select(view)` in a shared value, for an animated style. `select` must be memoized. */
export function useCameraValue<Value>(
  camera: PanoramaCamera,
  select: (view: PanoramaView) => Value,
): SharedValue<Value> {
  const value = useSharedValue(select(camera.getView()));
  useEffect(() => {
    value.set(select(camera.getView()));
    return camera.subscribe(view => value.set(select(view)));
  }, [camera, select, value]);
  return value;
}
