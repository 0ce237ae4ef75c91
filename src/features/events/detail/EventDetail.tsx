import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COMPACT_HERO_HEIGHT, HeroScreen } from '@/components/hero/HeroScreen';
import { ImageCarousel } from '@/components/hero/ImageCarousel';
import { RouteButton } from '@/components/links/RouteButton';
import { ShareButton } from '@/components/links/ShareButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { Group } from '@/components/ui/Group';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useNow } from '@/components/useNow';
import { getBishkekDay, getBishkekTime } from '@/i18n/bishkekTime';
import { useLocalize } from '@/i18n/localize';
import { joinDetails, useFormat } from '@/i18n/useFormat';
import { EventPoster } from '../EventPoster';
import { getLastDay, hasEnded } from '../eventTime';
import { AddToCalendarButton } from './AddToCalendarButton';
import { DateRow } from './DateRow';
import { EventHeading } from './EventHeading';
import { TicketRow } from './TicketRow';
import type { KnownEvent } from './useEvent';
import { VenueLinkRow } from './VenueLinkRow';

interface EventDetailProps {
  event: KnownEvent;
  heroHeight: number;
  description: ReactNode;
}

export function EventDetail({ event, heroHeight, description }: EventDetailProps): ReactNode {
  const now = useNow();
  const hasLargeText = useHasLargeText();
  const localize = useLocalize();
  const { formatDayRange } = useFormat();
  const title = localize(event.title).text;
  const imageKey = event.posterKey ?? event.venue.coverKey;
  const canAttend = event.status !== 'cancelled' && !hasEnded(event, now);
  const shareText = joinDetails(
    title,
    formatDayRange(getBishkekDay(event.startsAt), getLastDay(event)),
    getBishkekTime(event.startsAt),
    localize(event.venue.name).text,
  );
  // In large text, two pinned buttons would cover a quarter of the screen.
  const calendarButton = canAttend && <AddToCalendarButton event={event} />;

  return (
    <HeroScreen
      title={title}
      heroHeight={imageKey ? heroHeight : COMPACT_HERO_HEIGHT}
      hero={
        imageKey ? (
          <ImageCarousel imageKeys={[imageKey]} />
        ) : (
          <EventPoster event={event} className="flex-1 pt-8" />
        )
      }
      actions={<ShareButton text={shareText} path={`events/${event.id}`} />}
      footer={
        <ActionBar>
          {!hasLargeText && calendarButton}
          <RouteButton destination={event.venue} className="shrink grow" />
        </ActionBar>
      }
    >
      <View className="gap-4 px-screenMargin">
        <EventHeading event={event} now={now} />
        <Group>
          <DateRow event={event} now={now} />
          <VenueLinkRow venue={event.venue} />
          {canAttend && event.ticketUrl ? <TicketRow url={event.ticketUrl} /> : null}
        </Group>
        {hasLargeText && calendarButton}
        {description}
      </View>
    </HeroScreen>
  );
}
