import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadError } from '@/components/LoadError';
import { Note } from '@/components/ui/Note';
import { useIsOffline } from '@/offline/connectivity';
import { ReviewsSkeleton } from './ReviewsSkeleton';

/** Stands in for a venue's reviews until they load. A downloaded venue has none stored. */
export function ReviewsPlaceholder({
  query,
}: {
  query: UseInfiniteQueryResult<unknown, unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!query.isError) return <ReviewsSkeleton rowCount={2} />;
  if (isOffline) return <Note icon={WifiOff} text={t('reviews.offline')} />;
  return <LoadError isCompact query={query} />;
}
