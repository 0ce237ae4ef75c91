import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LoadingPlaceholder, Skeleton, SkeletonRow } from '@/components/ui/Skeleton';

function CardPair({ heightClassName }: { heightClassName: string }): ReactNode {
  return (
    <View className={`flex-row gap-2.5 ${heightClassName}`}>
      <Skeleton className="flex-1 rounded-group" />
      <Skeleton className="flex-1 rounded-group" />
    </View>
  );
}

export function UnescoSkeleton(): ReactNode {
  return (
    <LoadingPlaceholder className="gap-2.5">
      <Skeleton className="h-86 rounded-card" />
      <CardPair heightClassName="h-52" />
    </LoadingPlaceholder>
  );
}

export function ChronologySkeleton(): ReactNode {
  return (
    <LoadingPlaceholder className="gap-5">
      {[0, 1, 2].map(index => (
        <View key={index} className="flex-row gap-9">
          <Skeleton className="h-6 w-16.5 rounded-full" />
          <Skeleton className="h-48 flex-1 rounded-group" />
        </View>
      ))}
    </LoadingPlaceholder>
  );
}

export function TraditionsSkeleton(): ReactNode {
  return (
    <LoadingPlaceholder className="gap-5">
      <Skeleton className="h-72 rounded-card" />
      {[0, 1, 2].map(index => (
        <SkeletonRow key={index} imageClassName="h-21 w-21 rounded-thumbnail" />
      ))}
    </LoadingPlaceholder>
  );
}

export function RegionsSkeleton(): ReactNode {
  return (
    <LoadingPlaceholder className="gap-2.5">
      <Skeleton className="my-0.5 h-2.5 w-1/4 rounded-full" />
      <CardPair heightClassName="h-33" />
      <Skeleton className="mb-0.5 mt-2.5 h-2.5 w-1/3 rounded-full" />
      <Skeleton className="h-28 rounded-group" />
      <CardPair heightClassName="h-33" />
    </LoadingPlaceholder>
  );
}
