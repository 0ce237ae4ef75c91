import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { VenueSummary } from '@/api/generated/types.gen';
import { useFormat } from '@/i18n/useFormat';
import { VenueCover } from './CategoryThumbnail';
import { ContentText } from './ContentText';
import { shortenLongName } from './longName';
import { RatingLine } from './RatingLine';
import { VenueTypeLabel } from './TypeLabel';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';
import { useHasLargeText } from './ui/useHasLargeText';

interface VenueRowProps {
  venue: VenueSummary;
  distanceKm?: number | null;
  onPress: (venue: VenueSummary) => void;
}

export const VenueRow = memo(function VenueRow({
  venue,
  distanceKm = null,
  onPress,
}: VenueRowProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatDistance } = useFormat();
  return (
    <Touchable onPress={() => onPress(venue)} className="flex-row items-center gap-3.5 py-2.5">
      {!hasLargeText && <VenueCover venue={venue} className="h-20 w-20 rounded-thumbnail" />}
      <View className="flex-1 gap-1">
        <View
          className={clsx(
            'flex-row items-center justify-between gap-x-2',
            hasLargeText && 'flex-wrap',
          )}
        >
          <VenueTypeLabel type={venue.type} />
          <Text variant="small" color="onSurfaceVariant" className="shrink-0">
            {distanceKm === null ? t(`shortRegions.${venue.region}`) : formatDistance(distanceKm)}
          </Text>
        </View>
        <ContentText
          value={venue.name}
          formatText={shortenLongName}
          variant="heading3"
          numberOfLines={hasLargeText ? 5 : 3}
        />
        <RatingLine venue={venue} details={[venue.hasTour && t('common.tour')]} />
      </View>
    </Touchable>
  );
});
