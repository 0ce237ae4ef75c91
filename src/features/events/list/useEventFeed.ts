import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { invalidateOperations } from '@/api/invalidation';
import { getBishkekDay } from '@/i18n/bishkekTime';
import { resolveDayRange } from '../filters/dayRange';
import { createEventQuery, type EventFilters } from '../filters/eventFilters';
import { useEventPages, type EventPages } from '../useEventPages';
import { createSchedule, type Schedule } from './schedule';
import { useSearchOrigin } from './useSearchOrigin';

/** Large enough that the stored first page is useful offline. */
const SCHEDULED_PAGE_SIZE = 50;

interface EventFeedState {
  scheduledPages: EventPages;
  ongoingPages: EventPages;
  schedule: Schedule;
  /** The filters that `schedule` reflects. They lag until the new events have loaded. */
  loadedFilters: EventFilters;
  isLoading: boolean;
  refetchEvents: () => Promise<void>;
}

/** Pages the ongoing events apart, so that hundreds of them don't delay the first day. */
export function useEventFeed(filters: EventFilters, now: Date): EventFeedState {
  const queryClient = useQueryClient();
  const today = getBishkekDay(now);
  const query = createEventQuery(filters, today, useSearchOrigin());
  const scheduledPages = useEventPages({
    ...query,
    startsInRange: true,
    limit: SCHEDULED_PAGE_SIZE,
  });
  const ongoingPages = useEventPages({ ...query, startsInRange: false });
  const refetchEvents = useCallback(
    () => invalidateOperations(queryClient, ['listEvents']),
    [queryClient],
  );

  // The default range is not part of the query key, so a new day wouldn't refetch by itself.
  const loadedDayRef = useRef(today);
  useEffect(() => {
    if (loadedDayRef.current !== today) void refetchEvents();
    loadedDayRef.current = today;
  }, [today, refetchEvents]);

  // Both lists appear together, so that the later one doesn't move a row under the finger.
  const isLoading = scheduledPages.isPending || ongoingPages.isPending;
  const firstDay = resolveDayRange(filters.dates, today).startDay;
  const { data: scheduledEvents, hasNextPage } = scheduledPages;
  const ongoingEvents = ongoingPages.data;
  const latestResult = useMemo(() => {
    const events = isLoading ? [] : [...(ongoingEvents ?? []), ...(scheduledEvents ?? [])];
    const schedule = createSchedule(events, { firstDay, now, hasNextPage });
    return { schedule, loadedFilters: filters };
  }, [isLoading, ongoingEvents, scheduledEvents, firstDay, now, hasNextPage, filters]);

  const [previousResult, setPreviousResult] = useState(latestResult);
  const isReloading = scheduledPages.isPlaceholderData || ongoingPages.isPlaceholderData;
  if (!isReloading && previousResult !== latestResult) setPreviousResult(latestResult);
  const result = isReloading ? previousResult : latestResult;

  return { ...result, scheduledPages, ongoingPages, isLoading, refetchEvents };
}
