import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '@/components/forms/FormScrollView';
import { EdgeFade } from '@/components/ui/gradients';
import { useBottomInset } from '@/components/ui/insets';
import { Mark } from '@/components/ui/Mark';
import { StatusBarScrim } from '@/components/ui/StatusBarScrim';
import { Text } from '@/components/ui/Text';
import { motion, sizes } from '@/theme/tokens';

const MARK_SIZE = 42;
/** A short illustration keeps the top of its subject. */
const ILLUSTRATION_POSITION = { top: '15%', left: '50%' };
const FADE_HEIGHT = 56;
const MAX_ILLUSTRATION_HEIGHT = 330;

export interface AuthLayoutProps {
  illustration: number;
  title: string;
  isTitleCentered?: boolean;
  /** The height of the form and keyboard at the default text size. The illustration takes the rest. */
  reservedHeight: number;
  /** An overlay button at the top of the illustration. */
  barButton: ReactNode;
  /** Replaces the safe area's bottom padding, to clear the tab bar. */
  bottomPadding?: number;
  children: ReactNode;
}

/** An illustration, the mark with a title, and a form that scrolls above the keyboard. */
export function AuthLayout({
  illustration,
  title,
  isTitleCentered,
  reservedHeight,
  barButton,
  bottomPadding,
  children,
}: AuthLayoutProps): ReactNode {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const paddingBottom = bottomPadding ?? bottomInset + sizes.floatingMargin;
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const availableHeight = windowHeight - reservedHeight * Math.max(fontScale, 1) - paddingBottom;
  const minHeight = topInset + sizes.navigationBar + sizes.screenMargin;
  const height = Math.min(Math.max(availableHeight, minHeight), MAX_ILLUSTRATION_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(height, { duration: motion.selectionMs }),
  }));
  return (
    <View className="flex-1 bg-background">
      <FormScrollView className="">
        <Animated.View style={[heightStyle, { paddingTop: topInset }]}>
          <View aria-hidden className="absolute inset-0">
            <Image
              alt=""
              source={illustration}
              contentPosition={ILLUSTRATION_POSITION}
              style={StyleSheet.absoluteFill}
            />
          </View>
          <EdgeFade edge="bottom" height={FADE_HEIGHT} />
          <View className="h-navigationBar flex-row items-center px-floatingMargin">
            {barButton}
          </View>
        </Animated.View>
        <View className="-mt-1.5 gap-3 px-screenMargin" style={{ paddingBottom }}>
          <View
            className={clsx('flex-row items-center gap-3', isTitleCentered && 'justify-center')}
          >
            <Mark size={MARK_SIZE} />
            <Text role="heading" variant="heading1" className="shrink">
              {title}
            </Text>
          </View>
          {children}
        </View>
      </FormScrollView>
      <StatusBarScrim />
    </View>
  );
}
