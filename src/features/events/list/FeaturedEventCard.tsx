import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EventCategoryLabel } from '@/components/TypeLabel';
import { EdgeFade } from '@/components/ui/gradients';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useDistanceKm } from '@/components/useDistanceKm';
import { getBishkekTime } from '@/i18n/bishkekTime';
import { useLocalize } from '@/i18n/localize';
import { useFormat } from '@/i18n/useFormat';
import { AdmissionLabel } from '../AdmissionLabel';
import { useEventFormat } from '../eventFormat';
import { EventLink } from '../EventLink';
import { EventPoster } from '../EventPoster';
import { isMultiDay } from '../eventTime';
import { EventTitle } from '../EventTitle';
import { VenueLabel } from '../VenueLabel';
import type { EventRowProps } from './EventRow';

/** A longer title would need more than two lines of the larger heading. */
const MAX_LARGE_TITLE_LENGTH = 22;

export function FeaturedEventCard({ event, today }: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatDistance } = useFormat();
  const { formatEnd } = useEventFormat();
  const localize = useLocalize();
  const distanceKm = useDistanceKm(event.venue);
  const isTitleShort = localize(event.title).text.length <= MAX_LARGE_TITLE_LENGTH;
  return (
    <EventLink
      eventId={event.id}
      className="mb-2 min-h-43 flex-row overflow-hidden rounded-card border border-border bg-surface"
    >
      <EdgeFade edge="top" height="100%" color="indigo" />
      {!hasLargeText && <EventPoster event={event} className="w-32" />}
      <View className="flex-1 gap-1.5 px-4 pb-3 pt-3.5">
        <EventCategoryLabel category={event.category} />
        <EventTitle
          event={event}
          variant={isTitleShort ? 'heading2' : 'heading3'}
          numberOfLines={3}
        />
        <View className="grow">
          <VenueLabel isFeatured venue={event.venue} />
          {distanceKm !== null && (
            <Text variant="small" color="onSurfaceVariant">
              {t('events.distanceAway', { distance: formatDistance(distanceKm) })}
            </Text>
          )}
          {isMultiDay(event) && (
            <Text variant="small" color="accentLight">
              {formatEnd(event, today)}
            </Text>
          )}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="heading2" color="accentLight">
            {getBishkekTime(event.startsAt)}
          </Text>
          <AdmissionLabel event={event} />
        </View>
      </View>
    </EventLink>
  );
}
