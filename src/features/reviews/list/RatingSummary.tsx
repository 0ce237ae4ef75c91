import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Venue } from '@/api/generated/types.gen';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { STAR_VALUES, Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';

const DESCENDING_RATINGS = [...STAR_VALUES].reverse();
/** Larger digits would differ in width and misalign the bars. */
const MAX_BAR_FONT_SCALE = 1.3;

/** The average beside a histogram of the ratings. Renders nothing for an unrated venue. */
export function RatingSummary({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatRating } = useFormat();

  if (venue.reviewCount === 0) return null;
  return (
    <View className="flex-row items-center gap-6 pb-4">
      <View className="min-w-22 items-center gap-1">
        <Text variant="numeral">{formatRating(venue.ratingAvg)}</Text>
        <Stars rating={venue.ratingAvg} />
        <Text variant="small" color="onSurfaceMuted">
          {t('counts.reviews', { count: venue.reviewCount })}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        {DESCENDING_RATINGS.map(rating => {
          const count = venue.ratingCounts[rating - 1] ?? 0;
          const label = `${t('reviews.stars', { count: rating })}: ${t('counts.reviews', { count })}`;
          return (
            <View
              key={rating}
              accessible
              role="img"
              aria-label={label}
              className="flex-row items-center gap-2"
            >
              <Text
                variant="caption"
                color="onSurfaceMuted"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                className="min-w-2.5 text-center"
              >
                {rating}
              </Text>
              <View aria-hidden className="flex-1">
                <ProgressBar label={label} progress={count / venue.reviewCount} />
              </View>
              <Text
                variant="caption"
                color="onSurfaceMuted"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                className="min-w-7 text-right"
              >
                {formatNumber(count)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}
