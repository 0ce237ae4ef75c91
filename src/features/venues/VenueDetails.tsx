import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Venue, VenueSummary } from '@/api/generated/types.gen';
import { LoadError } from '@/components/LoadError';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingPlaceholder, Skeleton } from '@/components/ui/Skeleton';
import { useIsOffline } from '@/offline/connectivity';
import { PositionRow } from './PositionRow';
import { VenueDescription } from './VenueDescription';
import { VenueFacts } from './VenueFacts';

interface VenueDetailsProps {
  summary: VenueSummary;
  query: UseQueryResult<Venue, unknown>;
}

/** The part of a venue that the catalog lacks, in each state of its query. */
export function VenueDetails({ summary, query }: VenueDetailsProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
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
          {isOffline && (
            <ListRow
              icon={WifiOff}
              title={t('loadError.offlineTitle')}
              subtitle={t('loadError.offlineMessage')}
            />
          )}
          <PositionRow position={summary} />
        </Group>
        {!isOffline && <LoadError query={query} isCompact />}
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
