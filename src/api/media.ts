import { API_URL } from './config';
import type { MediaSize } from './generated/types.gen';

export function getMediaUrl(key: string, size: MediaSize): string {
  return `${API_URL}/media/${encodeURIComponent(key)}?size=${size}`;
}
