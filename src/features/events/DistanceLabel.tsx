import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { useDistanceKm } from '@/components/useDistanceKm';
import type { Coordinates } from '@/geo/coordinates';
import { useFormat } from '@/i18n/useFormat';

/** Measured on the device, so that it follows the user and stays right in a stored list. */
export function DistanceLabel({ destination }: { destination: Coordinates }): ReactNode {
  const { formatDistance } = useFormat();
  const distanceKm = useDistanceKm(destination);
  if (distanceKm === null) return null;
  return (
    <Text variant="small" color="onSurfaceMuted">
      {formatDistance(distanceKm)}
    </Text>
  );
}
