import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Compass from 'lucide-react-native/icons/compass';
import LogIn from 'lucide-react-native/icons/log-in';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Scene } from '@/api/generated/types.gen';
import { DirectionPicker } from '@/components/panorama/DirectionPicker';
import { usePanoramaCamera } from '@/components/panorama/usePanoramaCamera';
import { Divider } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { showMenu } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { HotspotBar } from './HotspotBar';
import { placeHotspot, removeHotspot, roundAngle } from './scenes';
import { useSceneName } from './useSceneName';

interface SceneViewerProps {
  scene: Scene;
  scenes: Scene[];
  onChange: (scene: Scene) => void;
  onSelect: (sceneId: string) => void;
}

/** The visitors' panorama under a crosshair, which aims hotspots and the opening direction. */
export function SceneViewer({ scene, scenes, onChange, onSelect }: SceneViewerProps): ReactNode {
  const { t } = useTranslation();
  const camera = usePanoramaCamera();
  const getSceneName = useSceneName(scenes);

  function placeAtCrosshair(toSceneId: string): void {
    const newScene = placeHotspot(scene, toSceneId, camera.getView());
    if (!newScene) return showToast(t('editor.tour.tooManyHotspots'), { icon: CircleAlert });
    onChange(newScene);
    showToast(t('editor.tour.hotspotPlaced'), { icon: Check });
  }

  function setOpeningDirection(): void {
    onChange({ ...scene, initialYaw: roundAngle(camera.getView().yaw) });
    showToast(t('editor.tour.directionSet'), { icon: Compass });
  }

  function showHotspotMenu(toSceneId: string): void {
    showMenu({
      title: getSceneName(toSceneId),
      actions: [
        { label: t('editor.tour.openScene'), icon: LogIn, onPress: () => onSelect(toSceneId) },
        {
          label: t('editor.tour.removeHotspot'),
          icon: Trash,
          isDestructive: true,
          onPress: () => onChange(removeHotspot(scene, toSceneId)),
        },
      ],
    });
  }

  const hotspots = scene.hotspots.map(({ toSceneId, yaw, pitch }) => ({
    yaw,
    pitch,
    label: getSceneName(toSceneId),
    accessibilityLabel: t('editor.tour.hotspot', { title: getSceneName(toSceneId) }),
    onPress: () => showHotspotMenu(toSceneId),
  }));

  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      <DirectionPicker
        camera={camera}
        scene={scene}
        hotspots={hotspots}
        hint={t('editor.tour.aimHint')}
      />
      <HotspotBar scene={scene} scenes={scenes} onPlace={placeAtCrosshair} />
      <Divider className="ml-4" />
      <ListRow
        icon={Compass}
        title={t('editor.tour.setDirection')}
        onPress={setOpeningDirection}
        trailing={
          <Text variant="small" color="onSurfaceMuted">
            {`${Math.round(scene.initialYaw)}°`}
          </Text>
        }
      />
    </View>
  );
}
