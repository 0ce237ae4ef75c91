import { useEffect, useRef, useState, type RefObject } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type MapView from 'react-native-maps';
import { PROVIDER_GOOGLE, type MapViewProps } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { MAX_ZOOM, MIN_ZOOM, type Camera } from '@/geo/camera';
import { mapColors, mapStyle } from '@/theme/mapStyle';
import { colors, motion } from '@/theme/tokens';
import { convertToLatLng, convertToRegion } from './region';

const fixedProps: MapViewProps = {
  provider: PROVIDER_GOOGLE,
  style: StyleSheet.absoluteFill,
  customMapStyle: mapStyle,
  loadingBackgroundColor: mapColors.land,
  loadingIndicatorColor: colors.accent,
  minZoomLevel: MIN_ZOOM,
  maxZoomLevel: MAX_ZOOM,
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  showsMyLocationButton: false,
  showsIndoors: false,
};

interface GoogleMap {
  mapRef: RefObject<MapView | null>;
  mapProps: MapViewProps;
  isReady: boolean;
}

/** Returns the props of a styled Google map that follows `camera` once it is ready. */
export function useGoogleMap(camera: Camera): GoogleMap {
  const mapRef = useRef<MapView>(null);
  const windowSize = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [initialRegion] = useState(() => convertToRegion(camera, windowSize));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    const target = { center: convertToLatLng(camera.center), zoom: camera.zoom };
    if (isMotionReduced) mapRef.current?.setCamera(target);
    else mapRef.current?.animateCamera(target, { duration: motion.enterMs });
  }, [camera, isReady, isMotionReduced]);

  return {
    mapRef,
    mapProps: { ...fixedProps, initialRegion, onMapReady: () => setIsReady(true) },
    isReady,
  };
}
