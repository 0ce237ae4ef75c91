import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { VenueCover } from '@/components/CategoryThumbnail';
import { COMPACT_HERO_HEIGHT, HeroScreen } from '@/components/hero/HeroScreen';
import { HeroSkeleton } from '@/components/hero/HeroSkeleton';
import { ImageCarousel } from '@/components/hero/ImageCarousel';
import { ShareButton } from '@/components/links/ShareButton';
import { LoadErrorScreen } from '@/components/LoadError';
import { shortenName } from '@/components/shortenName';
import { Group } from '@/components/ui/Group';
import { SaveForOfflineRow } from '@/features/downloads/SaveForOfflineRow';
import { VenueEvents } from '@/features/events/venue/VenueEvents';
import { FavoriteButton } from '@/features/favorites/FavoriteButton';
import { VenueReviews } from '@/features/reviews/VenueReviews';
import { WriteReviewButton } from '@/features/reviews/WriteReviewButton';
import { useVenue } from '@/features/venues/useVenue';
import { VenueActions } from '@/features/venues/VenueActions';
import { VenueDetails } from '@/features/venues/VenueDetails';
import { VenueHeading } from '@/features/venues/VenueHeading';
import { useLocalize } from '@/i18n/localize';
import type { ScreenProps } from '@/navigation/types';

const HERO_HEIGHT = 452;

export function VenueScreen({ route }: ScreenProps<'Venue'>): ReactNode {
  const { venueId } = route.params;
  const { query, summary } = useVenue(venueId);
  const localize = useLocalize();

  if (!summary) {
    return query.isError ? (
      <LoadErrorScreen query={query} />
    ) : (
      <HeroSkeleton heroHeight={HERO_HEIGHT} />
    );
  }
  const venue = query.data;
  const name = localize(summary.name).text;
  const coverKeys = summary.coverKey ? [summary.coverKey] : [];
  const photoKeys = venue?.photoKeys ?? coverKeys;
  const hasPhotos = photoKeys.length > 0;
  return (
    <HeroScreen
      title={shortenName(name)}
      heroHeight={hasPhotos && !query.isLoadingError ? HERO_HEIGHT : COMPACT_HERO_HEIGHT}
      hero={
        hasPhotos ? (
          <ImageCarousel imageKeys={photoKeys} />
        ) : (
          <VenueCover venue={summary} className="flex-1 pt-8" />
        )
      }
      actions={
        <>
          <ShareButton text={name} path={`venues/${venueId}`} />
          <FavoriteButton venue={summary} variant="overlay" />
        </>
      }
    >
      <VenueHeading venue={summary} />
      <AfterFirstFrame>
        <View className="gap-4 px-screenMargin pt-4">
          <VenueActions
            venue={summary}
            tourId={venue?.tourId ?? null}
            isLoading={query.isPending}
            reviewButton={<WriteReviewButton venueId={venueId} />}
          />
          <VenueDetails summary={summary} query={query} />
          {venue && (
            <Group>
              <SaveForOfflineRow target={{ venueId }} />
            </Group>
          )}
        </View>
        {venue && <VenueEvents key={venueId} venueId={venueId} />}
        {venue && <VenueReviews venue={venue} />}
      </AfterFirstFrame>
    </HeroScreen>
  );
}
