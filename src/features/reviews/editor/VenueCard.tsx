import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getVenueOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { VenueSummary } from '@/api/generated/types.gen';
import { VenueCover } from '@/components/CategoryThumbnail';
import { shortenLongName } from '@/components/longName';
import { VenueTypeLabel } from '@/components/TypeLabel';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useLocalize } from '@/i18n/localize';

interface VenueCardProps {
  venueId: string;
  /** The venue as the published review names it, which outlasts the venue's withdrawal. */
  knownVenue?: VenueSummary;
  /** The rating input. */
  children: ReactNode;
}

export function VenueCard({ venueId, knownVenue, children }: VenueCardProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const hasLargeText = useHasLargeText();
  const query = useQuery({ ...getVenueOptions({ path: { id: venueId } }), enabled: !knownVenue });
  const venue = knownVenue ?? query.data;
  return (
    <View className="rounded-card border border-border bg-surface">
      {venue && (
        <View className="flex-row items-center gap-3.5 border-b border-border p-3">
          <VenueCover
            venue={venue}
            className={clsx('rounded-thumbnail', hasLargeText ? 'h-14 w-14' : 'h-23 w-29')}
          />
          <View className="flex-1 gap-1">
            <VenueTypeLabel type={venue.type} />
            <Text variant="heading3" numberOfLines={3}>
              {shortenLongName(localize(venue.name).text)}
            </Text>
            <Text variant="small" color="onSurfaceMuted">
              {t(`regions.${venue.region}`)}
            </Text>
          </View>
        </View>
      )}
      {children}
    </View>
  );
}
