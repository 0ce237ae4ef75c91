import type { ReactNode } from 'react';
import type { PinPickerMapProps } from '@/adapters/map';
import { MapSurface } from './MapSurface';
import { MarkerButton } from './MarkerButton';
import { projectToScreen } from './viewport';

/** A click places the pin. Unlike on a phone, the pin cannot be dragged. */
export function PinPickerMap(props: PinPickerMapProps): ReactNode {
  const { accessibilityLabel, camera, pin, pinMarker, onPinChange } = props;
  return (
    <MapSurface
      accessibilityLabel={accessibilityLabel}
      camera={camera}
      padding={{ top: 0, bottom: 0 }}
      onPress={onPinChange}
      renderMarkers={viewport =>
        pin && <MarkerButton marker={pinMarker} pixel={projectToScreen(viewport, pin)} />
      }
    />
  );
}
