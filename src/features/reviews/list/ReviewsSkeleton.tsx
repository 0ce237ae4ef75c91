import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LoadingPlaceholder, Skeleton } from '@/components/ui/Skeleton';

export function ReviewsSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <LoadingPlaceholder>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="gap-3 border-t border-border py-3.5">
          <View className="flex-row items-center gap-2.5">
            <Skeleton className="h-9 w-9 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-1/3 rounded-full" />
              <Skeleton className="h-2.5 w-1/2 rounded-full" />
            </View>
          </View>
          <Skeleton className="h-3 rounded-full" />
          <Skeleton className="h-3 w-2/3 rounded-full" />
        </View>
      ))}
    </LoadingPlaceholder>
  );
}
