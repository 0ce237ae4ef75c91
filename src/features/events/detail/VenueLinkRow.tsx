import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { EventVenue } from '@/api/generated/types.gen';
import { TranslationBadge } from '@/components/ContentText';
import { MediaImage } from '@/components/MediaImage';
import { ListRow } from '@/components/ui/ListRow';
import { useDistanceKm } from '@/components/useDistanceKm';
import { useLocalize } from '@/i18n/localize';
import { joinDetails, useFormat } from '@/i18n/useFormat';

export function VenueLinkRow({ venue }: { venue: EventVenue }): ReactNode {
  const navigation = useNavigation();
  const localize = useLocalize();
  const { formatDistance } = useFormat();
  const distanceKm = useDistanceKm(venue);
  const name = localize(venue.name);
  const address = localize(venue.address);
  return (
    <ListRow
      leading={
        <MediaImage mediaKey={venue.coverKey} size="thumbnail" className="h-12 w-12 rounded-tile" />
      }
      title={name.text}
      subtitle={joinDetails(distanceKm !== null && formatDistance(distanceKm), address.text)}
      hasChevron
      onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
    >
      {(name.isFallback || address.isFallback) && <TranslationBadge />}
    </ListRow>
  );
}
