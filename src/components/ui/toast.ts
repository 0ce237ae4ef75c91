import type { LucideIcon } from 'lucide-react-native';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = 3500;
const VISIBILITY_WITH_ACTION_MS = 6000;

export interface ToastOptions {
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, options: ToastOptions = {}): void {
  Toast.show({
    type: 'pill',
    text1: message,
    props: options,
    visibilityTime: options.action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
