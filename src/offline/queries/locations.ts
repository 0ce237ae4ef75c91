/** Decides which API responses are stored, and where. */
import type { OperationKey } from '@/api/operations';
import type { ItemReference, StorageKind } from '../storage/names';
import {
  CATALOG_NAME,
  getArticleListName,
  getEventListName,
  getUserListName,
  getVenueEventsName,
  getVenueReviewsName,
} from '../storage/names';

export interface ListLocation {
  name: string;
  kind: StorageKind;
  maxPageCount?: number;
}

/** These change a list's order, distances or page size, but not which records it has. */
const NON_FILTER_PARAMETERS = ['lat', 'lon', 'limit'];

const ITEM_KINDS: Partial<Record<OperationKey['_id'], ItemReference['kind']>> = {
  getVenue: 'venue',
  getEvent: 'event',
  getTour: 'tour',
  getArticle: 'article',
};

export function locateItem({ _id, path }: OperationKey): ItemReference | null {
  const kind = ITEM_KINDS[_id];
  return kind && path?.id ? { kind, id: path.id } : null;
}

function hasOnlyFilters({ query = {} }: OperationKey, ...names: string[]): boolean {
  const allowedNames = [...NON_FILTER_PARAMETERS, ...names];
  return Object.entries(query).every(
    ([name, value]) => value == null || allowedNames.includes(name),
  );
}

function locateEventList(key: OperationKey): ListLocation | null {
  const { venueId, startsInRange = 'all' } = key.query ?? {};
  if (typeof venueId === 'string') {
    const name = getVenueEventsName(venueId);
    return hasOnlyFilters(key, 'venueId') ? { name, kind: 'venue' } : null;
  }
  const name = getEventListName(String(startsInRange));
  return hasOnlyFilters(key, 'startsInRange') ? { name, kind: 'venue' } : null;
}

/** A filtered list is not stored, so that it can never be shown for other filters. */
export function locateList(key: OperationKey, userId: string | null): ListLocation | null {
  switch (key._id) {
    case 'listVenues':
      return { name: CATALOG_NAME, kind: 'venue' };
    case 'listEvents':
      return locateEventList(key);
    case 'listArticles': {
      const name = getArticleListName(String(key.query?.section ?? 'all'));
      return hasOnlyFilters(key, 'section') ? { name, kind: 'article' } : null;
    }
    case 'listVenueReviews': {
      const venueId = key.path?.id;
      return venueId
        ? { name: getVenueReviewsName(venueId), kind: 'venue', maxPageCount: 1 }
        : null;
    }
    case 'listFavorites':
    case 'listMyReviews':
    case 'getMyStatistics':
      if (userId === null || !hasOnlyFilters(key)) return null;
      return { name: getUserListName(userId, key._id), kind: 'venue' };
    default:
      return null;
  }
}
