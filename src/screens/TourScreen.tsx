import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getTourOptions } from '@/api/generated/@tanstack/react-query.gen';
import { PanoramaPlaceholder } from '@/components/panorama/PanoramaPlaceholder';
import { FloatingCloseButton } from '@/features/tours/FloatingCloseButton';
import { TourUnavailable } from '@/features/tours/TourUnavailable';
import { TourViewer } from '@/features/tours/TourViewer';
import type { ScreenProps } from '@/navigation/types';

export function TourScreen({ route }: ScreenProps<'Tour'>): ReactNode {
  const { tourId, venueId } = route.params;
  const { data: tour, isPending, refetch } = useQuery(getTourOptions({ path: { id: tourId } }));
  const firstScene = tour?.scenes[0];

  if (tour && firstScene) return <TourViewer key={tour.id} tour={tour} firstScene={firstScene} />;
  if (!isPending) return <TourUnavailable venueId={venueId} onRetry={refetch} />;
  return (
    <View className="flex-1">
      <PanoramaPlaceholder />
      <FloatingCloseButton />
    </View>
  );
}
