import { createDownloadPlan, type DownloadTarget } from '@/offline/downloads/plan';
import { createVenue } from './venues';

/** A bundle of one venue, `v1`, with a photo of `byteCount` bytes for each of `photoKeys`. */
export function createBundle(photoKeys: string[], byteCount = 1000) {
  return {
    venues: [createVenue({ id: 'v1', photoKeys })],
    tours: [],
    articles: [],
    files: photoKeys.map(key => ({ key, size: 'preview', kind: 'venue', byteCount })),
  };
}

export function createPlan(photoKeys: string[], target: DownloadTarget = { region: 'naryn' }) {
  return createDownloadPlan(target, createBundle(photoKeys), Date.now());
}
