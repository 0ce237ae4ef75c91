import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { checkConnectivity } from './connectivity';

/** Makes TanStack Query's focus state mean that the app is in the foreground. */
export function watchForeground(): () => void {
  const subscription = AppState.addEventListener('change', state => {
    const isForeground = state !== 'background';
    // iOS does not report network changes to an app in the background.
    if (isForeground && !focusManager.isFocused()) checkConnectivity();
    focusManager.setFocused(isForeground);
  });
  return () => subscription.remove();
}
