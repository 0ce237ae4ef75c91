import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadError } from '@/components/LoadError';
import { useTabListPadding } from '@/components/ui/insets';
import { Note } from '@/components/ui/Note';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { getBishkekDay } from '@/i18n/bishkekTime';
import { useFormat } from '@/i18n/useFormat';
import { useIsOffline } from '@/offline/connectivity';
import { useLocationStore } from '@/stores/location';
import { resolveDayRange } from '../filters/dayRange';
import { hasActiveFilters, type EventFilters } from '../filters/eventFilters';
import { RetryNote } from '../RetryNote';
import { NoEventsState } from './NoEventsState';
import { ScheduleList } from './ScheduleList';
import { useEventFeed } from './useEventFeed';

interface EventFeedProps {
  filters: EventFilters;
  now: Date;
  onChangeDates: () => void;
}

export function EventFeed({ filters, now, onChangeDates }: EventFeedProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayRange } = useFormat();
  const isOffline = useIsOffline();
  const hasFix = useLocationStore(state => state.coordinates !== null);
  const bottomPadding = useTabListPadding();
  const { scheduledPages, ongoingPages, schedule, isLoading, refetchEvents } = useEventFeed(
    filters,
    now,
  );
  const { startDay, endDay } = resolveDayRange(filters.dates, getBishkekDay(now));

  function renderEmptyState(): ReactElement {
    if (isLoading) return <ListSkeleton />;
    if (ongoingPages.isLoadingError) return <LoadError query={ongoingPages} />;
    return <NoEventsState isFiltered={hasActiveFilters(filters)} onChangeDates={onChangeDates} />;
  }

  function renderFooter(): ReactElement | undefined {
    if (isOffline || !scheduledPages.data) return undefined;
    return (
      <View className="items-center pt-6">
        <Text variant="small" color="onSurfaceMuted" className="text-center">
          {t('events.listEnd', { dates: formatDayRange(startDay, endDay) })}
        </Text>
        <TextButton label={t('events.filters.changeDates')} onPress={onChangeDates} />
      </View>
    );
  }

  return (
    <ScheduleList
      schedule={schedule}
      now={now}
      scheduledPages={scheduledPages}
      ongoingPages={ongoingPages}
      refetch={refetchEvents}
      bottomPadding={bottomPadding}
      emptyState={renderEmptyState()}
      footer={renderFooter()}
      notes={
        <>
          {isOffline && <Note className="py-1" icon={WifiOff} text={t('events.filters.offline')} />}
          {filters.radiusKm !== null && !hasFix && (
            <Note
              className="py-1"
              icon={LocateFixed}
              color="warning"
              text={t('map.location.searching')}
            />
          )}
          {ongoingPages.isLoadingError && schedule.rows.length > 0 && (
            <RetryNote text={t('events.ongoingLoadFailed')} onRetry={ongoingPages.refetch} />
          )}
        </>
      }
    />
  );
}
