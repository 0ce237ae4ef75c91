import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { TranslationBadge } from '@/components/ContentText';
import { MediaImage } from '@/components/MediaImage';
import { ListRow } from '@/components/ui/ListRow';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useDistanceKm } from '@/components/useDistanceKm';
import { useLocalize } from '@/i18n/localize';
import { joinDetails, useFormat } from '@/i18n/useFormat';
import { IconTile } from './IconTile';
import type { KnownEvent } from './useEvent';

export function VenueLinkRow({ venue }: Pick<KnownEvent, 'venue'>): ReactNode {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const localize = useLocalize();
  const { formatDistance } = useFormat();
  const distanceKm = useDistanceKm(venue);
  const name = localize(venue.name);
  const address = venue.address && localize(venue.address);
  const tile = venue.coverKey ? (
    <MediaImage mediaKey={venue.coverKey} size="thumbnail" className="h-12 w-12 rounded-tile" />
  ) : (
    <IconTile icon={MapPin} />
  );
  return (
    <ListRow
      leading={!hasLargeText && tile}
      title={name.text}
      subtitle={joinDetails(distanceKm !== null && formatDistance(distanceKm), address?.text)}
      hasChevron
      onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
    >
      {(name.isFallback || address?.isFallback) && <TranslationBadge />}
    </ListRow>
  );
}
