import { randomUUID } from 'node:crypto';
import type { Article } from '@/api/generated/types.gen';
import { createText } from './venues';

/** Returns a UNESCO article without images or a venue. It also serves as a list item. */
export function createArticle(title: string, overrides: Partial<Article> = {}): Article {
  return {
    id: randomUUID(),
    section: 'unesco',
    title: createText(title),
    topic: createText(''),
    year: null,
    region: null,
    venueId: null,
    lead: createText('A sacred mountain'),
    coverKey: null,
    body: createText('A sacred mountain\n\nPilgrims have climbed it for centuries.'),
    imageKeys: [],
    venue: null,
    ...overrides,
  };
}
