import { useRef, type DOMAttributes, type MouseEvent } from 'react';
import type { Pixel } from '@/geo/mercator';
import type { CameraUpdate } from './useAnimatedCamera';
import { panCamera, zoomCamera } from './viewport';

const DRAG_THRESHOLD = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 240;

function getOffsetFromMiddle({ currentTarget, clientX, clientY }: MouseEvent): Pixel {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
}

function getDistance(first: Pixel, second: Pixel): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the handlers that turn a drag into a pan, and a pinch or the wheel into a zoom. */
export function useMapGestures(
  moveCamera: (update: CameraUpdate) => void,
): DOMAttributes<HTMLDivElement> {
  const pointersRef = useRef(new Map<number, Pixel>());

  return {
    onPointerDown: event => pointersRef.current.set(event.pointerId, getOffsetFromMiddle(event)),
    onPointerUp: event => pointersRef.current.delete(event.pointerId),
    onPointerCancel: event => pointersRef.current.delete(event.pointerId),
    onPointerMove: event => {
      const { currentTarget, pointerId } = event;
      const pointers = pointersRef.current;
      const previous = pointers.get(pointerId);
      if (!previous) return;
      const current = getOffsetFromMiddle(event);
      const isDragging = currentTarget.hasPointerCapture(pointerId);
      if (!isDragging && getDistance(previous, current) < DRAG_THRESHOLD) return;

      // With the pointer captured, the end of a drag is no click on a marker or on the canvas.
      currentTarget.setPointerCapture(pointerId);
      pointers.set(pointerId, current);
      const [, other] = [...pointers].find(([id]) => id !== pointerId) ?? [];
      if (other) {
        const zoomDelta = Math.log2(getDistance(current, other) / getDistance(previous, other));
        moveCamera(camera => zoomCamera(camera, zoomDelta, other));
      } else {
        const offset = { x: current.x - previous.x, y: current.y - previous.y };
        moveCamera(camera => panCamera(camera, offset));
      }
    },
    onWheel: event => {
      const focus = getOffsetFromMiddle(event);
      moveCamera(camera => zoomCamera(camera, -event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL, focus));
    },
  };
}
