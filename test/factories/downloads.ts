import { createDownloadPlan, type DownloadTarget } from '@/offline/downloads/plan';

/** A bundle of one venue, `v1`, with a photo of `byteCount` bytes for each of `photoKeys`. */
export function createBundle(photoKeys: string[], byteCount = 1000) {
  return {
    venues: [{ id: 'v1', name: { ru: 'Таш-Рабат', ky: 'Таш-Рабат', en: 'Tash Rabat' }, photoKeys }],
    tours: [],
    articles: [],
    files: photoKeys.map(key => ({ key, size: 'preview', kind: 'venue', byteCount })),
  };
}

export function createPlan(photoKeys: string[], target: DownloadTarget = { region: 'naryn' }) {
  return createDownloadPlan(target, createBundle(photoKeys), Date.now());
}
