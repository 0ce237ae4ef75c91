/** Stands in for react-native-maps, whose views exist only on a phone. */
import { useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';
import type { MapMarkerProps, MapViewProps } from 'react-native-maps';

export const PROVIDER_GOOGLE = 'google';

export const mapCommands = { animateCamera: jest.fn(), setCamera: jest.fn() };

export default function MapView({ ref, ...props }: MapViewProps & { ref?: Ref<unknown> }) {
  useImperativeHandle(ref, () => mapCommands);
  return <View {...props} />;
}

export function Marker(props: MapMarkerProps) {
  return <View accessible role="button" {...props} />;
}
