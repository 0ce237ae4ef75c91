import type { Pixel } from '@/geo/mercator';
import { mapColors } from '@/theme/mapStyle';
import { fontFamilies } from '@/theme/tokens';
import { projectToScreen, type Viewport } from '../viewport';
import { alignToFrame, getPixelsPerMeter } from './cityFrame';
import type { City, CityPlan, Street } from './cityPlans';

/** A street's name repeats at this interval, in pixels. */
const NAME_INTERVAL = 520;
const REGION_ZOOM = 6.5;
const MINOR_NAME_ZOOM = 14.5;
const LOCAL_ROAD_NAME_ZOOM = 16;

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

export function drawCityName(
  context: CanvasRenderingContext2D,
  viewport: Viewport,
  city: City,
  language: string,
): void {
  if (viewport.zoom < city.nameZoom) return;
  const names: Record<string, string> = city.name;
  const { x, y } = projectToScreen(viewport, city.center);
  context.font = `13px ${fontFamilies.sansMedium}`;
  // Close up, the name clears the city's own cluster; from afar, that would misplace it.
  drawName(context, names[language], { x, y: viewport.zoom < REGION_ZOOM ? y : y - 36 });
}

function isNamed({ roadClass }: Street, zoom: number): boolean {
  if (roadClass === 'highway') return true;
  return zoom >= (roadClass === 'arterial' ? MINOR_NAME_ZOOM : LOCAL_ROAD_NAME_ZOOM);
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
    const isWideEnough = (x[1] - x[0]) * scale > context.measureText(name[language] ?? '').width;
    const position = { x: ((x[0] + x[1]) / 2) * scale, y: ((y[0] + y[1]) / 2) * scale + 8 };
    if (isWideEnough) drawName(context, name[language], position);
  }
  context.restore();
}
