import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/theme/tokens';
import { EdgeFade } from '../ui/gradients';
import { useBottomInset } from '../ui/insets';
import { useHasLargeText } from '../ui/useHasLargeText';
import { HeroBar } from './HeroBar';

/** Of the window's height. In large text, the title needs more of the first screen. */
const MAX_HERO_SHARES = { regularText: 0.54, largeText: 0.34 };
const BAR_FADE_DISTANCE = 56;
const BOTTOM_FADE_HEIGHT = 120;
/** The content starts inside the hero's lower fade. */
const CONTENT_OVERLAP = 20;

/** For a record without an image, and above the reason why its details are missing. */
export const COMPACT_HERO_HEIGHT = 220;

interface HeroScreenProps {
  /** Shown in the bar once the hero has scrolled away. */
  title: string;
  /** Fills the hero's box: a `MediaImage` with `flex-1`, or an `ImageCarousel`. */
  hero: ReactNode;
  /** The height on a tall screen. A short screen gets less. */
  heroHeight: number;
  /** Overlay `IconButton`s at the right of the bar. */
  actions?: ReactNode;
  /** An `ActionBar`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A detail screen whose full-bleed image collapses into a navigation bar. */
export function HeroScreen({
  title,
  hero,
  heroHeight,
  actions,
  footer,
  children,
}: HeroScreenProps): ReactNode {
  const barHeight = useSafeAreaInsets().top + sizes.navigationBar;
  const bottomInset = useBottomInset();
  const maxShare = MAX_HERO_SHARES[useHasLargeText() ? 'largeText' : 'regularText'];
  const height = Math.min(heroHeight, useWindowDimensions().height * maxShare);
  const collapseOffset = height - barHeight;

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const collapsedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [collapseOffset - BAR_FADE_DISTANCE, collapseOffset],
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));

  return (
    <View className="flex-1 bg-background">
      <HeroBar title={title} actions={actions} collapsedStyle={collapsedStyle} />
      <Animated.ScrollView
        // A keyboard can then scroll an article that has no control in it.
        tabIndex={0}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        style={styles.scrollView}
      >
        <View style={{ height, marginBottom: -CONTENT_OVERLAP }}>
          {hero}
          <EdgeFade edge="top" height={barHeight} color="indigo" opacity={0.55} />
          <EdgeFade edge="bottom" height={BOTTOM_FADE_HEIGHT} />
        </View>
        <View style={{ paddingBottom: sizes.screenMargin + (footer ? 0 : bottomInset) }}>
          {children}
        </View>
      </Animated.ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({ scrollView: { flex: 1 } });
