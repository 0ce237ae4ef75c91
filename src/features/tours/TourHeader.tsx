import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalizedText, Scene } from '@/api/generated/types.gen';
import { TranslationBadge } from '@/components/ContentText';
import { shortenLongName } from '@/components/longName';
import type { PanoramaCamera } from '@/components/panorama/camera';
import { CameraControls } from '@/components/panorama/CameraControls';
import { BackButton } from '@/components/ui/NavigationBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalize } from '@/i18n/localize';
import { MAX_OVERLAY_FONT_SCALE } from '@/theme/tokens';
import { PassThroughView } from './PassThroughView';
import { HeadingIndicator } from './HeadingIndicator';

interface TourHeaderProps {
  camera: PanoramaCamera;
  scene: Scene;
  sceneTitle: string;
  venueName: LocalizedText;
}

export function TourHeader({ camera, scene, sceneTitle, venueName }: TourHeaderProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const [areControlsOpen, setAreControlsOpen] = useState(false);
  return (
    <PassThroughView className="gap-2 px-floatingMargin pt-1.5">
      <PassThroughView className="flex-row items-start gap-2">
        <BackButton isClose variant="overlay" />
        <View className="pointer-events-none flex-1 items-start">
          <View className="min-h-touchTarget max-w-full justify-center rounded-control bg-overlayLight px-3 py-0.5">
            <Text
              role="heading"
              variant="heading3"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
            >
              {sceneTitle}
            </Text>
            <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
              {shortenLongName(localize(venueName).text)}
            </Text>
          </View>
          {localize(scene.title).isFallback && (
            <View className="mt-1 rounded-full bg-overlay">
              <TranslationBadge />
            </View>
          )}
        </View>
        <Touchable
          aria-label={t('tours.viewControls')}
          aria-expanded={areControlsOpen}
          onPress={() => setAreControlsOpen(!areControlsOpen)}
          className={clsx(
            'h-touchTarget w-touchTarget items-center justify-center rounded-full border bg-overlayLight',
            areControlsOpen ? 'border-accent' : 'border-border',
          )}
        >
          <HeadingIndicator
            camera={camera}
            hotspotYaws={scene.hotspots.map(hotspot => hotspot.yaw)}
          />
        </Touchable>
      </PassThroughView>
      {areControlsOpen && <CameraControls camera={camera} />}
    </PassThroughView>
  );
}
