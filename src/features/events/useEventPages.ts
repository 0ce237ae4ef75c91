import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { listEventsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { EventSummary, ListEventsData } from '@/api/generated/types.gen';
import { cursorPaging, flattenPages } from '@/api/paging';

export type EventPages = UseInfiniteQueryResult<EventSummary[], unknown>;

/** Keeps the previous events while `query` changes. */
export function useEventPages(query: ListEventsData['query']): EventPages {
  return useInfiniteQuery({
    ...listEventsInfiniteOptions({ query }),
    ...cursorPaging,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}
