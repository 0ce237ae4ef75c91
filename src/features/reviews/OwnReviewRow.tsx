import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OwnReview } from '@/api/generated/types.gen';
import { ReviewRatingLine } from '@/components/reviews/ReviewRatingLine';
import { ReviewVenueRow } from '@/components/reviews/ReviewVenueRow';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalize } from '@/i18n/localize';
import { useOpenReviewEditor } from './useOpenReviewEditor';

export function OwnReviewRow({ review }: { review: OwnReview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openEditor = useOpenReviewEditor();
  const { venue, venueId, isVenueAvailable } = review;
  const venueName = useLocalize()(venue.name).text;
  const isHidden = review.status === 'hidden';

  return (
    <View>
      <Touchable
        disabled={!isVenueAvailable}
        onPress={() => navigation.navigate('Venue', { venueId })}
        className="p-3"
      >
        <ReviewVenueRow hasCornerButton venue={venue}>
          <ReviewRatingLine review={review} />
          <Text variant="small" color="onSurfaceVariant" numberOfLines={2}>
            {review.text}
          </Text>
          {(isHidden || !isVenueAvailable) && (
            <View className="items-start gap-1.5 pt-0.5">
              {isHidden && <Badge icon={EyeOff} color="warning" label={t('reviews.own.hidden')} />}
              {!isVenueAvailable && (
                <Badge color="onSurfaceVariant" label={t('reviews.own.venueUnavailable')} />
              )}
            </View>
          )}
        </ReviewVenueRow>
      </Touchable>
      <IconButton
        variant="plain"
        icon={SquarePen}
        color="onSurfaceMuted"
        label={`${t('reviews.edit')}: ${venueName}`}
        onPress={() => openEditor(venueId)}
        className="absolute right-0 top-0"
      />
    </View>
  );
}
