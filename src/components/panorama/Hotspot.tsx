import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useCallback, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MAX_OVERLAY_FONT_SCALE } from '@/theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { PanoramaCamera } from './camera';
import { isInViewport, projectDirection } from './projection';
import { useCameraValue } from './useCameraValue';
import type { Direction, PanoramaView, Viewport } from './view';

const WIDTH = 168;
const DISC_SIZE = 60;

export interface PanoramaHotspot extends Direction {
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

interface HotspotProps {
  hotspot: PanoramaHotspot;
  camera: PanoramaCamera;
  viewport: Viewport;
}

/** A button that follows a direction in the scene. It is mounted only while it is in view. */
export function Hotspot({ hotspot, camera, viewport }: HotspotProps): ReactNode {
  const { yaw, pitch } = hotspot;
  const project = useCallback(
    (view: PanoramaView) => projectDirection({ yaw, pitch }, view, viewport),
    [yaw, pitch, viewport],
  );
  const isVisible = useSyncExternalStore(camera.subscribe, () =>
    isInViewport(project(camera.getView()), viewport, WIDTH / 2),
  );
  return isVisible && <HotspotButton hotspot={hotspot} camera={camera} project={project} />;
}

interface HotspotButtonProps extends Omit<HotspotProps, 'viewport'> {
  project: (view: PanoramaView) => ReturnType<typeof projectDirection>;
}

function HotspotButton({ hotspot, camera, project }: HotspotButtonProps): ReactNode {
  const position = useCameraValue(camera, project);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = position.get() ?? { x: -WIDTH, y: 0 };
    return { transform: [{ translateX: x - WIDTH / 2 }, { translateY: y - DISC_SIZE / 2 }] };
  });
  return (
    <Animated.View style={[styles.anchor, positionStyle]}>
      <Touchable
        aria-label={hotspot.accessibilityLabel}
        onPress={hotspot.onPress}
        className="items-center gap-1.5"
      >
        <View
          className="items-center justify-center rounded-full border border-onSurface/60 bg-background/30"
          style={styles.disc}
        >
          <View className="h-touchTarget w-touchTarget items-center justify-center rounded-full bg-onSurface">
            <Icon icon={ArrowUp} color="background" />
          </View>
        </View>
        <View className="rounded-tile bg-overlay px-2.5 py-1">
          <Text
            variant="caption"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
            className="text-center"
          >
            {hotspot.label}
          </Text>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: WIDTH,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  disc: { width: DISC_SIZE, height: DISC_SIZE },
});
