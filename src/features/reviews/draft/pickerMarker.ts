/** Android may end the app while the camera is open. A marker lets the next start resume. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { reportStorageFailure } from '@/offline/storage/failure';
import { getUserDataPrefix } from '@/offline/userData';

function getMarkerKey(userId: string): string {
  return `${getUserDataPrefix(userId)}openPickerVenueId`;
}

/** Stores the marker for as long as `pick` runs. */
export async function runWithPickerMarker<Result>(
  { userId, venueId }: { userId: string; venueId: string },
  pick: () => Promise<Result>,
): Promise<Result> {
  await AsyncStorage.setItem(getMarkerKey(userId), venueId).catch(reportStorageFailure);
  try {
    return await pick();
  } finally {
    await AsyncStorage.removeItem(getMarkerKey(userId)).catch(reportStorageFailure);
  }
}

/** Returns, once, the id of the venue whose review had a picker open when the app ended. */
export async function takePickerMarker(userId: string): Promise<string | null> {
  const venueId = await AsyncStorage.getItem(getMarkerKey(userId));
  if (venueId) await AsyncStorage.removeItem(getMarkerKey(userId));
  return venueId;
}
