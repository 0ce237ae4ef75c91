import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import type { Event, EventSummary } from '@/api/generated/types.gen';
import { createText, createVenueSummary } from './venues';

/** Returns a free two-hour concert, by default on Saturday 16 January 2027 at 10:00 in Bishkek. */
export function createEventSummary(
  title: string,
  overrides: Partial<EventSummary> = {},
): EventSummary {
  const { id: venueId, name, region, lat, lon } = createVenueSummary();
  const startsAt = overrides.startsAt ?? '2027-01-16T04:00:00Z';
  return {
    id: randomUUID(),
    venueId,
    title: createText(title),
    category: 'concert',
    startsAt,
    endsAt: addHours(startsAt, 2).toISOString(),
    isFree: true,
    priceKgs: null,
    posterKey: null,
    status: 'published',
    venue: { id: venueId, name, region, lat, lon },
    distanceKm: null,
    ...overrides,
  };
}

/** Returns an exhibition from 1 December 2026 to 28 February 2027. */
export function createExhibition(title: string): EventSummary {
  return createEventSummary(title, {
    category: 'exhibition',
    startsAt: '2026-12-01T10:00:00+06:00',
    endsAt: '2027-02-28T18:00:00+06:00',
  });
}

export function createEvent(overrides: Partial<Event> = {}): Event {
  const summary = createEventSummary('Komuz Evening');
  return {
    ...summary,
    venue: {
      ...summary.venue,
      type: 'museum',
      address: createText('Ala-Too Square'),
      coverKey: null,
    },
    description: createText('Melodies from every region.'),
    ticketUrl: null,
    ageLimit: null,
    ...overrides,
  };
}
