import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { StyleSheet, View } from 'react-native';
import type { PanoramaCamera } from '@/components/panorama/camera';
import { useCameraValue } from '@/components/panorama/useCameraValue';
import type { PanoramaView } from '@/components/panorama/view';
import { toRadians } from '@/geo/angles';
import { colors } from '@/theme/tokens';

const SIZE = 36;
const VIEW_BOX = '-18 -18 36 36';
const RING_RADIUS = 14;
const CONE_PATH = 'M0 0 L-7 -12.1 A14 14 0 0 1 7 -12.1 Z';

function selectYaw(view: PanoramaView): number {
  return view.yaw;
}

interface HeadingIndicatorProps {
  camera: PanoramaCamera;
  hotspotYaws: number[];
}

/** The scene from above: a cone for the view, and a dot for each hotspot. */
export function HeadingIndicator({ camera, hotspotYaws }: HeadingIndicatorProps): ReactNode {
  const yaw = useCameraValue(camera, selectYaw);
  const coneStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${yaw.get().toFixed(1)}deg` }],
  }));
  return (
    <View aria-hidden>
      <Animated.View style={coneStyle}>
        <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
          <Path d={CONE_PATH} fill={colors.accentLight} />
        </Svg>
      </Animated.View>
      <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Circle r={RING_RADIUS} fill="none" stroke={colors.onSurfaceMuted} />
        <Circle r={2} fill={colors.onSurface} />
        {hotspotYaws.map((hotspotYaw, index) => (
          <Circle
            key={index}
            cx={RING_RADIUS * Math.sin(toRadians(hotspotYaw))}
            cy={-RING_RADIUS * Math.cos(toRadians(hotspotYaw))}
            r={3}
            fill={colors.onSurface}
            stroke={colors.background}
          />
        ))}
      </Svg>
    </View>
  );
}
