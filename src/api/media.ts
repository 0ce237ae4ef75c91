import { API_URL } from './config';

export type MediaSize = 'thumbnail' | 'preview' | 'full';

export function getMediaUrl(key: string, size: MediaSize): string {
  return `${API_URL}/media/${encodeURIComponent(key)}?size=${size}`;
}
