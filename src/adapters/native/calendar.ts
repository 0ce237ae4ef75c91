// The current API opens the dialog from a calendar object, which takes a permission to obtain.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarAdapter } from '../calendar';

/** From this version on, as on Android, the dialog runs outside the app and needs no access. */
const FIRST_PERMISSION_FREE_IOS_VERSION = 17;

function isPermissionRequired(): boolean {
  return (
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_PERMISSION_FREE_IOS_VERSION
  );
}

export const nativeCalendar: CalendarAdapter = {
  async openAddEventDialog(entry) {
    if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) {
      return 'denied';
    }
    await createEventInCalendarAsync({ ...entry, timeZone: 'Asia/Bishkek' });
    return 'opened';
  },
};
