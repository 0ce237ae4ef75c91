import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { PanoramaCamera } from './camera';
import { useCameraActions } from './useCameraActions';
import { useCameraGesture } from './useCameraGesture';
import type { Viewport } from './view';

interface GestureSurfaceProps {
  camera: PanoramaCamera;
  viewport: Viewport;
  label: string;
  isBusy: boolean;
  onDragStart?: () => void;
}

/** Lies above the canvas, which would otherwise claim every touch on a phone. */
export function GestureSurface({
  camera,
  viewport,
  label,
  isBusy,
  onDragStart,
}: GestureSurfaceProps): ReactNode {
  const gesture = useCameraGesture(camera, viewport, onDragStart);
  const actions = useCameraActions(camera);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        aria-busy={isBusy}
        accessibilityActions={actions.map(action => ({ name: action.label, label: action.label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(action => action.label === nativeEvent.actionName)?.run()
        }
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
