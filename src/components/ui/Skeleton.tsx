import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { getTint, motion, type ColorName } from '@/theme/tokens';

/** A highlight that crosses its parent repeatedly. Reanimated stops it under Reduce Motion. */
export function Sweep({ color, opacity }: { color: ColorName; opacity: number }): ReactNode {
  const offsetPercent = useSharedValue(-100);
  useEffect(() => {
    offsetPercent.set(withRepeat(withTiming(100, { duration: motion.skeletonSweepMs }), -1));
  }, [offsetPercent]);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${offsetPercent.get()}%` }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>
      <LinearGradient
        colors={[getTint(color, 0), getTint(color, opacity), getTint(color, 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

/** One block of a loading layout. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return (
    <View className={clsx('overflow-hidden bg-surfaceRaised', className)}>
      <Sweep color="accent" opacity={0.12} />
    </View>
  );
}

/** Announces its skeleton blocks as one loading indicator. */
export function LoadingPlaceholder({
  children,
  className,
}: {
  children: ReactNode;
  className?: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className={className}>
      {children}
    </View>
  );
}

/** The label, title and details beside a row's image. */
export function SkeletonLines(): ReactNode {
  return (
    <View className="flex-1 gap-2.5">
      <Skeleton className="h-2.5 w-1/3 rounded-full" />
      <Skeleton className="h-4 w-5/6 rounded-full" />
      <Skeleton className="h-2.5 w-1/2 rounded-full" />
    </View>
  );
}

export function SkeletonRow({ imageClassName }: { imageClassName: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3.5">
      <Skeleton className={imageClassName} />
      <SkeletonLines />
    </View>
  );
}

/** The loading state of a list whose rows have an image and three lines of text. */
export function ListSkeleton({
  rowCount = 5,
  className,
}: {
  rowCount?: number;
  className?: string;
}): ReactNode {
  return (
    <LoadingPlaceholder className={clsx('gap-5 py-3', className)}>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} imageClassName="h-20 w-20 rounded-thumbnail" />
      ))}
    </LoadingPlaceholder>
  );
}
