import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Scene } from '@/api/generated/types.gen';
import { MediaImage } from '@/components/MediaImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinDetails } from '@/i18n/useFormat';
import { listMissingLanguages } from '../form/translations';
import { LanguageStatus } from '../records/LanguageStatus';

interface SceneRowProps {
  scene: Scene;
  name: string;
  isSelected: boolean;
  /** Whether the tour has another scene for a hotspot to lead to. */
  needsHotspot: boolean;
  onPress: () => void;
}

export function SceneRow({
  scene,
  name,
  isSelected,
  needsHotspot,
  onPress,
}: SceneRowProps): ReactNode {
  const { t } = useTranslation();
  const hotspotCount = scene.hotspots.length;
  const idleColor = needsHotspot && hotspotCount === 0 ? 'warning' : 'onSurfaceMuted';
  return (
    <Touchable onPress={onPress} className="flex-1 flex-row items-center gap-2.5 py-2.5 pr-3">
      <MediaImage
        mediaKey={scene.panoramaKey}
        size="thumbnail"
        kind="tour"
        className={clsx('h-11 w-15 rounded-tile', isSelected && 'border-2 border-accent')}
      />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="shrink grow basis-28 gap-0.5">
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color={isSelected ? 'accentLight' : idleColor}>
            {joinDetails(
              isSelected && t('editor.tour.editing'),
              hotspotCount > 0
                ? t('editor.tour.hotspotCount', { count: hotspotCount })
                : t('editor.tour.noHotspots'),
            )}
          </Text>
        </View>
        <LanguageStatus missingLanguages={listMissingLanguages([scene.title])} />
      </View>
    </Touchable>
  );
}
