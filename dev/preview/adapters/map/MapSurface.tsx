import { useEffect, useEffectEvent, useState, type CSSProperties, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapPadding } from '@/adapters/map';
import type { Camera, Size } from '@/geo/camera';
import type { Coordinates } from '@/geo/coordinates';
import { mapColors } from '@/theme/mapStyle';
import { colors, fontFamilies } from '@/theme/tokens';
import { BasemapCanvas } from './basemap/BasemapCanvas';
import { useAnimatedCamera } from './useAnimatedCamera';
import { useMapGestures } from './useMapGestures';
import { panCamera, unprojectFromScreen, type Viewport } from './viewport';

const IDLE_DELAY_MS = 100;

const surfaceStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'grab',
  background: mapColors.land,
};

const creditStyle: CSSProperties = {
  position: 'absolute',
  left: 16,
  padding: '1px 5px',
  borderRadius: 6,
  background: colors.overlay,
  font: `9px ${fontFamilies.sans}`,
  color: colors.onSurfaceMuted,
  pointerEvents: 'none',
};

interface MapSurfaceProps {
  accessibilityLabel: string;
  camera: Camera;
  padding: MapPadding;
  onPress: (position: Coordinates) => void;
  onZoomChange?: (zoom: number) => void;
  renderMarkers: (viewport: Viewport) => ReactNode;
}

/** The movable base map. Tests read its camera from `data-center` and `data-zoom`. */
export function MapSurface(props: MapSurfaceProps): ReactNode {
  const { padding } = props;
  const offsetY = (padding.top - padding.bottom) / 2;
  const [camera, moveCamera] = useAnimatedCamera(props.camera, offsetY);
  const [size, setSize] = useState<Size | null>(null);
  const gestureHandlers = useMapGestures(moveCamera);
  const viewport = size && { ...camera, ...size };
  const { center } = panCamera(camera, { x: 0, y: -offsetY });

  const reportZoom = useEffectEvent((zoom: number) => props.onZoomChange?.(zoom));
  useEffect(() => {
    const timer = setTimeout(() => reportZoom(camera.zoom), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera.zoom]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <div
        role="group"
        aria-label={props.accessibilityLabel}
        data-center={`${center.lat.toFixed(4)}, ${center.lon.toFixed(4)}`}
        data-zoom={camera.zoom.toFixed(1)}
        style={surfaceStyle}
        {...gestureHandlers}
      >
        {viewport && (
          <>
            <BasemapCanvas
              {...viewport}
              onClick={pixel => props.onPress(unprojectFromScreen(viewport, pixel))}
            />
            {props.renderMarkers(viewport)}
          </>
        )}
        <span style={{ ...creditStyle, bottom: padding.bottom + 4 }}>
          © OpenStreetMap contributors · Natural Earth
        </span>
      </div>
    </View>
  );
}
