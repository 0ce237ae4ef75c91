import type { ReactNode } from 'react';
import MapView, { type LatLng } from 'react-native-maps';
import type { PinPickerMapProps } from '@/adapters/map';
import { convertToCoordinates, convertToLatLng } from './region';
import { SnapshotMarker } from './SnapshotMarker';
import { useGoogleMap } from './useGoogleMap';

export function PinPickerMap(props: PinPickerMapProps): ReactNode {
  const { accessibilityLabel, camera, pin, pinMarker, onPinChange } = props;
  const { mapRef, mapProps, isReady } = useGoogleMap(camera);

  function movePin(event: { nativeEvent: { coordinate: LatLng } }): void {
    onPinChange(convertToCoordinates(event.nativeEvent.coordinate));
  }

  return (
    <MapView {...mapProps} ref={mapRef} accessibilityLabel={accessibilityLabel} onPress={movePin}>
      {isReady && pin && (
        <SnapshotMarker
          marker={pinMarker}
          coordinate={convertToLatLng(pin)}
          draggable
          onDragEnd={movePin}
        />
      )}
    </MapView>
  );
}
