import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { colors, sizes } from '@/theme/tokens';

/** Less than a scroll view's touch slop, so that a drag on the handle never scrolls the form. */
const MIN_DRAG_DISTANCE = 4;

interface SortableRowProps {
  handleLabel: string;
  /** Opens the alternative to dragging. */
  onHandlePress: () => void;
  /** Receives the number of rows that the row was dragged down, or up when negative. */
  onMove: (rowOffset: number) => void;
  children: ReactNode;
}

export function SortableRow({
  handleLabel,
  onHandlePress,
  onMove,
  children,
}: SortableRowProps): ReactNode {
  const [height, setHeight] = useState<number>(sizes.control);
  const dragOffset = useSharedValue(0);
  const wasDragged = useSharedValue(false);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
    zIndex: dragOffset.get() === 0 ? 0 : 1,
    backgroundColor: dragOffset.get() === 0 ? colors.surface : colors.surfacePressed,
  }));
  const pan = Gesture.Pan()
    .withTestId(handleLabel)
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(() => wasDragged.set(false))
    .onStart(() => {
      wasDragged.set(true);
      playSelectionHaptic();
    })
    .onUpdate(({ translationY }) => dragOffset.set(translationY))
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted) onMove(Math.round(translationY / height));
    })
    .onFinalize(() => dragOffset.set(0));

  // The handle follows the finger, so the end of a drag is also the end of a press on it.
  function handlePress(): void {
    if (!wasDragged.get()) onHandlePress();
    wasDragged.set(false);
  }

  return (
    <Animated.View
      style={dragStyle}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View className="flex-row items-center">
        <GestureDetector gesture={pan}>
          <View collapsable={false}>
            <IconButton
              variant="plain"
              icon={GripVertical}
              color="onSurfaceMuted"
              label={handleLabel}
              onPress={handlePress}
            />
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}
