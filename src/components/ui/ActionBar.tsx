import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from './insets';
import { useHasLargeText } from './useHasLargeText';

/** Pins a row of buttons above the safe area. Give each button `flex-1`. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const bottomInset = useBottomInset();
  const hasLargeText = useHasLargeText();
  return (
    <View
      className={clsx(
        'flex-row gap-2 border-t border-border px-screenMargin pt-3',
        hasLargeText && 'flex-wrap',
      )}
      style={{ paddingBottom: bottomInset }}
    >
      {children}
    </View>
  );
}
