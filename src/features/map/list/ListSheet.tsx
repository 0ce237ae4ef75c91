import BottomSheet from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { sheetAppearanceProps } from '@/components/ui/sheetParts';
import { useSheetIndex } from './useSheetIndex';

/** The handle and the header, which show above the tab bar at the lower stop. */
export const SHEET_PEEK_HEIGHT = 72;

/** The share of the way to the upper stop over which the rows fade in. */
const FADE_DISTANCE = 0.15;

/** Overshooting the lower stop would mount the rows for a moment. */
const CLAMPED_SPRING = { ...sheetAppearanceProps.animationConfigs, overshootClamping: true };

interface ListSheetProps {
  collapsedHeight: number;
  expandedHeight: number;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  header: ReactNode;
  /** Mounted only above the lower stop, so that a collapsed list renders and downloads nothing. */
  children: ReactNode;
}

export function ListSheet(props: ListSheetProps): ReactNode {
  const { collapsedHeight, expandedHeight, isExpanded, onExpandedChange } = props;
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight],
  );
  const indexProps = useSheetIndex(isExpanded ? 1 : 0, index => onExpandedChange(index === 1));
  const animatedIndex = useSharedValue(0);
  const [isRaised, setIsRaised] = useState(false);

  useAnimatedReaction(
    () => animatedIndex.get() > 0.01,
    (isAboveStop, wasAboveStop) => {
      if (isAboveStop !== wasAboveStop) scheduleOnRN(setIsRaised, isAboveStop);
    },
  );
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() / FADE_DISTANCE }));

  return (
    <BottomSheet
      {...sheetAppearanceProps}
      {...indexProps}
      snapPoints={snapPoints}
      animatedIndex={animatedIndex}
      animationConfigs={CLAMPED_SPRING}
      enableDynamicSizing={false}
    >
      {props.header}
      {(isExpanded || isRaised) && (
        <Animated.View style={[styles.content, fadeStyle]}>{props.children}</Animated.View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
