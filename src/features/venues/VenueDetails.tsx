import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Venue, VenueSummary } from '@/api/generated/types.gen';
import { LoadError } from '@/components/LoadError';
import { Group } from '@/components/ui/Group';
import { LoadingPlaceholder, Skeleton } from '@/components/ui/Skeleton';
import { PositionRow } from './PositionRow';
import { VenueDescription } from './VenueDescription';
import { VenueFacts } from './VenueFacts';

interface VenueDetailsProps {
  summary: VenueSummary;
  query: UseQueryResult<Venue, unknown>;
}

/** The part of a venue that the catalog lacks, in each state of its query. */
export function VenueDetails({ summary, query }: VenueDetailsProps): ReactNode {
  if (query.data) {
    return (
      <>
        <VenueDescription description={query.data.description} />
        <VenueFacts venue={query.data} />
      </>
    );
  }
  if (query.isError) {
    return (
      <>
        <Group>
          <PositionRow position={summary} />
        </Group>
        <LoadError query={query} isCompact />
      </>
    );
  }
  return (
    <LoadingPlaceholder className="gap-3 pt-1.5">
      <Skeleton className="h-3.5 rounded-full" />
      <Skeleton className="h-3.5 rounded-full" />
      <Skeleton className="h-3.5 w-2/3 rounded-full" />
      <Skeleton className="mt-3 h-32 rounded-group" />
    </LoadingPlaceholder>
  );
}
