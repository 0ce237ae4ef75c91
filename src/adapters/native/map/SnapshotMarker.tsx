import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import type { MapMarker } from '@/adapters/map';

/** Long enough for a marker's layout, text and image fade to finish. */
const SETTLE_DELAY_MS = 600;

interface SnapshotMarkerProps extends MapMarkerProps {
  marker: MapMarker;
}

/** A marker that stops tracking its view once settled: tracking redraws a bitmap every frame. */
export function SnapshotMarker({ marker, ...markerProps }: SnapshotMarkerProps): ReactNode {
  const { appearanceKey } = marker;
  const [settledKey, setSettledKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(appearanceKey), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  return (
    <Marker
      {...markerProps}
      anchor={marker.anchor}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={settledKey !== appearanceKey}
      stopPropagation
      onPress={marker.onPress}
    >
      {/* Android sizes the bitmap by the first native child, so it must not be flattened. */}
      <View collapsable={false}>{marker.view}</View>
    </Marker>
  );
}
