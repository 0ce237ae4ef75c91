import { mapColors } from '@/theme/mapStyle';
import { getTint } from '@/theme/tokens';
import type { Viewport } from '../viewport';
import { alignToFrame, getPixelsPerMeter, getVisibleArea, type Area } from './cityFrame';
import type { CityPlan, Street } from './cityPlans';
import { drawBlocks } from './drawBlocks';

/** In drawing order. */
const roadStyles = [
  { roadClass: 'boulevard', color: mapColors.park, widthMeters: 64 },
  { roadClass: 'localRoad', color: mapColors.localRoad, widthMeters: 13 },
  { roadClass: 'arterial', color: mapColors.arterial, widthMeters: 17 },
  { roadClass: 'highway', color: mapColors.highway, widthMeters: 25 },
];

function drawPark(context: CanvasRenderingContext2D, park: Area): void {
  const [[left, right], [top, bottom]] = [park.x, park.y];
  context.beginPath();
  context.roundRect(left, top, right - left, bottom - top, 20);
  context.fillStyle = mapColors.park;
  context.fill();

  const footpaths = new Path2D(
    `M${left},${top}L${right},${bottom}M${right},${top}L${left},${bottom}`,
  );
  context.strokeStyle = getTint('green', 0.08);
  context.lineWidth = 5;
  context.stroke(footpaths);
  context.beginPath();
  context.arc((left + right) / 2, (top + bottom) / 2, (right - left) / 8, 0, 2 * Math.PI);
  context.fill();
  context.stroke();
}

function formatStreetPath({ axis, offset, extent: [min, max] }: Street): string {
  return axis === 'x' ? `M${min},${offset}H${max}` : `M${offset},${min}V${max}`;
}

export function drawCity(
  context: CanvasRenderingContext2D,
  viewport: Viewport,
  plan: CityPlan,
): void {
  const origin = plan.city.center;
  const pixelsPerMeter = getPixelsPerMeter(origin, viewport.zoom);
  context.save();
  alignToFrame(context, origin, viewport);
  context.scale(pixelsPerMeter, pixelsPerMeter);

  drawBlocks(context, plan, getVisibleArea(origin, viewport), pixelsPerMeter);
  plan.parks.forEach(park => drawPark(context, park));
  for (const { roadClass, color, widthMeters } of roadStyles) {
    const streets = plan.streets.filter(street => street.roadClass === roadClass);
    context.strokeStyle = color;
    context.lineWidth = Math.max(widthMeters, 1 / pixelsPerMeter);
    context.stroke(new Path2D(streets.map(formatStreetPath).join('')));
  }
  context.restore();
}
