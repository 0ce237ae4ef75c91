import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormat, type DateFormat } from './dateFormat';
import { createNumberFormat, type NumberFormat } from './numberFormat';

/** Returns the date and number formatters of the selected language. */
export function useFormat(): DateFormat & NumberFormat {
  const { t } = useTranslation();
  return useMemo(() => ({ ...createDateFormat(t), ...createNumberFormat(t) }), [t]);
}

/** Joins the parts of a metadata line with middle dots, leaving out the empty ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
