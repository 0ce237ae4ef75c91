import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/components/ui/NavigationBar';

export function FloatingCloseButton(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="absolute left-floatingMargin pt-1.5" style={{ top }}>
      <BackButton isClose variant="overlay" />
    </View>
  );
}
