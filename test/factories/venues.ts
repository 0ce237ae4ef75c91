import { randomUUID } from 'node:crypto';
import type { LocalizedText, Venue, VenueSummary } from '@/api/generated/types.gen';

/** Returns `text` in all three languages, so that no screen marks it as untranslated. */
export function createText(text: string): LocalizedText {
  return { ru: text, ky: text, en: text };
}

/** Returns a museum in central Bishkek with no reviews, cover or tour. */
export function createVenueSummary(overrides: Partial<VenueSummary> = {}): VenueSummary {
  return {
    id: randomUUID(),
    name: { ru: 'Исторический музей', ky: 'Тарых музейи', en: 'History Museum' },
    type: 'museum',
    region: 'bishkek',
    lat: 42.8777,
    lon: 74.6038,
    coverKey: null,
    ratingAvg: 0,
    reviewCount: 0,
    hasTour: false,
    ...overrides,
  };
}

export function createVenue(overrides: Partial<Venue> = {}): Venue {
  return {
    ...createVenueSummary(),
    description: createText('Exhibits from the Bronze Age to the present.'),
    address: createText('Ala-Too Square'),
    hours: createText('10:00–18:00'),
    phone: null,
    website: null,
    photoKeys: [],
    tourId: null,
    status: 'published',
    ratingCounts: [0, 0, 0, 0, 0],
    updatedAt: '2027-01-10T06:00:00Z',
    ...overrides,
  };
}
