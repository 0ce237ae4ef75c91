import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';
import type { EventSummary } from '@/api/generated/types.gen';
import { getBishkekDay, getBishkekTime, shiftDay, type Day } from '@/i18n/bishkekTime';
import { createFormatHook } from '@/i18n/createFormatHook';
import { createDateFormat } from '@/i18n/dateFormat';
import { createNumberFormat } from '@/i18n/numberFormat';
import { joinDetails } from '@/i18n/useFormat';
import { getLastDay, isMultiDay, type EventSpan } from './eventTime';

export interface EventFormat {
  /** `Today` or `Tomorrow`, and null for any other day. */
  formatRelativeDay: (day: Day, today: Day) => string | null;
  /** `Until 28 February`, or `Until 18:00` on the last day. */
  formatEnd: (event: EventSpan, today: Day) => string;
  /** `16 January · 19:00`, a range of days, or the end of an event that began before `today`. */
  formatDates: (event: EventSpan, today: Day) => string;
  /** `2 h 30 min`. */
  formatDuration: (event: EventSpan) => string;
  /** `Free`, `600 som` or `Ask the venue`. */
  formatAdmission: (event: Pick<EventSummary, 'isFree' | 'priceKgs'>) => string;
}

export function createEventFormat(t: TFunction): EventFormat {
  const { formatDay, formatDayRange } = createDateFormat(t);
  const { formatPrice } = createNumberFormat(t);

  function formatRelativeDay(day: Day, today: Day): string | null {
    if (day === today) return t('common.today');
    return day === shiftDay(today, 1) ? t('common.tomorrow') : null;
  }

  function formatEnd(event: EventSpan, today: Day): string {
    const lastDay = getLastDay(event);
    const end = lastDay === today ? getBishkekTime(event.endsAt) : formatDay(lastDay, today);
    return t('events.until', { end });
  }

  function formatDates(event: EventSpan, today: Day): string {
    const firstDay = getBishkekDay(event.startsAt);
    if (firstDay < today) return formatEnd(event, today);
    if (isMultiDay(event)) return formatDayRange(firstDay, getLastDay(event));
    return joinDetails(
      formatRelativeDay(firstDay, today) ?? formatDay(firstDay, today),
      getBishkekTime(event.startsAt),
    );
  }

  function formatDuration({ startsAt, endsAt }: EventSpan): string {
    const totalMinutes = differenceInMinutes(endsAt, startsAt);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return [
      hours > 0 && t('events.hours', { value: hours }),
      minutes > 0 && t('events.minutes', { value: minutes }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  return {
    formatRelativeDay,
    formatEnd,
    formatDates,
    formatDuration,
    formatAdmission({ isFree, priceKgs }) {
      if (isFree) return t('events.free');
      return priceKgs === null ? t('events.askVenue') : formatPrice(priceKgs);
    },
  };
}

export const useEventFormat = createFormatHook(createEventFormat);
