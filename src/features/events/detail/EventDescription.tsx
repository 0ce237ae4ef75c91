import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Event } from '@/api/generated/types.gen';
import { ContentText } from '@/components/ContentText';
import { Note } from '@/components/ui/Note';
import { LoadingPlaceholder, Skeleton } from '@/components/ui/Skeleton';
import { useIsOffline } from '@/offline/connectivity';
import { RetryNote } from '../RetryNote';

export function EventDescription({ query }: { query: UseQueryResult<Event, unknown> }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (query.data) {
    return (
      <ContentText value={query.data.description} variant="article" color="onSurfaceVariant" />
    );
  }
  if (query.isPending) {
    return (
      <LoadingPlaceholder>
        <Skeleton className="h-20 rounded-group" />
      </LoadingPlaceholder>
    );
  }
  if (isOffline) return <Note icon={WifiOff} text={t('events.detailsNotSaved')} />;
  return <RetryNote text={t('events.detailsLoadFailed')} onRetry={query.refetch} />;
}
