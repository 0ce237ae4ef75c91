import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Review } from '@/api/generated/types.gen';
import { AuthorAvatar } from '@/components/reviews/AuthorAvatar';
import { ReviewPhotos } from '@/components/reviews/ReviewPhotos';
import { ReviewRatingLine } from '@/components/reviews/ReviewRatingLine';
import { ReviewText } from '@/components/reviews/ReviewText';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useSessionStore } from '@/stores/session';
import { useReviewMenu } from './useReviewMenu';

interface ReviewItemProps {
  review: Review;
  onReport: (review: Review) => void;
}

export function ReviewItem({ review, onReport }: ReviewItemProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = useSessionStore(state => state.dataOwnerId === review.userId);
  const menu = useReviewMenu(review, onReport);
  return (
    <View role="article" className="gap-2 border-t border-border pb-3.5 pt-2.5">
      <View className="flex-row items-center gap-2.5">
        <AuthorAvatar userId={review.userId} name={review.authorName} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="label" numberOfLines={2} className="shrink">
              {review.authorName}
            </Text>
            {isOwn && <Badge color="accentLight" label={t('reviews.you')} />}
          </View>
          <ReviewRatingLine review={review} />
        </View>
        <IconButton
          variant="plain"
          icon={Ellipsis}
          color="onSurfaceMuted"
          label={`${t('common.moreActions')}: ${review.authorName}`}
          onPress={isOwn ? menu.showAuthorMenu : menu.showReaderMenu}
          className="-mr-3"
        />
      </View>
      <ReviewText text={review.text} />
      <ReviewPhotos review={review} />
    </View>
  );
}
