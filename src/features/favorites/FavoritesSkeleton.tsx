import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LoadingPlaceholder, Skeleton, SkeletonLines } from '@/components/ui/Skeleton';

const CARD_COUNT = 4;

export function FavoritesSkeleton(): ReactNode {
  return (
    <LoadingPlaceholder className="gap-2.5">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View
          key={index}
          className="flex-row items-center gap-3.5 rounded-card border border-border bg-surface p-2.5"
        >
          <Skeleton className="h-23 w-27 rounded-thumbnail" />
          <SkeletonLines />
        </View>
      ))}
    </LoadingPlaceholder>
  );
}
