import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBottomInset } from '@/components/ui/insets';
import { useNow } from '@/components/useNow';
import { getBishkekDay } from '@/i18n/bishkekTime';
import { createSchedule } from '../list/schedule';
import { ScheduleList } from '../list/ScheduleList';
import { useEventPages } from '../useEventPages';

/** All of a venue's upcoming events, by day. */
export function VenueSchedule({ venueId }: { venueId: string }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const bottomInset = useBottomInset();
  const pages = useEventPages({ venueId });
  const schedule = createSchedule(pages.data ?? [], {
    firstDay: getBishkekDay(now),
    now,
    hasNextPage: pages.hasNextPage,
  });
  return (
    <ScheduleList
      schedule={schedule}
      now={now}
      scheduledPages={pages}
      ongoingPages={pages}
      bottomPadding={bottomInset}
      emptyState={
        <EmptyState
          icon={CalendarDays}
          title={t('events.empty.title')}
          message={t('events.empty.venueMessage')}
        />
      }
    />
  );
}
