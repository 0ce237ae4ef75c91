import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Scene, Tour } from '@/api/generated/types.gen';
import { PanoramaViewer } from '@/components/panorama/PanoramaViewer';
import { usePanorama } from '@/components/panorama/usePanorama';
import { usePanoramaCamera } from '@/components/panorama/usePanoramaCamera';
import { EdgeFade } from '@/components/ui/gradients';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { useBottomInset } from '@/components/ui/insets';
import { PassThroughView } from './PassThroughView';
import { PreviewPrefetch } from './PreviewPrefetch';
import { listSceneLinks } from './sceneLinks';
import { TourFooter } from './TourFooter';
import { TourHeader } from './TourHeader';
import { dismissTourHint, TourNotice } from './TourNotice';
import { TourUnavailable } from './TourUnavailable';
import { useGyroscope } from './useGyroscope';
import { useSceneTitle } from './useSceneTitle';

const TOP_FADE_HEIGHT = 80;
const BOTTOM_FADE_HEIGHT = 220;

export function TourViewer({ tour, firstScene }: { tour: Tour; firstScene: Scene }): ReactNode {
  const { scenes, venueId, venueName } = tour;
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset();
  const getTitle = useSceneTitle(scenes);
  const [selectedSceneId, setSelectedSceneId] = useState<string>();
  // An editor may remove the selected scene while the tour is open.
  const selectedScene = scenes.find(({ id }) => id === selectedSceneId) ?? firstScene;

  const camera = usePanoramaCamera();
  const panorama = usePanorama(camera, selectedScene);
  const hasFailed = panorama.status === 'failed';
  const gyroscope = useGyroscope(camera, panorama.canvasProps.isPaused || hasFailed);
  const shownScene = scenes.find(({ id }) => id === panorama.shownSceneId);
  const links = shownScene ? listSceneLinks(shownScene, scenes) : [];
  const title = getTitle(shownScene ?? selectedScene);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  function selectScene(sceneId: string): void {
    playSelectionHaptic();
    dismissTourHint();
    setSelectedSceneId(sceneId);
  }

  if (hasFailed) {
    const previousScene = shownScene === selectedScene ? undefined : shownScene;
    return (
      <TourUnavailable
        venueId={venueId}
        onRetry={panorama.retry}
        onPreviousScene={
          previousScene &&
          (() => {
            selectScene(previousScene.id);
            panorama.retry();
          })
        }
      />
    );
  }
  return (
    <View className="flex-1 bg-background" style={{ paddingTop, paddingBottom }}>
      <PanoramaViewer
        panorama={panorama}
        label={t('tours.panorama', { title })}
        onDragStart={dismissTourHint}
        hotspots={links.map(({ target, ...direction }) => ({
          ...direction,
          label: getTitle(target),
          accessibilityLabel: t('tours.goToScene', { title: getTitle(target) }),
          onPress: () => selectScene(target.id),
        }))}
      />
      <EdgeFade edge="top" height={paddingTop + TOP_FADE_HEIGHT} opacity={0.8} />
      <EdgeFade edge="bottom" height={paddingBottom + BOTTOM_FADE_HEIGHT} />
      <TourHeader
        camera={camera}
        scene={shownScene ?? selectedScene}
        sceneTitle={title}
        venueName={venueName}
      />
      <PassThroughView className="flex-1 justify-end">
        <TourNotice panorama={panorama} isGyroscopeOn={gyroscope.isSupported && gyroscope.isOn} />
        <TourFooter
          gyroscope={gyroscope}
          scenes={scenes}
          selectedScene={selectedScene}
          hasThumbnails={panorama.shownSceneId !== null}
          onSelect={selectScene}
        />
      </PassThroughView>
      {panorama.status !== 'loading' &&
        links.map(({ target }, index) => (
          <PreviewPrefetch key={index} panoramaKey={target.panoramaKey} />
        ))}
    </View>
  );
}
