import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { VenueSummary } from '@/api/generated/types.gen';
import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { ContentText } from '@/components/ContentText';
import { getTitleVariant } from '@/components/hero/titleVariant';
import { VenueTypeLabel } from '@/components/TypeLabel';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useDistanceKm } from '@/components/useDistanceKm';
import { useLocalize } from '@/i18n/localize';
import { joinDetails, useFormat } from '@/i18n/useFormat';

function VenueRating({ venue }: { venue: VenueSummary }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatDistance, formatRating } = useFormat();
  const distanceKm = useDistanceKm(venue);
  const isRated = venue.reviewCount > 0;
  const details = joinDetails(
    isRated ? t('counts.reviews', { count: venue.reviewCount }) : t('rating.none'),
    distanceKm !== null && formatDistance(distanceKm),
  );

  return (
    <View className={hasLargeText ? 'gap-1' : 'flex-row items-center gap-2'}>
      {isRated && <Stars rating={venue.ratingAvg} />}
      <Text color="onSurfaceVariant" className="shrink">
        {isRated ? (
          <>
            <Text variant="label">{formatRating(venue.ratingAvg)}</Text> · {details}
          </>
        ) : (
          details
        )}
      </Text>
    </View>
  );
}

export function VenueHeading({ venue }: { venue: VenueSummary }): ReactNode {
  const { t } = useTranslation();
  const name = useLocalize()(venue.name).text;
  return (
    <View className="gap-1.5 px-screenMargin">
      <VenueTypeLabel type={venue.type} detail={t(`regions.${venue.region}`)} />
      <ContentText role="heading" value={venue.name} variant={getTitleVariant(name)} />
      <AfterFirstFrame>
        <VenueRating venue={venue} />
      </AfterFirstFrame>
    </View>
  );
}
