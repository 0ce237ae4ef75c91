import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shortenName } from '@/components/shortenName';
import { ActionBar } from '@/components/ui/ActionBar';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { useVenueReviews } from '@/features/reviews/queries';
import { ReviewList } from '@/features/reviews/ReviewList';
import { WriteReviewButton } from '@/features/reviews/WriteReviewButton';
import { useVenue } from '@/features/venues/useVenue';
import { useLocalize } from '@/i18n/localize';
import type { ScreenProps } from '@/navigation/types';

export function VenueReviewsScreen({ route }: ScreenProps<'VenueReviews'>): ReactNode {
  const { venueId } = route.params;
  const { t } = useTranslation();
  const { query, summary } = useVenue(venueId);
  // Retry is then the screen's main action.
  const hasListFailed = useVenueReviews(venueId).isLoadingError;
  const localize = useLocalize();
  return (
    <Screen>
      <NavigationBar
        title={summary ? shortenName(localize(summary.name).text) : t('reviews.title')}
      />
      <ReviewList venueId={venueId} venue={query.data} />
      {summary && (
        <ActionBar>
          <WriteReviewButton venueId={venueId} isPrimary={!hasListFailed} />
        </ActionBar>
      )}
    </Screen>
  );
}
