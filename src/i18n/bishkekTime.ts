/** Calendar arithmetic in Bishkek time: UTC+6 all year, whatever the device's zone. */
import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

const UTC_OFFSET_HOURS = 6;

/** A calendar day as `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

/** A moment in time: a `Date`, or an ISO 8601 string with an offset. */
export type Instant = Date | string;

function getWallClockText(instant: Instant): string {
  return new Date(
    new Date(instant).getTime() + UTC_OFFSET_HOURS * millisecondsInHour,
  ).toISOString();
}

export function getBishkekDay(instant: Instant): Day {
  return getWallClockText(instant).slice(0, 10);
}

/** Returns the time of day as `HH:mm`. */
export function getBishkekTime(instant: Instant): string {
  return getWallClockText(instant).slice(11, 16);
}

/** Combines a day and an `HH:mm` time into an ISO 8601 string with Bishkek's offset. */
export function createBishkekInstant(day: Day, time: string): string {
  return `${day}T${time}:00+0${UTC_OFFSET_HOURS}:00`;
}

/** Returns the day that `date` shows in the device's zone, as a system picker means it. */
export function convertDateToDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function shiftDay(day: Day, dayCount: number): Day {
  return convertDateToDay(addDays(parseISO(day), dayCount));
}

export function clampDay(day: Day, minimumDay?: Day, maximumDay?: Day): Day {
  if (minimumDay && day < minimumDay) return minimumDay;
  return maximumDay && day > maximumDay ? maximumDay : day;
}

export function isDeviceInBishkekZone(now: Date): boolean {
  return now.getTimezoneOffset() === -UTC_OFFSET_HOURS * 60;
}
