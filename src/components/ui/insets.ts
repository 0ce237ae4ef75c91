import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/theme/tokens';

export const MIN_BOTTOM_INSET = 12;

/** Returns the distance that pinned controls keep from the screen's bottom edge. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
}

/** Returns the distance from the screen's bottom edge to the top of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + sizes.tabBar;
}

/** Returns the bottom padding that lets a tab's last row scroll clear of the tab bar. */
export function useTabListPadding(): number {
  return useTabBarInset() + sizes.screenMargin;
}
