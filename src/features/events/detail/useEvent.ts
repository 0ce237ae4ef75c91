import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isNotFoundError } from '@/api/errors';
import { getEventOptions } from '@/api/generated/@tanstack/react-query.gen';
import type {
  Event,
  EventPage,
  EventSummary,
  EventVenue,
  EventVenueSummary,
} from '@/api/generated/types.gen';
import { getOperationKey } from '@/api/operations';
import { flattenPages } from '@/api/paging';

/** An event as a list knows it, with the remaining fields once its details have loaded. */
export interface KnownEvent
  extends
    Omit<EventSummary, 'distanceKm'>,
    Partial<Pick<Event, 'description' | 'ticketUrl' | 'ageLimit'>> {
  venue: EventVenueSummary & Partial<EventVenue>;
}

interface EventState {
  query: UseQueryResult<Event, unknown>;
  /** From a loaded list until the details load, and when they can't. Undefined once withdrawn. */
  event: KnownEvent | undefined;
}

function findListedEvent(queryClient: QueryClient, eventId: string): EventSummary | undefined {
  return queryClient
    .getQueriesData<InfiniteData<EventPage>>({
      type: 'active',
      predicate({ queryKey }) {
        const key = getOperationKey(queryKey);
        return key?._id === 'listEvents' && key._infinite === true;
      },
    })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(event => event.id === eventId);
}

export function useEvent(eventId: string): EventState {
  const queryClient = useQueryClient();
  const query = useQuery(getEventOptions({ path: { id: eventId } }));
  if (isNotFoundError(query.error)) return { query, event: undefined };
  return { query, event: query.data ?? findListedEvent(queryClient, eventId) };
}
