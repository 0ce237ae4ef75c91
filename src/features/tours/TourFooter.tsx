import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Switch } from '@/components/ui/Switch';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { PassThroughView } from './PassThroughView';
import { SceneStrip } from './SceneStrip';
import type { Gyroscope } from './useGyroscope';

interface TourFooterProps extends ComponentProps<typeof SceneStrip> {
  gyroscope: Gyroscope;
}

export function TourFooter({ gyroscope, ...stripProps }: TourFooterProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { scenes, selectedScene } = stripProps;
  const hasSeveralScenes = scenes.length > 1;
  return (
    <PassThroughView className="gap-3">
      <PassThroughView className="min-h-touchTarget flex-row flex-wrap items-center gap-2 px-screenMargin">
        {hasSeveralScenes && !hasLargeText && (
          <Badge
            isOverImage
            label={t('tours.scenePosition', {
              position: scenes.indexOf(selectedScene) + 1,
              total: scenes.length,
            })}
          />
        )}
        {gyroscope.isSupported && (
          <Switch
            icon={Rotate3d}
            iconColor="accentLight"
            label={t('tours.gyroscope')}
            isOn={gyroscope.isOn}
            onChange={gyroscope.setIsOn}
            className="ml-auto rounded-full border border-border bg-overlay pl-3 pr-2"
          />
        )}
      </PassThroughView>
      {hasSeveralScenes && <SceneStrip {...stripProps} />}
    </PassThroughView>
  );
}
