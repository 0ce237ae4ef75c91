import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import type { PanoramaCamera } from './camera';
import { INERTIA_TIME_CONSTANT_MS } from './inertia';
import { getDragRotation, type Viewport } from './view';

/** Less than a scroll view's touch slop, so a drag on the panorama never scrolls the form around it. */
const MIN_DRAG_DISTANCE = 2;

/** Drag with inertia, and pinch to zoom. Both run on the JavaScript thread, like the renderer. */
export function useCameraGesture(
  camera: PanoramaCamera,
  viewport: Viewport,
  onDragStart?: () => void,
): ComposedGesture {
  const isMotionReduced = useReducedMotion();
  return useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('panorama-pan')
      .runOnJS(true)
      .minDistance(MIN_DRAG_DISTANCE)
      .averageTouches(true)
      .onBegin(camera.stopAnimation)
      .onStart(() => onDragStart?.())
      .onChange(({ changeX, changeY }) => {
        camera.rotate(getDragRotation(camera.getView(), viewport, { x: changeX, y: changeY }));
      })
      .onEnd(({ velocityX, velocityY }, isCompleted) => {
        if (isMotionReduced || !isCompleted) return;
        const seconds = INERTIA_TIME_CONSTANT_MS / 1000;
        const offset = { x: velocityX * seconds, y: velocityY * seconds };
        camera.animateRotation(getDragRotation(camera.getView(), viewport, offset));
      });
    const pinch = Gesture.Pinch()
      .withTestId('panorama-pinch')
      .runOnJS(true)
      .onChange(({ scaleChange }) => camera.zoom(scaleChange));
    return Gesture.Simultaneous(pan, pinch);
  }, [camera, viewport, isMotionReduced, onDragStart]);
}
