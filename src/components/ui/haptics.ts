/* eslint-disable @typescript-eslint/no-restricted-imports -- This module plays the restricted effects on iOS only. */
import {
  AndroidHaptics,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/** A device without a vibrator rejects the call, which must not interrupt the action. */
function ignoreMissingVibrator(): void {}

/**
 * On Android, the iOS effects run the vibrator directly and ignore the touch feedback setting.
 * `androidEffect` must exist on every supported version; `Confirm`, for one, needs Android 11.
 */
function playHaptic(androidEffect: AndroidHaptics, playIosEffect: () => Promise<void>): void {
  const playback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(androidEffect) : playIosEffect();
  playback.catch(ignoreMissingVibrator);
}

export function playSelectionHaptic(): void {
  playHaptic(AndroidHaptics.Clock_Tick, selectionAsync);
}

export function playSuccessHaptic(): void {
  playHaptic(AndroidHaptics.Virtual_Key, () => notificationAsync(NotificationFeedbackType.Success));
}
