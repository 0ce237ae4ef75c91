import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { clampDay, shiftDay, type Day } from '@/i18n/bishkekTime';

/** Both days are inclusive. */
export interface DayRange {
  startDay: Day;
  endDay: Day;
}

export const DATE_PRESETS = ['today', 'tomorrow', 'weekend', 'month'] as const;

/** A preset is stored by name, so that it still means the same after midnight. */
export type DateFilter = (typeof DATE_PRESETS)[number] | DayRange;

/** The server refuses a longer range. */
const MAX_RANGE_DAY_COUNT = 366;
const SUNDAY = 7;

function createRange(today: Day, startOffset: number, endOffset: number): DayRange {
  return { startDay: shiftDay(today, startOffset), endDay: shiftDay(today, endOffset) };
}

export function resolveDayRange(dates: DateFilter, today: Day): DayRange {
  switch (dates) {
    case 'today':
      return createRange(today, 0, 0);
    case 'tomorrow':
      return createRange(today, 1, 1);
    case 'weekend': {
      const sundayOffset = SUNDAY - getISODay(parseISO(today));
      return createRange(today, Math.max(sundayOffset - 1, 0), sundayOffset);
    }
    case 'month':
      return createRange(today, 0, 30);
    default:
      return { startDay: clampDay(dates.startDay, today), endDay: dates.endDay };
  }
}

export function getLatestEndDay(startDay: Day): Day {
  return shiftDay(startDay, MAX_RANGE_DAY_COUNT - 1);
}

/** Moves the end too when the range would otherwise be reversed or too long. */
export function changeStartDay({ endDay }: DayRange, startDay: Day): DayRange {
  return { startDay, endDay: clampDay(endDay, startDay, getLatestEndDay(startDay)) };
}
