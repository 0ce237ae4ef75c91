import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const MAX_SCALE = 4;
const TOGGLED_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Switches between the fitted and the enlarged view. */
export function toggleZoom(scale: SharedValue<number>): void {
  scale.set(withTiming(scale.get() > 1 ? 1 : TOGGLED_SCALE));
}

interface ZoomablePhotoProps {
  scale: SharedValue<number>;
  /** Called with 1 for the next photo and -1 for the previous one. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom. A drag moves an enlarged photo and turns a fitted one. */
export function ZoomablePhoto({ scale, onSwipe, children }: ZoomablePhotoProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const swipeOffset = useSharedValue(0);

  function limitOffset(offset: number, length: number): number {
    'worklet';
    const overflow = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -overflow, overflow);
  }

  const pinch = Gesture.Pinch().onChange(event => {
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
  });
  const drag = Gesture.Pan().onChange(event => {
    offsetX.set(limitOffset(offsetX.get() + event.changeX, width));
    offsetY.set(limitOffset(offsetY.get() + event.changeY, height));
  });
  const swipe = Gesture.Pan()
    .maxPointers(1)
    .runOnJS(true)
    .onChange(event => swipeOffset.set(scale.get() === 1 ? event.translationX : 0))
    .onEnd(() => {
      if (Math.abs(swipeOffset.get()) >= MIN_SWIPE_DISTANCE) onSwipe(-Math.sign(swipeOffset.get()));
      swipeOffset.set(withTiming(0));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .runOnJS(true)
    .onEnd(() => toggleZoom(scale));

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offsetX.get(), width) + swipeOffset.get() },
      { translateY: limitOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, swipe, doubleTap)}>
      <Animated.View style={styles.fill}>
        <Animated.View style={[styles.fill, transformStyle]}>{children}</Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
