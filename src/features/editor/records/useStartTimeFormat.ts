import { getBishkekDay, getBishkekTime, type Instant } from '@/i18n/bishkekTime';
import { useFormat } from '@/i18n/useFormat';

/** Returns a function that formats an instant in Bishkek time: `16 January, 18:30`. */
export function useStartTimeFormat(): (instant: Instant) => string {
  const { formatDay } = useFormat();
  return instant =>
    `${formatDay(getBishkekDay(instant), getBishkekDay(new Date()))}, ${getBishkekTime(instant)}`;
}
