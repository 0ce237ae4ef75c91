import { lazy, Suspense, useState, type ComponentType, type ReactNode } from 'react';
import { Dimensions, View } from 'react-native';
import { GestureSurface } from './GestureSurface';
import { Hotspot, type PanoramaHotspot } from './Hotspot';
import { PanoramaPlaceholder } from './PanoramaPlaceholder';
import type { PanoramaCanvasProps } from './renderer/PanoramaCanvas';
import { RendererBoundary } from './RendererBoundary';
import type { Panorama } from './usePanorama';
import type { Viewport } from './view';

const PanoramaCanvas = lazy<ComponentType<PanoramaCanvasProps>>(
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Defers three until a panorama shows. Jest cannot run `import()`.
  async () => require('./renderer/PanoramaCanvas'),
);

interface PanoramaViewerProps {
  panorama: Panorama;
  label: string;
  hotspots: PanoramaHotspot[];
  /** Called when a drag begins. */
  onDragStart?: () => void;
}

/** Fills its parent. The parent replaces it while `panorama.status` is `failed`. */
export function PanoramaViewer({
  panorama,
  label,
  hotspots,
  onDragStart,
}: PanoramaViewerProps): ReactNode {
  const { canvasProps, status } = panorama;
  const { camera } = canvasProps;
  const [viewport, setViewport] = useState<Viewport>(Dimensions.get('window'));
  const [isCanvasOpaque, setIsCanvasOpaque] = useState(false);
  return (
    <View
      className="absolute inset-0 overflow-hidden"
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
    >
      {!isCanvasOpaque && <PanoramaPlaceholder />}
      <RendererBoundary onError={canvasProps.onRendererError}>
        <Suspense>
          <PanoramaCanvas
            {...canvasProps}
            onFadeEnd={image => {
              setIsCanvasOpaque(true);
              canvasProps.onFadeEnd(image);
            }}
          />
        </Suspense>
      </RendererBoundary>
      <GestureSurface
        camera={camera}
        viewport={viewport}
        label={label}
        isBusy={status === 'loading' || status === 'preview'}
        onDragStart={onDragStart}
      />
      {hotspots.map((hotspot, index) => (
        <Hotspot
          key={`${panorama.shownSceneId}/${index}`}
          hotspot={hotspot}
          camera={camera}
          viewport={viewport}
        />
      ))}
    </View>
  );
}
