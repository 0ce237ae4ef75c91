import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { EventSummary } from '@/api/generated/types.gen';
import { EventCategoryLabel } from '@/components/TypeLabel';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { getBishkekTime, type Day } from '@/i18n/bishkekTime';
import { AdmissionLine } from '../AdmissionLine';
import { DistanceLabel } from '../DistanceLabel';
import { useEventFormat } from '../eventFormat';
import { EventLink } from '../EventLink';
import { EventPoster } from '../EventPoster';
import { isMultiDay } from '../eventTime';
import { EventTitle } from '../EventTitle';
import { VenueLabel } from '../VenueLabel';

export interface EventRowProps {
  event: EventSummary;
  today: Day;
}

export const EventRow = memo(function EventRow({ event, today }: EventRowProps): ReactNode {
  const { formatEnd } = useEventFormat();
  const hasLargeText = useHasLargeText();
  return (
    <EventLink eventId={event.id} className="flex-row items-center gap-3.5 py-2">
      {!hasLargeText && <EventPoster event={event} className="h-19 w-16 rounded-control" />}
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <EventCategoryLabel category={event.category} />
          <View className="flex-row gap-2.5">
            <DistanceLabel destination={event.venue} />
            <Text variant="smallStrong">{getBishkekTime(event.startsAt)}</Text>
          </View>
        </View>
        <EventTitle event={event} variant="heading3" numberOfLines={hasLargeText ? 4 : 2} />
        {isMultiDay(event) && (
          <Text variant="small" color="accentLight">
            {formatEnd(event, today)}
          </Text>
        )}
        <AdmissionLine event={event}>
          <VenueLabel venue={event.venue} />
        </AdmissionLine>
      </View>
    </EventLink>
  );
});
