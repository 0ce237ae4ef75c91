import { createStore } from 'zustand/vanilla';
import { getInertiaStep } from './inertia';
import { createInitialView, rotateView, zoomView, type Direction, type PanoramaView } from './view';

/** Holds the view outside React, so that turning it renders no component. */
export interface PanoramaCamera {
  getView: () => PanoramaView;
  subscribe: (listener: (view: PanoramaView) => void) => () => void;
  /** Levels the view, turns it to `yaw` and restores the initial zoom. */
  resetView: (yaw: number) => void;
  rotate: (rotation: Direction) => void;
  /** Decelerates through `rotation`, in addition to a rotation in progress. */
  animateRotation: (rotation: Direction) => void;
  stopAnimation: () => void;
  zoom: (scale: number) => void;
}

const NO_ROTATION: Direction = { yaw: 0, pitch: 0 };

export function createPanoramaCamera(): PanoramaCamera {
  const store = createStore(() => createInitialView(0));
  let remaining = NO_ROTATION;
  let frameId: number | null = null;

  function rotate(rotation: Direction): void {
    store.setState(view => rotateView(view, rotation));
  }

  function requestInertiaFrame(): void {
    const requestedAt = performance.now();
    frameId = requestAnimationFrame(() => {
      const step = getInertiaStep(remaining, performance.now() - requestedAt);
      remaining = { yaw: remaining.yaw - step.yaw, pitch: remaining.pitch - step.pitch };
      if (remaining.yaw === 0 && remaining.pitch === 0) frameId = null;
      else requestInertiaFrame();
      rotate(step);
    });
  }

  function stopAnimation(): void {
    if (frameId !== null) cancelAnimationFrame(frameId);
    frameId = null;
    remaining = NO_ROTATION;
  }

  return {
    getView: store.getState,
    subscribe: store.subscribe,
    resetView(yaw) {
      stopAnimation();
      store.setState(createInitialView(yaw));
    },
    rotate,
    animateRotation({ yaw, pitch }) {
      remaining = { yaw: remaining.yaw + yaw, pitch: remaining.pitch + pitch };
      if (frameId === null) requestInertiaFrame();
    },
    stopAnimation,
    zoom: scale => store.setState(view => zoomView(view, scale)),
  };
}
