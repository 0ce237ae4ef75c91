import { useNavigation } from '@react-navigation/native';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { VenueSummary } from '@/api/generated/types.gen';
import { RouteButton } from '@/components/links/RouteButton';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';

interface VenueActionsProps {
  venue: VenueSummary;
  /** The summary only says whether a tour exists; its id comes with the details. */
  tourId: string | null;
  isLoading: boolean;
  /** Shown beside Route. */
  reviewButton: ReactNode;
}

export function VenueActions({
  venue,
  tourId,
  isLoading,
  reviewButton,
}: VenueActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTourExpected = isLoading && venue.hasTour;
  return (
    <View className="gap-2">
      {isTourExpected && <Skeleton className="h-control rounded-control" />}
      {tourId && (
        <Button
          icon={Rotate3d}
          label={t('venues.openTour')}
          onPress={() => navigation.navigate('Tour', { tourId, venueId: venue.id })}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <View className="grow">
          <RouteButton
            isCompact
            variant={tourId || isTourExpected ? 'secondary' : 'primary'}
            destination={venue}
            className="grow"
          />
        </View>
        <View className="grow">{reviewButton}</View>
      </View>
    </View>
  );
}
