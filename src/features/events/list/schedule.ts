import type { EventSummary } from '@/api/generated/types.gen';
import { getBishkekDay, type Day } from '@/i18n/bishkekTime';
import { hasEnded } from '../eventTime';

export type ScheduleRow =
  /** `eventCount` is null while the day may continue on a page that isn't loaded. */
  | { type: 'day'; key: string; day: Day; eventCount: number | null }
  | { type: 'featured' | 'event'; key: string; event: EventSummary; hasDivider: boolean };

export interface Schedule {
  /** The events that began before the first day. */
  ongoingEvents: EventSummary[];
  rows: ScheduleRow[];
}

interface ScheduleOptions {
  firstDay: Day;
  now: Date;
  hasNextPage: boolean;
}

function createDayRows(events: EventSummary[], hasNextPage: boolean): ScheduleRow[] {
  const eventsByDay = new Map<Day, EventSummary[]>();
  for (const event of events) {
    const day = getBishkekDay(event.startsAt);
    eventsByDay.set(day, [...(eventsByDay.get(day) ?? []), event]);
  }
  const featuredEvent = events[0]?.status === 'cancelled' ? undefined : events[0];

  return [...eventsByDay].flatMap(([day, dayEvents], dayIndex): ScheduleRow[] => {
    const isIncomplete = hasNextPage && dayIndex === eventsByDay.size - 1;
    return [
      { type: 'day', key: day, day, eventCount: isIncomplete ? null : dayEvents.length },
      ...dayEvents.map((event, index): ScheduleRow => ({
        type: event === featuredEvent ? 'featured' : 'event',
        key: event.id,
        event,
        hasDivider: index > 0 && dayEvents[index - 1] !== featuredEvent,
      })),
    ];
  });
}

/**
 * Groups `events`, which are in the server's order. They may be days old or predate midnight,
 * so what has ended and what is ongoing is decided again here.
 */
export function createSchedule(
  events: EventSummary[],
  { firstDay, now, hasNextPage }: ScheduleOptions,
): Schedule {
  // An event whose start moved between two requests arrives twice.
  const uniqueEvents = [...new Map(events.map(event => [event.id, event])).values()];
  const currentEvents = uniqueEvents.filter(event => !hasEnded(event, now));
  const isOngoing = (event: EventSummary): boolean => getBishkekDay(event.startsAt) < firstDay;
  return {
    ongoingEvents: currentEvents.filter(isOngoing),
    rows: createDayRows(
      currentEvents.filter(event => !isOngoing(event)),
      hasNextPage,
    ),
  };
}
