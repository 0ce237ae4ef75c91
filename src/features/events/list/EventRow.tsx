import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { EventSummary } from '@/api/generated/types.gen';
import { EventCategoryLabel } from '@/components/TypeLabel';
import { Text } from '@/components/ui/Text';
import { useDistanceKm } from '@/components/useDistanceKm';
import { getBishkekTime, type Day } from '@/i18n/bishkekTime';
import { useLocalize } from '@/i18n/localize';
import { useFormat } from '@/i18n/useFormat';
import { AdmissionLabel } from '../AdmissionLabel';
import { useEventFormat } from '../eventFormat';
import { EventLink } from '../EventLink';
import { EventPoster } from '../EventPoster';
import { isMultiDay } from '../eventTime';
import { EventTitle } from '../EventTitle';

export interface EventRowProps {
  event: EventSummary;
  today: Day;
}

export const EventRow = memo(function EventRow({ event, today }: EventRowProps): ReactNode {
  const { formatDistance } = useFormat();
  const { formatEnd } = useEventFormat();
  const venueName = useLocalize()(event.venue.name).text;
  const distanceKm = useDistanceKm(event.venue);
  return (
    <EventLink eventId={event.id} className="flex-row items-center gap-3.5 py-2">
      <EventPoster event={event} className="h-19 w-16 rounded-control" />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center justify-between gap-2">
          <EventCategoryLabel category={event.category} />
          <Text variant="smallStrong">{getBishkekTime(event.startsAt)}</Text>
        </View>
        <EventTitle event={event} variant="heading3" numberOfLines={2} />
        {isMultiDay(event) && (
          <Text variant="small" color="accentLight">
            {formatEnd(event, today)}
          </Text>
        )}
        <View className="min-h-6 flex-row items-center gap-2">
          <View className="flex-1 flex-row gap-1">
            <Text variant="small" color="onSurfaceMuted" numberOfLines={1} className="shrink">
              {venueName}
            </Text>
            {distanceKm !== null && (
              <Text variant="small" color="onSurfaceMuted" className="shrink-0">
                · {formatDistance(distanceKm)}
              </Text>
            )}
          </View>
          <AdmissionLabel event={event} />
        </View>
      </View>
    </EventLink>
  );
});
