export interface CalendarEntry {
  title: string;
  startDate: Date;
  endDate: Date;
  location: string;
  notes: string;
}

export interface CalendarAdapter {
  /**
   * Opens the system's dialog with `entry` filled in. Android doesn't report whether the user
   * saved it. Rejects when the phone has no calendar app.
   */
  openAddEventDialog: (entry: CalendarEntry) => Promise<'opened' | 'denied'>;
}
