import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Camera } from '@/geo/camera';
import { motion } from '@/theme/tokens';
import { panCamera } from './viewport';

export type CameraUpdate = (camera: Camera) => Camera;

function interpolateCamera(start: Camera, end: Camera, progress: number): Camera {
  const interpolate = (from: number, to: number): number => from + (to - from) * progress;
  return {
    center: {
      lat: interpolate(start.center.lat, end.center.lat),
      lon: interpolate(start.center.lon, end.center.lon),
    },
    zoom: interpolate(start.zoom, end.zoom),
  };
}

/**
 * Returns the displayed camera and a function that moves it at once. It animates to each new
 * `target`, whose center stays `offsetY` dp below the map's middle, also when `offsetY` changes.
 */
export function useAnimatedCamera(
  target: Camera,
  offsetY: number,
): [Camera, (update: CameraUpdate) => void] {
  const [camera, setCamera] = useState(target);
  const frameRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  const startAnimation = useEffectEvent((end: Camera) => {
    const startTime = performance.now();
    function drawFrame(): void {
      const elapsed = (performance.now() - startTime) / motion.enterMs;
      if (isMotionReduced || elapsed >= 1) return setCamera(end);
      setCamera(interpolateCamera(camera, end, 1 - (1 - elapsed) ** 3));
      frameRef.current = requestAnimationFrame(drawFrame);
    }
    frameRef.current = requestAnimationFrame(drawFrame);
  });

  useEffect(() => {
    startAnimation(target);
    return () => cancelAnimationFrame(frameRef.current);
  }, [target]);

  function getDisplayedCamera(paddedCamera: Camera): Camera {
    return panCamera(paddedCamera, { x: 0, y: offsetY });
  }

  function moveCamera(update: CameraUpdate): void {
    cancelAnimationFrame(frameRef.current);
    setCamera(current => panCamera(update(getDisplayedCamera(current)), { x: 0, y: -offsetY }));
  }

  return [getDisplayedCamera(camera), moveCamera];
}
