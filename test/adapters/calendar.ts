import type { CalendarAdapter, CalendarEntry } from '@/adapters/calendar';

export function createMemoryCalendar(): CalendarAdapter & { entries: CalendarEntry[] } {
  const entries: CalendarEntry[] = [];
  return {
    entries,
    async openAddEventDialog(entry) {
      entries.push(entry);
      return 'opened';
    },
  };
}
