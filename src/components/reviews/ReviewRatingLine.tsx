import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Review } from '@/api/generated/types.gen';
import { joinDetails, useFormat } from '@/i18n/useFormat';
import { Stars } from '../ui/Stars';
import { Text } from '../ui/Text';

interface ReviewRatingLineProps {
  review: Review;
  isAuthorShown?: boolean;
}

/** A review's stars, followed by its date. */
export function ReviewRatingLine({ review, isAuthorShown }: ReviewRatingLineProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
      <Stars rating={review.rating} />
      <Text variant="small" color="onSurfaceMuted" className="shrink">
        {joinDetails(
          isAuthorShown && review.authorName,
          formatTimeAgo(review.createdAt, new Date()),
          review.editedAt && t('reviews.edited'),
        )}
      </Text>
    </View>
  );
}
