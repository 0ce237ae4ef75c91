import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeFade } from './gradients';
import { Text } from './Text';

const GLOW_HEIGHT = 280;

/** A screen's background with the gold glow. Its content starts below the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <EdgeFade edge="top" height={GLOW_HEIGHT} color="accent" opacity={0.14} />
      {children}
    </View>
  );
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The large title of a tab. */
export function ScreenHeader({ title, subtitle, trailing }: ScreenHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-screenMargin pb-2 pt-3">
      <View className="flex-1">
        <Text role="heading" variant="display">
          {title}
        </Text>
        {subtitle ? <Text color="onSurfaceVariant">{subtitle}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}
