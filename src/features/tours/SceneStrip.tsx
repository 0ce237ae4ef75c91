import { clsx } from 'clsx';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Scene } from '@/api/generated/types.gen';
import { MediaImage } from '@/components/MediaImage';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSceneTitle } from './useSceneTitle';

const TILE_WIDTH = 102;

interface SceneStripProps {
  scenes: Scene[];
  selectedScene: Scene;
  /** False until the first panorama is on screen, which the thumbnails would delay. */
  hasThumbnails: boolean;
  onSelect: (sceneId: string) => void;
}

export function SceneStrip({
  scenes,
  selectedScene,
  hasThumbnails,
  onSelect,
}: SceneStripProps): ReactNode {
  const getTitle = useSceneTitle(scenes);
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const centeredOffset =
    (scenes.indexOf(selectedScene) + 0.5) * TILE_WIDTH - useWindowDimensions().width / 2;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, centeredOffset), animated: !isMotionReduced });
  }, [centeredOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="px-floatingMargin"
    >
      <View role="tablist" className="flex-row">
        {scenes.map(scene => {
          const isSelected = scene === selectedScene;
          return (
            <Touchable
              key={scene.id}
              role="tab"
              aria-label={getTitle(scene)}
              aria-selected={isSelected}
              onPress={() => onSelect(scene.id)}
              className="gap-1"
              style={{ width: TILE_WIDTH }}
            >
              <View
                className={clsx(
                  'self-start rounded-thumbnail border-2 p-0.5',
                  isSelected ? 'border-accentLight' : 'border-transparent',
                )}
              >
                {hasThumbnails ? (
                  <MediaImage
                    mediaKey={scene.panoramaKey}
                    size="thumbnail"
                    kind="tour"
                    className="h-15.5 w-23 rounded-tile"
                  />
                ) : (
                  <Skeleton className="h-15.5 w-23 rounded-tile" />
                )}
              </View>
              <Text
                variant="caption"
                color={isSelected ? 'accentLight' : 'onSurface'}
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
                className="px-1"
              >
                {getTitle(scene)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
