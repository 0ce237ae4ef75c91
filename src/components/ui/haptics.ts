import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

/** A device without a vibrator rejects the call, which must not interrupt the action. */
function ignoreMissingVibrator(): void {}

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreMissingVibrator);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreMissingVibrator);
}
