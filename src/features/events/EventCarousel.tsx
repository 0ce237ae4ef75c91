import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import type { EventSummary } from '@/api/generated/types.gen';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import type { Day } from '@/i18n/bishkekTime';
import { sizes } from '@/theme/tokens';
import { AdmissionLine } from './AdmissionLine';
import { DistanceLabel } from './DistanceLabel';
import { useEventFormat } from './eventFormat';
import { EventLink } from './EventLink';
import { EventPoster } from './EventPoster';
import { EventTitle } from './EventTitle';
import { VenueLabel } from './VenueLabel';

const CARD_WIDTH = 304;
const CARD_GAP = 10;

interface EventCardProps {
  event: EventSummary;
  today: Day;
  width: number;
  isVenueHidden?: boolean;
}

const EventCard = memo(function EventCard({
  event,
  today,
  width,
  isVenueHidden,
}: EventCardProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatDates } = useEventFormat();
  return (
    <EventLink
      eventId={event.id}
      className="grow flex-row items-center gap-3 rounded-group border border-border bg-surface p-2 pr-3"
      style={{ width }}
    >
      {!hasLargeText && (
        <EventPoster event={event} className="min-h-18 w-15 self-stretch rounded-tile" />
      )}
      <View className={clsx('flex-1 gap-0.5', hasLargeText && 'self-start pl-1')}>
        <View
          className={clsx(
            'flex-row items-center justify-between gap-x-2',
            hasLargeText && 'flex-wrap',
          )}
        >
          <Text variant="overline" color="accentLight" className="shrink">
            {formatDates(event, today)}
          </Text>
          {!isVenueHidden && <DistanceLabel destination={event.venue} />}
        </View>
        <EventTitle event={event} variant="heading4" numberOfLines={2} />
        <AdmissionLine event={event}>
          {isVenueHidden ? (
            <Text variant="small" color="onSurfaceMuted">
              {t(`eventCategories.${event.category}`)}
            </Text>
          ) : (
            <VenueLabel venue={event.venue} />
          )}
        </AdmissionLine>
      </View>
    </EventLink>
  );
});

interface EventCarouselProps extends Pick<EventCardProps, 'today' | 'isVenueHidden'> {
  events: EventSummary[];
  onEndReached?: () => void;
}

/** A virtualized row of cards. It spans the screen's width and brings its own margins. */
export function EventCarousel({
  events,
  onEndReached,
  ...cardProps
}: EventCarouselProps): ReactNode {
  const contentWidth = useWindowDimensions().width - 2 * sizes.screenMargin;
  const width = events.length === 1 ? contentWidth : CARD_WIDTH;
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={events}
      keyExtractor={event => event.id}
      renderItem={({ item }) => <EventCard event={item} width={width} {...cardProps} />}
      initialNumToRender={2}
      windowSize={5}
      onEndReached={onEndReached}
      onEndReachedThreshold={3}
      contentContainerStyle={{ gap: CARD_GAP, paddingHorizontal: sizes.screenMargin }}
    />
  );
}
