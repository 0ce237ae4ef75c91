import type { ReactNode } from 'react';
import { LoadingPlaceholder, Skeleton, SkeletonRow } from '@/components/ui/Skeleton';

/** A day's header, its featured card and the rows under it. */
export function ScheduleSkeleton(): ReactNode {
  return (
    <LoadingPlaceholder className="gap-4 pt-4">
      <Skeleton className="h-5 w-1/2 rounded-full" />
      <Skeleton className="h-43 rounded-card" />
      {[0, 1, 2].map(index => (
        <SkeletonRow key={index} imageClassName="h-19 w-16 rounded-control" />
      ))}
    </LoadingPlaceholder>
  );
}
