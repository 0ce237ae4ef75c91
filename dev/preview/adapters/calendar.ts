import type { CalendarAdapter } from '@/adapters/calendar';

/** Shows the entry in a browser dialog, in place of the phone's add-event dialog. */
export const previewCalendar: CalendarAdapter = {
  async openAddEventDialog({ title, startDate, endDate, location }) {
    window.alert([title, startDate.toISOString(), endDate.toISOString(), location].join('\n'));
    return 'opened';
  },
};
