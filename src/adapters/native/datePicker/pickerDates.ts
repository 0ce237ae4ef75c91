/** A system picker works with a `Date` in the device's zone, so only its wall clock is used. */
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { convertDateToDay, type Day } from '@/i18n/bishkekTime';
import type { DatePickerMode } from '../../datePicker';

/** No zone changed its offset on this day, so every time of day exists in it. */
const TIME_REFERENCE_DAY = '2020-01-15';

export function convertValueToDate(mode: DatePickerMode, value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DAY}T${value}`);
}

export function convertDateToValue(mode: DatePickerMode, date: Date): string {
  return mode === 'date' ? convertDateToDay(date) : lightFormat(date, 'HH:mm');
}

export function getDateBounds(
  minimumDay?: Day,
  maximumDay?: Day,
): { minimumDate?: Date; maximumDate?: Date } {
  return {
    minimumDate: minimumDay ? parseISO(minimumDay) : undefined,
    maximumDate: maximumDay ? endOfDay(parseISO(maximumDay)) : undefined,
  };
}
