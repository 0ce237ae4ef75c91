import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LoadingPlaceholder, Skeleton } from '@/components/ui/Skeleton';

const CARD_COUNT = 3;

export function QueueSkeleton(): ReactNode {
  return (
    <LoadingPlaceholder className="gap-3">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View key={index} className="gap-3 rounded-card border border-border bg-surface p-4">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-11 w-11 rounded-tile" />
            <Skeleton className="h-4 w-1/2 rounded-full" />
          </View>
          <Skeleton className="h-2.5 w-1/3 rounded-full" />
          <Skeleton className="h-3 w-full rounded-full" />
          <Skeleton className="h-3 w-2/3 rounded-full" />
          <View className="mt-2 flex-row gap-2">
            <Skeleton className="h-touchTarget flex-1 rounded-control" />
            <Skeleton className="h-touchTarget flex-1 rounded-control" />
          </View>
        </View>
      ))}
    </LoadingPlaceholder>
  );
}
