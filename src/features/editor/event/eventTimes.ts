import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { createBishkekInstant, getBishkekDay, getBishkekTime, shiftDay } from '@/i18n/bishkekTime';

const DEFAULT_START_TIME = '18:00';
const DEFAULT_END_TIME = '20:00';

/** ISO 8601 instants. */
export interface EventTimes {
  startsAt: string;
  endsAt: string;
}

/** Returns tomorrow evening in Bishkek. */
export function createDefaultTimes(now: Date): EventTimes {
  const day = shiftDay(getBishkekDay(now), 1);
  return {
    startsAt: createBishkekInstant(day, DEFAULT_START_TIME),
    endsAt: createBishkekInstant(day, DEFAULT_END_TIME),
  };
}

/** Moves the start and keeps the duration. An end that is not after the start stays as it is. */
export function moveStart(times: EventTimes, startsAt: string): EventTimes {
  const durationMs = differenceInMilliseconds(times.endsAt, times.startsAt);
  return {
    startsAt,
    endsAt: durationMs > 0 ? addMilliseconds(startsAt, durationMs).toISOString() : times.endsAt,
  };
}

/** Returns the same Bishkek time on the day after `instant`. */
export function getNextDayInstant(instant: string): string {
  return createBishkekInstant(shiftDay(getBishkekDay(instant), 1), getBishkekTime(instant));
}
