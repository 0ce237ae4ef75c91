import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Review, Venue } from '@/api/generated/types.gen';
import { PagedList } from '@/components/PagedList';
import { sizes } from '@/theme/tokens';
import { NoReviews } from './list/NoReviews';
import { RatingSummary } from './list/RatingSummary';
import { ReportSheet } from './list/ReportSheet';
import { ReviewItem } from './list/ReviewItem';
import { ReviewsSkeleton } from './list/ReviewsSkeleton';
import { useVenueReviews } from './queries';

/** All reviews of a venue, newest first. The histogram appears once `venue` has loaded. */
export function ReviewList({ venueId, venue }: { venueId: string; venue?: Venue }): ReactNode {
  const query = useVenueReviews(venueId);
  const [reportedReview, setReportedReview] = useState<Review | null>(null);
  return (
    <>
      <PagedList
        query={query}
        data={query.data}
        keyExtractor={review => review.id}
        renderItem={({ item }) => <ReviewItem review={item} onReport={setReportedReview} />}
        ListHeaderComponent={venue && <RatingSummary venue={venue} />}
        skeleton={<ReviewsSkeleton rowCount={4} />}
        emptyState={<NoReviews hasRatings={Boolean(venue?.reviewCount)} />}
        contentContainerStyle={styles.content}
      />
      <ReportSheet review={reportedReview} onClose={() => setReportedReview(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingTop: 12 },
});
