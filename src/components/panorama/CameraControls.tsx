import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../ui/IconButton';
import type { PanoramaCamera } from './camera';
import { useCameraActions } from './useCameraActions';

/** Buttons that turn and zoom the view, for a user who cannot drag or pinch. */
export function CameraControls({ camera }: { camera: PanoramaCamera }): ReactNode {
  return (
    <View className="flex-row self-center rounded-full border border-border bg-overlay px-1">
      {useCameraActions(camera).map(({ label, icon, run }) => (
        <IconButton key={label} variant="plain" icon={icon} label={label} onPress={run} />
      ))}
    </View>
  );
}
