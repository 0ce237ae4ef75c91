import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Review, Venue } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useIsOffline } from '@/offline/connectivity';
import { NoReviews } from './list/NoReviews';
import { RatingSummary } from './list/RatingSummary';
import { ReportSheet } from './list/ReportSheet';
import { ReviewItem } from './list/ReviewItem';
import { ReviewsPlaceholder } from './list/ReviewsPlaceholder';
import { useHasOwnReview, useVenueReviews } from './queries';
import { useOpenReviewEditor } from './useOpenReviewEditor';

const PREVIEW_COUNT = 3;

/** The reviews section of a venue: the histogram, the newest reviews and a link to all. */
export function VenueReviews({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const query = useVenueReviews(venue.id);
  const hasOwnReview = useHasOwnReview(venue.id);
  const openEditor = useOpenReviewEditor();
  const [reportedReview, setReportedReview] = useState<Review | null>(null);
  const reviews = query.data;

  return (
    <View className="px-screenMargin pt-4">
      <SectionHeader
        title={t('reviews.title')}
        trailing={
          <TextButton
            label={hasOwnReview ? t('reviews.editLink') : t('reviews.writeLink')}
            color={isOffline ? 'onSurfaceMuted' : 'accentLight'}
            onPress={() => openEditor(venue.id)}
          />
        }
      />
      <RatingSummary venue={venue} />
      {!reviews && <ReviewsPlaceholder query={query} />}
      {reviews?.length === 0 && <NoReviews hasRatings={venue.reviewCount > 0} />}
      {reviews?.slice(0, PREVIEW_COUNT).map(review => (
        <ReviewItem key={review.id} review={review} onReport={setReportedReview} />
      ))}
      {reviews && reviews.length > PREVIEW_COUNT && (
        <Button
          isCompact
          variant="secondary"
          label={t('reviews.showAll', { total: venue.reviewCount })}
          onPress={() => navigation.navigate('VenueReviews', { venueId: venue.id })}
        />
      )}
      <ReportSheet review={reportedReview} onClose={() => setReportedReview(null)} />
    </View>
  );
}
