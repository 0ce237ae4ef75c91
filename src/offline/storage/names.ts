/** The names under which items and files are stored. */
import type { EntityType } from '@/api/invalidation';
import type { MediaSize } from '@/api/generated/types.gen';

export const OFFLINE_DIRECTORY = 'offline';

export interface ItemReference {
  kind: EntityType;
  id: string;
}

export const STORAGE_KINDS = ['tour', 'venue', 'article'] as const;

/** The category under which Settings counts a file. Events count as `venue`. */
export type StorageKind = (typeof STORAGE_KINDS)[number];

export interface MediaFile {
  key: string;
  size: MediaSize;
  kind: StorageKind;
}

const LIST_PREFIX = 'list-';
const USER_LIST_PREFIX = `${LIST_PREFIX}user-`;
const REVIEWS_PREFIX = 'reviews-';

export const CATALOG_NAME = `${LIST_PREFIX}catalog.json`;

export function getItemName({ kind, id }: ItemReference): string {
  return `${kind}-${encodeURIComponent(id)}.json`;
}

export function getMediaName({ key, size }: Omit<MediaFile, 'kind'>): string {
  return `${encodeURIComponent(key)}-${size}.jpg`;
}

export function getArticleListName(section: string): string {
  return `${LIST_PREFIX}articles-${section}.json`;
}

export function getEventListName(variant: string): string {
  return `${LIST_PREFIX}events-${variant}.json`;
}

export function getUserListName(userId: string, operationId: string): string {
  return `${USER_LIST_PREFIX}${userId}-${operationId}.json`;
}

export function getVenueEventsName(venueId: string): string {
  return `events-${encodeURIComponent(venueId)}.json`;
}

export function getVenueReviewsName(venueId: string): string {
  return `${REVIEWS_PREFIX}${encodeURIComponent(venueId)}.json`;
}

/** The lists behind the tabs are few, and are never evicted. */
export function isListName(name: string): boolean {
  return name.startsWith(LIST_PREFIX);
}

export function isVenueReviewsName(name: string): boolean {
  return name.startsWith(REVIEWS_PREFIX);
}

/** A venue's reviews count, because they include the user's own and omit blocked authors. */
export function isUserSpecificName(name: string): boolean {
  return name.startsWith(USER_LIST_PREFIX) || isVenueReviewsName(name);
}
