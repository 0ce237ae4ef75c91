import Compass from 'lucide-react-native/icons/compass';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { copyCoordinates } from '@/components/links/showRouteMenu';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import {
  formatCoordinates,
  getBearingDegrees,
  getDistanceKm,
  type Coordinates,
} from '@/geo/coordinates';
import { useFormat } from '@/i18n/useFormat';
import { useCoordinates } from '@/stores/location';
import { getCompassDirection } from './compass';

/** The coordinates, distance and bearing, which lead to a venue when no map tiles load. */
export function PositionRow({ position }: { position: Coordinates }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const origin = useCoordinates();

  function describeBearing(from: Coordinates): string {
    const degrees = Math.round(getBearingDegrees(from, position)) % 360;
    return t('venues.bearing', {
      distance: formatDistance(getDistanceKm(from, position)),
      direction: t(`venues.directions.${getCompassDirection(degrees)}`),
      degrees,
    });
  }

  return (
    <ListRow
      icon={Compass}
      title={formatCoordinates(position)}
      subtitle={origin ? describeBearing(origin) : t('route.copy')}
      trailing={<Icon icon={Copy} size="compact" color="onSurfaceMuted" />}
      onPress={() => copyCoordinates(position)}
    />
  );
}
