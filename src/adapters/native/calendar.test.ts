import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { nativeCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const entry = {
  title: 'Komuz Evening',
  startDate: new Date('2027-01-16T04:00:00Z'),
  endDate: new Date('2027-01-16T06:00:00Z'),
  location: 'History Museum',
  notes: 'Melodies',
};

function mockPhone(system: 'android' | 'ios', version: string | number, isGranted = false) {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  (requestCalendarPermissionsAsync as jest.Mock).mockResolvedValue({ granted: isGranted });
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

it("opens the dialog with the entry in Bishkek's zone", async () => {
  await nativeCalendar.openAddEventDialog(entry);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({ ...entry, timeZone: 'Asia/Bishkek' });
});

it.each([
  ['android', 29],
  ['ios', '17.0'],
] as const)('requests no permission on %s %s', async (system, version) => {
  mockPhone(system, version);

  expect(await nativeCalendar.openAddEventDialog(entry)).toBe('opened');
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

it('opens the dialog on iOS 16 once access is granted', async () => {
  mockPhone('ios', '16.7.2', true);

  expect(await nativeCalendar.openAddEventDialog(entry)).toBe('opened');
});

it('opens no dialog on iOS 16 when access is denied', async () => {
  mockPhone('ios', '16.7.2', false);

  expect(await nativeCalendar.openAddEventDialog(entry)).toBe('denied');
  expect(createEventInCalendarAsync).not.toHaveBeenCalled();
});
