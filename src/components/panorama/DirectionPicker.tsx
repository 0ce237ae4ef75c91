import Crosshair from 'lucide-react-native/icons/crosshair';
import Move from 'lucide-react-native/icons/move';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { PanoramaCamera } from './camera';
import type { PanoramaHotspot } from './Hotspot';
import { PanoramaViewer } from './PanoramaViewer';
import { usePanorama, type PanoramaScene } from './usePanorama';

interface DirectionPickerProps {
  /** `camera.getView()` returns the yaw and pitch under the crosshair. */
  camera: PanoramaCamera;
  scene: PanoramaScene;
  hotspots: PanoramaHotspot[];
  hint: string;
}

/** A card-sized panorama under a fixed crosshair. */
export function DirectionPicker({
  camera,
  scene,
  hotspots,
  hint,
}: DirectionPickerProps): ReactNode {
  const { t } = useTranslation();
  const panorama = usePanorama(camera, scene);

  if (panorama.status === 'failed') {
    return (
      <View className="min-h-60 items-center justify-center gap-3 bg-surfaceRaised p-screenMargin">
        <Text color="onSurfaceVariant" className="text-center">
          {t('tours.loadFailed')}
        </Text>
        <Button
          isCompact
          variant="secondary"
          icon={RotateCcw}
          label={t('common.retry')}
          onPress={panorama.retry}
        />
      </View>
    );
  }
  const isShown = panorama.status !== 'loading';
  return (
    <View className="h-60">
      <PanoramaViewer panorama={panorama} label={hint} hotspots={isShown ? hotspots : []} />
      {isShown && (
        <View
          aria-hidden
          className="pointer-events-none absolute inset-0 items-center justify-center"
        >
          <View className="h-15 w-15 items-center justify-center rounded-full border-2 border-dashed border-onSurface bg-background/30">
            <View className="h-10 w-10 items-center justify-center rounded-full bg-onSurface">
              <Icon icon={Crosshair} color="background" />
            </View>
          </View>
          <View className="absolute inset-x-3 top-3 items-start">
            <Badge isOverImage icon={Move} label={hint} />
          </View>
        </View>
      )}
    </View>
  );
}
