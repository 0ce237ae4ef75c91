import { clsx } from 'clsx';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Scene } from '@/api/generated/types.gen';
import { MediaImage } from '@/components/MediaImage';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_OVERLAY_FONT_SCALE } from '@/theme/tokens';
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
  const { width, fontScale } = useWindowDimensions();
  // A tile widens with its title, so that a long word still fits on one line.
  const tileWidth = TILE_WIDTH * Math.min(Math.max(fontScale, 1), MAX_OVERLAY_FONT_SCALE);
  const centeredOffset = (scenes.indexOf(selectedScene) + 0.5) * tileWidth - width / 2;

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
              style={{ width: tileWidth }}
            >
              <View
                className={clsx(
                  'mr-0.5 rounded-thumbnail border-2 p-0.5',
                  isSelected ? 'border-accentLight' : 'border-transparent',
                )}
              >
                {hasThumbnails ? (
                  <MediaImage
                    mediaKey={scene.panoramaKey}
                    size="thumbnail"
                    kind="tour"
                    className="h-15.5 w-full rounded-tile"
                  />
                ) : (
                  <Skeleton className="h-15.5 w-full rounded-tile" />
                )}
              </View>
              <Text
                variant="caption"
                color={isSelected ? 'accentLight' : 'onSurface'}
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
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
