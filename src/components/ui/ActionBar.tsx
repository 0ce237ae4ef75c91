import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from './insets';

/** Pins a row of buttons above the safe area. Give each button `flex-1`. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <View
      className="flex-row gap-2 border-t border-border px-screenMargin pt-3"
      style={{ paddingBottom: bottomInset }}
    >
      {children}
    </View>
  );
}
