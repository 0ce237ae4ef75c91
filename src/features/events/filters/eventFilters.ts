import type { EventCategory, ListEventsData } from '@/api/generated/types.gen';
import type { Coordinates } from '@/geo/coordinates';
import type { Day } from '@/i18n/bishkekTime';
import { resolveDayRange, type DateFilter } from './dayRange';

export interface EventFilters {
  dates: DateFilter;
  category: EventCategory | null;
  isFreeOnly: boolean;
  /** Null is the whole country. */
  radiusKm: number | null;
}

export const DEFAULT_FILTERS: EventFilters = {
  dates: 'month',
  category: null,
  isFreeOnly: false,
  radiusKm: null,
};

export const RADIUS_OPTIONS_KM = [5, 25, 100];
export const NEARBY_RADIUS_KM = 25;

export function hasActiveFilters({ dates, category, isFreeOnly, radiusKm }: EventFilters): boolean {
  return dates !== DEFAULT_FILTERS.dates || category !== null || isFreeOnly || radiusKm !== null;
}

interface FilterConditions {
  today: Day;
  isOffline: boolean;
  isLocationGranted: boolean;
}

/** Drops the choices that can't apply now. Only the unfiltered list is stored for offline use. */
export function getEffectiveFilters(
  filters: EventFilters,
  { today, isOffline, isLocationGranted }: FilterConditions,
): EventFilters {
  if (isOffline) return DEFAULT_FILTERS;
  const hasRangePassed = resolveDayRange(filters.dates, today).endDay < today;
  return {
    ...filters,
    dates: hasRangePassed ? DEFAULT_FILTERS.dates : filters.dates,
    radiusKm: isLocationGranted ? filters.radiusKm : null,
  };
}

/** About 100 m, so that the request doesn't reveal the user's exact position. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(3));
}

/** The default range is left to the server, because a list with explicit dates is not stored. */
export function createEventQuery(
  { dates, category, isFreeOnly, radiusKm }: EventFilters,
  today: Day,
  origin: Coordinates | null,
): NonNullable<ListEventsData['query']> {
  const range = dates === DEFAULT_FILTERS.dates ? null : resolveDayRange(dates, today);
  return {
    ...(range && { startDate: range.startDay, endDate: range.endDay }),
    ...(category && { category }),
    ...(isFreeOnly && { isFree: true }),
    ...(origin && { lat: roundCoordinate(origin.lat), lon: roundCoordinate(origin.lon) }),
    ...(origin && radiusKm !== null && { radiusKm }),
  };
}
