import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ModerationReview } from '@/api/generated/types.gen';
import { ReviewPhotos } from '@/components/reviews/ReviewPhotos';
import { ReviewRatingLine } from '@/components/reviews/ReviewRatingLine';
import { ReviewText } from '@/components/reviews/ReviewText';
import { ReviewVenueRow } from '@/components/reviews/ReviewVenueRow';
import { IconButton } from '@/components/ui/IconButton';
import { showMenu } from '@/components/ui/overlays';
import { ModerationActions } from './ModerationActions';
import { ReportBadges } from './ReportBadges';
import { useSetSuspended } from './useSetSuspended';

export function ModerationCard({ review }: { review: ModerationReview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setSuspended = useSetSuspended();
  const { venueId, userId, authorName: name, isAuthorSuspended } = review;

  function showCardMenu(): void {
    showMenu({
      title: name,
      actions: [
        {
          label: t('moderation.openVenue'),
          icon: MapPin,
          onPress: () => navigation.navigate('Venue', { venueId }),
        },
        {
          label: t(`moderation.suspension.${isAuthorSuspended ? 'lift' : 'action'}`),
          icon: isAuthorSuspended ? UserRoundCheck : UserRoundX,
          isDestructive: !isAuthorSuspended,
          onPress: () => setSuspended({ id: userId, name, isSuspended: !isAuthorSuspended }),
        },
      ],
    });
  }

  return (
    <View role="article" className="mb-3 gap-2.5 rounded-card border border-border bg-surface p-4">
      <View className="flex-row">
        <View className="flex-1">
          <ReviewVenueRow isCompact venue={review.venue} />
        </View>
        <IconButton
          variant="plain"
          icon={EllipsisVertical}
          color="onSurfaceMuted"
          label={`${t('common.moreActions')}: ${name}`}
          onPress={showCardMenu}
          className="-mr-3"
        />
      </View>
      <ReviewRatingLine review={review} isAuthorShown />
      <ReviewText text={review.text} />
      <ReviewPhotos review={review} />
      <ReportBadges review={review} />
      {/* The key keeps a recycled card from showing another review's running request. */}
      <ModerationActions key={review.id} review={review} />
    </View>
  );
}
