import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Scene } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { OptionSheet } from '../form/OptionSheet';
import { useSceneName } from './useSceneName';

interface HotspotBarProps {
  scene: Scene;
  scenes: Scene[];
  onPlace: (toSceneId: string) => void;
}

/** Chooses the scene that the next hotspot leads to, and places that hotspot. */
export function HotspotBar({ scene, scenes, onPlace }: HotspotBarProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const getSceneName = useSceneName(scenes);
  const [isOpen, setIsOpen] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const options = scenes
    .filter(({ id }) => id !== scene.id)
    .map(({ id }) => ({ value: id, label: getSceneName(id) }));
  const target = options.find(({ value }) => value === chosenId) ?? options[0];

  if (!target) {
    return (
      <Text variant="small" color="onSurfaceMuted" className="px-4 py-3">
        {t('editor.tour.secondSceneHint')}
      </Text>
    );
  }

  const label = t('editor.tour.hotspotTarget');
  const isPlaced = scene.hotspots.some(({ toSceneId }) => toSceneId === target.value);
  return (
    <View className={clsx('gap-2 py-2.5 pl-4 pr-3', !hasLargeText && 'flex-row items-center')}>
      <Touchable
        aria-label={`${label}: ${target.label}`}
        onPress={() => setIsOpen(true)}
        className="min-h-touchTarget shrink grow justify-center"
      >
        <Text variant="caption" color="onSurfaceMuted">
          {label}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="label" numberOfLines={1} className="shrink">
            {target.label}
          </Text>
          <Icon icon={ChevronDown} size="compact" />
        </View>
      </Touchable>
      <Button
        isCompact
        variant="secondary"
        icon={isPlaced ? Move : Plus}
        label={t(isPlaced ? 'editor.tour.moveHotspot' : 'editor.tour.placeHotspot')}
        onPress={() => onPlace(target.value)}
        className={clsx(!hasLargeText && 'max-w-44')}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={target.value}
        onChange={setChosenId}
      />
    </View>
  );
}
