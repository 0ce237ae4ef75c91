import { clampZoom, type Camera, type Size } from '@/geo/camera';
import type { Coordinates } from '@/geo/coordinates';
import { projectToPixel, unprojectPixel, type Pixel } from '@/geo/mercator';

/** A camera whose center lies at the middle of an area of the given size. */
export type Viewport = Camera & Size;

export function projectToScreen(viewport: Viewport, position: Coordinates): Pixel {
  const center = projectToPixel(viewport.center, viewport.zoom);
  const { x, y } = projectToPixel(position, viewport.zoom);
  return { x: x - center.x + viewport.width / 2, y: y - center.y + viewport.height / 2 };
}

export function unprojectFromScreen(viewport: Viewport, { x, y }: Pixel): Coordinates {
  const center = projectToPixel(viewport.center, viewport.zoom);
  const pixel = { x: center.x + x - viewport.width / 2, y: center.y + y - viewport.height / 2 };
  return unprojectPixel(pixel, viewport.zoom);
}

/** Returns `camera` after its content moved by `offset` on screen. */
export function panCamera({ center, zoom }: Camera, offset: Pixel): Camera {
  const { x, y } = projectToPixel(center, zoom);
  return { center: unprojectPixel({ x: x - offset.x, y: y - offset.y }, zoom), zoom };
}

/** Zooms by `zoomDelta` levels. `focus`, measured from the map's middle, stays in place. */
export function zoomCamera(camera: Camera, zoomDelta: number, focus: Pixel): Camera {
  const { center } = panCamera(camera, { x: -focus.x, y: -focus.y });
  return panCamera({ center, zoom: clampZoom(camera.zoom + zoomDelta) }, focus);
}
