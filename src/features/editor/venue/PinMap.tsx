import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Move from 'lucide-react-native/icons/move';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '@/adapters/context';
import type { VenueType } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { useLocate } from '@/components/useLocate';
import type { Camera } from '@/geo/camera';
import { formatCoordinates, type Coordinates } from '@/geo/coordinates';
import { BISHKEK } from '@/geo/kyrgyzstan';
import { convertToCoordinateText, parseCoordinates } from './coordinateText';
import { createPinMarker } from './pinMarker';

const STREET_ZOOM = 15;
const CITY_ZOOM = 11;

interface PinMapProps {
  pin: Coordinates | null;
  type: VenueType | null;
  onPinChange: (pin: Coordinates) => void;
}

export function PinMap({ pin, type, onPinChange }: PinMapProps): ReactNode {
  const { t } = useTranslation();
  const { PinPickerMap } = useAdapters().map;
  const [camera, setCamera] = useState<Camera>({
    center: pin ?? BISHKEK,
    zoom: pin ? STREET_ZOOM : CITY_ZOOM,
  });
  const [shownPin, setShownPin] = useState(pin);
  const { locate, cancelLocate } = useLocate(
    center => setCamera({ center, zoom: STREET_ZOOM }),
    !pin,
  );

  // The camera follows typed coordinates, but holds still for a pin that was placed on the map.
  if (pin && (!shownPin || formatCoordinates(pin) !== formatCoordinates(shownPin))) {
    setShownPin(pin);
    setCamera({ center: pin, zoom: STREET_ZOOM });
  }

  function placePin(coordinates: Coordinates): void {
    cancelLocate();
    setShownPin(parseCoordinates(convertToCoordinateText(coordinates)));
    onPinChange(coordinates);
  }

  return (
    <View className="h-52 overflow-hidden rounded-group border border-border bg-surface">
      <PinPickerMap
        accessibilityLabel={t('editor.venue.map')}
        camera={camera}
        pin={pin}
        pinMarker={createPinMarker(type, t('editor.venue.pin'))}
        onPinChange={placePin}
      />
      <View className="pointer-events-none absolute inset-x-3 top-3 items-start">
        <Badge
          isOverImage
          icon={Move}
          label={t(pin ? 'editor.venue.movePin' : 'editor.venue.placePin')}
        />
      </View>
      <IconButton
        icon={LocateFixed}
        color="accentLight"
        label={t('editor.venue.locate')}
        onPress={locate}
        className="absolute bottom-2 right-2"
      />
    </View>
  );
}
