import { createFormatHook } from './createFormatHook';
import { createDateFormat, type DateFormat } from './dateFormat';
import { createNumberFormat, type NumberFormat } from './numberFormat';

/** Returns the date and number formatters of the selected language. */
export const useFormat = createFormatHook<DateFormat & NumberFormat>(t => ({
  ...createDateFormat(t),
  ...createNumberFormat(t),
}));

/** Joins the parts of a metadata line with middle dots, leaving out the empty ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
