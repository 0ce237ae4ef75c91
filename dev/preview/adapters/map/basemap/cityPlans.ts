/**
 * Schematic city plans. Bishkek's named streets and parks are from OpenStreetMap (ODbL),
 * straightened to one grid. All other streets, and the buildings, are only texture.
 */
import type { Coordinates } from '@/geo/coordinates';
import bishkekParks from './bishkekParks.json';
import bishkekStreets from './bishkekStreets.json';
import cities from './cities.json';
import { getArea, projectToFrame, type Area, type Range } from './cityFrame';

const BLOCK_METERS = 170;

type City = (typeof cities)[number];
export type Name = Record<string, string>;

export interface Street {
  name: Name;
  roadClass: string;
  /** The axis that the street runs along. */
  axis: 'x' | 'y';
  /** Its position on the other axis. */
  offset: number;
  extent: Range;
}

export interface CityPlan {
  city: City;
  streets: Street[];
  parks: (Area & { name: Name })[];
  /** The extents of the blocks on each axis. */
  blocks: { x: Range[]; y: Range[] };
}

function createStreet(origin: Coordinates, source: (typeof bishkekStreets)[number]): Street {
  const start = projectToFrame(origin, source.start);
  const end = projectToFrame(origin, source.end);
  const isEastWest = Math.abs(end.x - start.x) > Math.abs(end.y - start.y);
  const [axis, crossAxis] = isEastWest ? (['x', 'y'] as const) : (['y', 'x'] as const);
  const slope = (end[crossAxis] - start[crossAxis]) / (end[axis] - start[axis]);
  const offset = start[crossAxis] - slope * start[axis];
  return { ...source, axis, offset, extent: getArea([start, end])[axis] };
}

/** Divides the gaps between `streets`, out to `radius`, into blocks of about equal size. */
function createBlockRanges(streets: Street[], radius: number): Range[] {
  const edges = [-radius, ...streets.map(street => street.offset), radius].sort((a, b) => a - b);
  return edges.slice(1).flatMap((end, edgeIndex) => {
    const start = edges[edgeIndex] ?? end;
    const blockCount = Math.max(1, Math.round((end - start) / BLOCK_METERS));
    const size = (end - start) / blockCount;
    return Array.from({ length: blockCount }, (_, index): Range => {
      return [start + index * size, start + (index + 1) * size];
    });
  });
}

function createPlan(city: City): CityPlan {
  const { center, radiusMeters } = city;
  const isBishkek = city.name.en === 'Bishkek';
  const streets = (isBishkek ? bishkekStreets : []).map(street => createStreet(center, street));
  const parks = (isBishkek ? bishkekParks : []).map(({ name, start, end }) => ({
    name,
    ...getArea([projectToFrame(center, start), projectToFrame(center, end)]),
  }));
  const northSouthStreets = streets.filter(street => street.axis === 'y');
  const eastWestStreets = streets.filter(street => street.axis === 'x');
  const blocks = {
    x: createBlockRanges(northSouthStreets, radiusMeters),
    y: createBlockRanges(eastWestStreets, radiusMeters),
  };
  return { city, streets, parks, blocks };
}

export const cityPlans = cities.map(createPlan);
