import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadError } from '@/components/LoadError';
import { useTabListPadding } from '@/components/ui/insets';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useRequireConnection } from '@/components/useRequireConnection';
import { getBishkekDay } from '@/i18n/bishkekTime';
import { useFormat } from '@/i18n/useFormat';
import { useIsOffline } from '@/offline/connectivity';
import { useLocationStore } from '@/stores/location';
import { resolveDayRange } from '../filters/dayRange';
import { hasActiveFilters, type EventFilters } from '../filters/eventFilters';
import { RetryNote } from '../RetryNote';
import { NoEventsState } from './NoEventsState';
import { OutdatedContent } from './OutdatedContent';
import { ScheduleList } from './ScheduleList';
import { ScheduleSkeleton } from './ScheduleSkeleton';
import { useEventFeed } from './useEventFeed';

interface EventFeedProps {
  filters: EventFilters;
  now: Date;
  onChangeDates: () => void;
}

export const EventFeed = memo(function EventFeed({
  filters,
  now,
  onChangeDates,
}: EventFeedProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayRange } = useFormat();
  const isOffline = useIsOffline();
  const hasFix = useLocationStore(state => state.coordinates !== null);
  const bottomPadding = useTabListPadding();
  const { scheduledPages, ongoingPages, schedule, loadedFilters, isLoading, refetchEvents } =
    useEventFeed(filters, now);
  const { startDay, endDay } = resolveDayRange(loadedFilters.dates, getBishkekDay(now));
  const loadedFiltersKey = JSON.stringify(loadedFilters);
  const changeDates = useRequireConnection()(onChangeDates);

  function renderEmptyState(): ReactElement {
    if (isLoading) return <ScheduleSkeleton />;
    if (ongoingPages.isLoadingError) return <LoadError query={ongoingPages} />;
    return (
      <NoEventsState isFiltered={hasActiveFilters(loadedFilters)} onChangeDates={changeDates} />
    );
  }

  function renderFooter(): ReactElement | undefined {
    if (isOffline || !scheduledPages.data) return undefined;
    return (
      <View className="items-center pt-6">
        <Text variant="small" color="onSurfaceMuted" className="text-center">
          {t('events.listEnd', { dates: formatDayRange(startDay, endDay) })}
        </Text>
        <TextButton label={t('events.filters.changeDates')} onPress={changeDates} />
      </View>
    );
  }

  return (
    <OutdatedContent isOutdated={loadedFiltersKey !== JSON.stringify(filters)}>
      <ScheduleList
        scrollResetKey={loadedFiltersKey}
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
            {isOffline && (
              <Note className="py-1" icon={WifiOff} text={t('events.filters.offline')} />
            )}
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
    </OutdatedContent>
  );
});
