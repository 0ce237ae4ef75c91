import type { VenueType } from '@/api/generated/types.gen';

export interface RingSegment {
  type: VenueType;
  /** Fractions of the whole ring. */
  start: number;
  length: number;
}

/** Divides a ring among the types of `venues` by count, in an order that ignores the input's. */
export function getRingSegments(venues: readonly { type: VenueType }[]): RingSegment[] {
  const counts = new Map<VenueType, number>();
  for (const { type } of venues) counts.set(type, (counts.get(type) ?? 0) + 1);

  let start = 0;
  return [...counts.keys()].sort().map(type => {
    const segment = { type, start, length: (counts.get(type) ?? 0) / venues.length };
    start += segment.length;
    return segment;
  });
}
