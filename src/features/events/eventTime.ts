import { millisecondsInDay } from 'date-fns/constants';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { isAfter } from 'date-fns/isAfter';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { EventSummary } from '@/api/generated/types.gen';
import { getBishkekDay, type Day } from '@/i18n/bishkekTime';

export type EventSpan = Pick<EventSummary, 'startsAt' | 'endsAt'>;

export function hasEnded({ endsAt }: EventSpan, now: Date): boolean {
  return !isAfter(endsAt, now);
}

/** An event that ends at midnight doesn't extend into the next day. */
export function getLastDay({ endsAt }: EventSpan): Day {
  return getBishkekDay(subMilliseconds(endsAt, 1));
}

/** A concert that runs past midnight is still one session, and is described by its times. */
export function isMultiDay({ startsAt, endsAt }: EventSpan): boolean {
  return differenceInMilliseconds(endsAt, startsAt) > millisecondsInDay;
}
