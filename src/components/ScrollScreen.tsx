import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormScrollView } from './forms/FormScrollView';
import { useBottomInset } from './ui/insets';
import { NavigationBar } from './ui/NavigationBar';
import { Screen } from './ui/Screen';

interface ScrollScreenProps {
  title: string;
  /** Classes of the content, such as the gap between its children. */
  className: string;
  children: ReactNode;
}

/** A titled screen whose content scrolls clear of the keyboard and the home indicator. */
export function ScrollScreen({ title, className, children }: ScrollScreenProps): ReactNode {
  const paddingBottom = useBottomInset();
  return (
    <Screen>
      <NavigationBar title={title} />
      <FormScrollView>
        <View className={className} style={{ paddingBottom }}>
          {children}
        </View>
      </FormScrollView>
    </Screen>
  );
}
