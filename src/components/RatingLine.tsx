import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { VenueSummary } from '@/api/generated/types.gen';
import { joinDetails, useFormat } from '@/i18n/useFormat';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

interface RatingLineProps {
  venue: Pick<VenueSummary, 'ratingAvg' | 'reviewCount'>;
  /** Follow the review count, separated by dots. Empty entries are left out. */
  details?: Parameters<typeof joinDetails>;
  isCountHidden?: boolean;
}

/** `★ 4.8 · 214 reviews · 450 m`, or "No reviews yet" with the same details. */
export function RatingLine({ venue, details = [], isCountHidden }: RatingLineProps): ReactNode {
  const { t } = useTranslation();
  const { formatRating } = useFormat();
  if (venue.reviewCount === 0) {
    return (
      <Text variant="small" color="onSurfaceMuted">
        {joinDetails(!isCountHidden && t('rating.none'), ...details)}
      </Text>
    );
  }
  const detailText = joinDetails(
    !isCountHidden && t('counts.reviews', { count: venue.reviewCount }),
    ...details,
  );
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={Star} size="small" color="accentLight" isFilled />
      <Text variant="small" color="onSurfaceMuted" className="shrink">
        <Text variant="smallStrong">{formatRating(venue.ratingAvg)}</Text>
        {detailText && ` · ${detailText}`}
      </Text>
    </View>
  );
}
