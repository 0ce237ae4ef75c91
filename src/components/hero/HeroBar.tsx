import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MAX_OVERLAY_FONT_SCALE } from '@/theme/tokens';
import { AfterFirstFrame } from '../AfterFirstFrame';
import { BackButton } from '../ui/NavigationBar';
import { Text } from '../ui/Text';

interface HeroBarProps {
  title: string;
  actions: ReactNode;
  /** Applied to the parts that appear only over scrolled content. */
  collapsedStyle: AnimatedStyle<ViewStyle>;
}

export function HeroBar({ title, actions, collapsedStyle }: HeroBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: insets.top }}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, collapsedStyle]} />
      <View className="h-navigationBar flex-row items-center gap-2 px-floatingMargin">
        <BackButton variant="overlay" />
        <AfterFirstFrame>
          {/* The content repeats the title as a heading. */}
          <Animated.View aria-hidden style={[styles.title, collapsedStyle]}>
            <Text
              variant="heading3"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
              className="text-center"
            >
              {title}
            </Text>
          </Animated.View>
          <View className="min-w-touchTarget flex-row gap-2">{actions}</View>
        </AfterFirstFrame>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1 },
});
