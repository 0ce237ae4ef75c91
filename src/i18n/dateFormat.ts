/** Month and weekday names come from the locale files, because date-fns has no Kyrgyz locale. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { getBishkekDay, type Day, type Instant } from './bishkekTime';

export interface DateFormat {
  /** `16 January`. The year is added when `today` is given and lies in another year. */
  formatDay: (day: Day, today?: Day) => string;
  /** `16–17 January` or `16 January – 2 February`. */
  formatDayRange: (startDay: Day, endDay: Day) => string;
  formatShortMonth: (day: Day) => string;
  formatWeekday: (day: Day) => string;
  formatShortWeekday: (day: Day) => string;
  /** `5 min ago`, `yesterday` or `2 days ago`; the date from a week on. */
  formatTimeAgo: (instant: Instant, now: Date) => string;
}

export function createDateFormat(t: TFunction): DateFormat {
  const names = t('format', { returnObjects: true });

  function getName(
    list: 'months' | 'shortMonths' | 'weekdays' | 'shortWeekdays',
    index: number,
  ): string {
    return names[list][index] ?? '';
  }

  function formatDay(day: Day, today: Day = day): string {
    const date = parseISO(day);
    const text = t('format.day', {
      day: date.getDate(),
      month: getName('months', date.getMonth()),
    });
    const year = date.getFullYear();
    return year === parseISO(today).getFullYear()
      ? text
      : t('format.dayWithYear', { day: text, year });
  }

  function formatDayRange(startDay: Day, endDay: Day): string {
    if (startDay === endDay) return formatDay(startDay);
    const isSameMonth = startDay.slice(0, 7) === endDay.slice(0, 7);
    return isSameMonth
      ? `${parseISO(startDay).getDate()}–${formatDay(endDay)}`
      : `${formatDay(startDay)} – ${formatDay(endDay, startDay)}`;
  }

  function formatTimeAgo(instant: Instant, now: Date): string {
    const minuteCount = differenceInMinutes(now, instant);
    if (minuteCount < 1) return t('format.justNow');
    if (minuteCount < 60) return t('format.minutesAgo', { value: minuteCount });
    const day = getBishkekDay(instant);
    const today = getBishkekDay(now);
    const dayCount = differenceInCalendarDays(parseISO(today), parseISO(day));
    if (dayCount === 0) return t('format.hoursAgo', { value: Math.floor(minuteCount / 60) });
    if (dayCount === 1) return t('format.yesterday');
    return dayCount < 7 ? t('format.daysAgo', { count: dayCount }) : formatDay(day, today);
  }

  return {
    formatDay,
    formatDayRange,
    formatTimeAgo,
    formatShortMonth: day => getName('shortMonths', parseISO(day).getMonth()),
    formatWeekday: day => getName('weekdays', parseISO(day).getDay()),
    formatShortWeekday: day => getName('shortWeekdays', parseISO(day).getDay()),
  };
}
