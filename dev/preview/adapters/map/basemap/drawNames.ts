import type { Coordinates } from '@/geo/coordinates';
import type { Pixel } from '@/geo/mercator';
import { mapColors } from '@/theme/mapStyle';
import { fontFamilies } from '@/theme/tokens';
import { projectToScreen, type Viewport } from '../viewport';
import { alignToFrame, getPixelsPerMeter } from './cityFrame';
import type { CityPlan, Name, Street } from './cityPlans';

/** A street's name repeats at this interval, in pixels. */
const NAME_INTERVAL = 520;
const MINOR_NAME_ZOOM = 14.5;
const LOCAL_NAME_ZOOM = 16;

function drawName(context: CanvasRenderingContext2D, text = '', pixel: Pixel, angle = 0): void {
  context.save();
  context.translate(pixel.x, pixel.y);
  context.rotate(angle);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineJoin = 'round';
  context.lineWidth = 3;
  context.strokeStyle = mapColors.land;
  context.strokeText(text, 0, 0);
  context.fillStyle = mapColors.label;
  context.fillText(text, 0, 0);
  context.restore();
}

export function drawPlaceName(
  context: CanvasRenderingContext2D,
  viewport: Viewport,
  { name, center }: { name: Name; center: Coordinates },
  language: string,
): void {
  const { x, y } = projectToScreen(viewport, center);
  context.font = `13px ${fontFamilies.sansMedium}`;
  // Above the center, where a city's cluster marker lies.
  drawName(context, name[language], { x, y: y - 36 });
}

function isNamed({ roadClass }: Street, zoom: number): boolean {
  if (roadClass === 'highway') return true;
  return zoom >= (roadClass === 'arterial' ? MINOR_NAME_ZOOM : LOCAL_NAME_ZOOM);
}

export function drawStreetNames(
  context: CanvasRenderingContext2D,
  viewport: Viewport,
  { city, streets, parks }: CityPlan,
  language: string,
): void {
  const scale = getPixelsPerMeter(city.center, viewport.zoom);
  context.save();
  alignToFrame(context, city.center, viewport);
  context.font = `11px ${fontFamilies.sans}`;

  for (const street of streets.filter(candidate => isNamed(candidate, viewport.zoom))) {
    const offset = street.offset * scale;
    const [min, max] = street.extent;
    const phase = street.axis === 'x' ? -110 : 170;
    const first = Math.ceil((min * scale) / NAME_INTERVAL) * NAME_INTERVAL + phase;
    for (let distance = first; distance < max * scale; distance += NAME_INTERVAL) {
      const name = street.name[language];
      if (street.axis === 'x') drawName(context, name, { x: distance, y: offset });
      else drawName(context, name, { x: offset, y: distance }, -Math.PI / 2);
    }
  }
  for (const { name, x, y } of parks) {
    const position = { x: ((x[0] + x[1]) / 2) * scale, y: ((y[0] + y[1]) / 2) * scale };
    if (viewport.zoom >= LOCAL_NAME_ZOOM) drawName(context, name[language], position);
  }
  context.restore();
}
