import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, motion, type ColorName } from '@/theme/tokens';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  icon?: LucideIcon;
  iconColor?: ColorName;
  className?: string;
}

/** A labelled switch. The whole row is the touch target. */
export function Switch({
  label,
  isOn,
  onChange,
  icon,
  iconColor = 'accent',
  className,
}: SwitchProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motion.selectionMs }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
      className={clsx('min-h-touchTarget flex-row items-center gap-2.5', className)}
    >
      {icon && <Icon icon={icon} color={iconColor} />}
      {/* With `grow`, Yoga would stretch a content-sized switch across its parent. */}
      <Text variant="label" className="mr-auto shrink">
        {label}
      </Text>
      <View
        className={clsx(
          'h-7 w-11.5 justify-center rounded-full px-1',
          isOn ? 'bg-accent' : 'bg-borderStrong',
        )}
      >
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.background },
});
