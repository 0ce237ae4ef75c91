import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/PagedList';
import { Divider } from '@/components/ui/Group';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { getBishkekDay } from '@/i18n/bishkekTime';
import { sizes } from '@/theme/tokens';
import { EventCarousel } from '../EventCarousel';
import { TimeZoneNote } from '../TimeZoneNote';
import type { EventPages } from '../useEventPages';
import { DayHeader } from './DayHeader';
import { EventRow } from './EventRow';
import { FeaturedEventCard } from './FeaturedEventCard';
import type { Schedule, ScheduleRow } from './schedule';
import { ScheduleSkeleton } from './ScheduleSkeleton';

interface ScheduleListProps {
  schedule: Schedule;
  now: Date;
  /** The queries that extend the days and the "On now" row. They may be the same one. */
  scheduledPages: EventPages;
  ongoingPages: EventPages;
  refetch?: () => Promise<unknown>;
  /** A new value scrolls the days and the "On now" row back to their start. */
  scrollResetKey?: string;
  notes?: ReactNode;
  emptyState: ReactElement;
  footer?: ReactElement;
  bottomPadding: number;
}

/** The "On now" row, then the events of each day under a sticky header. */
export function ScheduleList({
  schedule: { ongoingEvents, rows },
  now,
  scheduledPages,
  ongoingPages,
  refetch,
  scrollResetKey,
  notes,
  emptyState,
  footer,
  bottomPadding,
}: ScheduleListProps): ReactNode {
  const { t } = useTranslation();
  const today = getBishkekDay(now);
  const hasLargeText = useHasLargeText();
  const dayIndices = rows.flatMap((row, index) => (row.type === 'day' ? [index] : []));
  const isEmpty = rows.length === 0 && ongoingEvents.length === 0;

  function loadOngoingPage(): void {
    if (ongoingPages.hasNextPage) void ongoingPages.fetchNextPage({ cancelRefetch: false });
  }

  function renderRow({ item, target }: ListRenderItemInfo<ScheduleRow>): ReactElement {
    if (item.type === 'day') {
      const isSticky = target === 'StickyHeader';
      return (
        <DayHeader day={item.day} eventCount={item.eventCount} today={today} isSticky={isSticky} />
      );
    }
    if (item.type === 'featured') return <FeaturedEventCard event={item.event} today={today} />;
    return (
      <>
        {item.hasDivider && <Divider />}
        <EventRow event={item.event} today={today} />
      </>
    );
  }

  return (
    <PagedList
      scrollResetKey={scrollResetKey}
      query={scheduledPages}
      refetch={refetch}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      // In large text, a pinned header would cover a third of the list.
      stickyHeaderIndices={hasLargeText ? [] : dayIndices}
      contentContainerStyle={{
        paddingHorizontal: sizes.screenMargin,
        paddingBottom: bottomPadding,
      }}
      ListHeaderComponent={
        <View className="pt-1">
          {notes}
          {!isEmpty && <TimeZoneNote now={now} />}
          {ongoingEvents.length > 0 && (
            <View className="-mx-screenMargin pb-1">
              <SectionHeader title={t('events.onNow')} className="px-screenMargin" />
              <EventCarousel
                key={scrollResetKey}
                events={ongoingEvents}
                today={today}
                onEndReached={loadOngoingPage}
              />
            </View>
          )}
        </View>
      }
      ListFooterComponent={isEmpty ? null : footer}
      skeleton={<ScheduleSkeleton />}
      emptyState={isEmpty ? emptyState : <View />}
    />
  );
}
