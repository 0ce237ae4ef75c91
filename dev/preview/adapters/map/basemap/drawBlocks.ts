import { mapColors } from '@/theme/mapStyle';
import type { Area, Range } from './cityFrame';
import type { CityPlan } from './cityPlans';

const LOT_METERS = 62;
const SETBACK_METERS = 16;
const ROAD_METERS = 8;
/** Below this many pixels a meter, buildings are too small to see. */
const BUILDING_SCALE = 0.1;

/** Returns a repeatable pseudo-random number in [0, 1) for a position. */
function getNoise(x: number, y: number): number {
  return Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43758.5453) % 1;
}

function isOverlapping(first: Range, second: Range): boolean {
  return first[0] < second[1] && second[0] < first[1];
}

function splitIntoLots([min, max]: Range): { start: number; size: number }[] {
  const length = max - min - 2 * SETBACK_METERS;
  const lotCount = Math.round(length / LOT_METERS);
  const size = length / lotCount;
  return Array.from({ length: lotCount }, (_, index) => ({
    start: min + SETBACK_METERS + index * size,
    size,
  }));
}

function addBuildings(path: Path2D, block: Area): void {
  for (const column of splitIntoLots(block.x)) {
    for (const row of splitIntoLots(block.y)) {
      if (getNoise(column.start, row.start) < 0.14) continue;
      const width = column.size * (0.5 + 0.4 * getNoise(column.start + 1, row.start));
      const height = row.size * (0.45 + 0.45 * getNoise(column.start, row.start + 1));
      const x = column.start + (column.size - width) / 2;
      const y = row.start + (row.size - height) / 2;
      path.roundRect(x, y, width, height, 4);
    }
  }
}

/** Draws the blocks inside `visibleArea`, on a context whose unit is a meter. */
export function drawBlocks(
  context: CanvasRenderingContext2D,
  { blocks, city }: CityPlan,
  visibleArea: Area,
  pixelsPerMeter: number,
): void {
  const roads = new Path2D();
  const buildings = new Path2D();
  const rows = blocks.y.filter(range => isOverlapping(range, visibleArea.y));
  for (const x of blocks.x.filter(range => isOverlapping(range, visibleArea.x))) {
    for (const y of rows) {
      const cityEdge = city.radiusMeters * (0.75 + 0.25 * getNoise(x[0], y[0]));
      if (Math.hypot(x[0], y[0]) > cityEdge) continue;
      roads.rect(x[0], y[0], x[1] - x[0], y[1] - y[0]);
      if (pixelsPerMeter >= BUILDING_SCALE) addBuildings(buildings, { x, y });
    }
  }
  context.fillStyle = mapColors.building;
  context.fill(buildings);
  context.strokeStyle = mapColors.localRoad;
  context.lineWidth = Math.max(ROAD_METERS, 0.5 / pixelsPerMeter);
  context.stroke(roads);
}
