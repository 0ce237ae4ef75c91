import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LoadingPlaceholder, Skeleton } from '../ui/Skeleton';
import { HeroScreen } from './HeroScreen';

/** The loading state of a `HeroScreen`. */
export function HeroSkeleton({ heroHeight }: { heroHeight: number }): ReactNode {
  return (
    <HeroScreen title="" heroHeight={heroHeight} hero={<Skeleton className="flex-1" />}>
      <LoadingPlaceholder className="gap-3 px-screenMargin">
        <Skeleton className="h-3 w-1/3 rounded-full" />
        <Skeleton className="h-8 w-4/5 rounded-tile" />
        <Skeleton className="mt-2 h-control rounded-control" />
        <View className="mt-2 gap-3">
          <Skeleton className="h-3.5 rounded-full" />
          <Skeleton className="h-3.5 rounded-full" />
          <Skeleton className="h-3.5 w-2/3 rounded-full" />
        </View>
      </LoadingPlaceholder>
    </HeroScreen>
  );
}
