import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { Scene } from '@/api/generated/types.gen';
import { useOfflineStorage } from '@/offline/offlineStorage';
import { useMediaFile } from '@/offline/useMediaFile';
import { useIsInForeground } from '@/stores/foreground';
import type { PanoramaCamera } from './camera';
import type { PanoramaCanvasProps, PanoramaImage } from './renderer/PanoramaCanvas';

export type PanoramaScene = Pick<Scene, 'id' | 'panoramaKey' | 'initialYaw'>;

export interface Panorama {
  /** The scene on screen. It follows the requested scene once that scene's preview has loaded. */
  shownSceneId: string | null;
  /** `lowResolution` is a usable preview whose full image failed to download. */
  status: 'loading' | 'preview' | 'full' | 'lowResolution' | 'failed';
  retry: () => void;
  canvasProps: PanoramaCanvasProps;
}

/**
 * Loads `scene`'s preview, then its full image. The full image waits until the preview has covered
 * the previous scene, so one full texture exists at a time and its decode cannot stall the fade.
 */
export function usePanorama(camera: PanoramaCamera, scene: PanoramaScene): Panorama {
  const { media } = useOfflineStorage();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [shownScene, setShownScene] = useState<{ id: string; key: string } | null>(null);
  const [opaqueImage, setOpaqueImage] = useState<PanoramaImage | null>(null);
  const [hasRendererFailed, setHasRendererFailed] = useState(false);

  const key = scene.panoramaKey;
  const sceneKey = `${scene.id}/${key}`;
  if (opaqueImage && opaqueImage.sceneKey !== sceneKey) setOpaqueImage(null);

  const preview = useMediaFile(hasRendererFailed ? null : { key, size: 'preview', kind: 'tour' });
  const full = useMediaFile(
    opaqueImage?.sceneKey === sceneKey ? { key, size: 'full', kind: 'tour' } : null,
  );
  const size = full.data ? 'full' : 'preview';
  const uri = full.data ?? preview.data;
  const image = useMemo<PanoramaImage | null>(
    () => (uri ? { sceneKey, size, uri } : null),
    [sceneKey, size, uri],
  );

  const isPaused = !isFocused || !isInForeground;
  useEffect(() => camera.stopAnimation, [camera, isPaused]);

  function getStatus(): Panorama['status'] {
    if (hasRendererFailed || (preview.isError && !uri)) return 'failed';
    if (shownScene?.key !== sceneKey) return 'loading';
    if (opaqueImage?.size === 'full') return 'full';
    return full.isError ? 'lowResolution' : 'preview';
  }

  function reportRendererFailure(): void {
    setHasRendererFailed(true);
    setOpaqueImage(null);
  }

  return {
    shownSceneId: shownScene?.id ?? null,
    status: getStatus(),
    retry() {
      setHasRendererFailed(false);
      if (preview.isError) void preview.refetch();
      if (full.isError) void full.refetch();
    },
    canvasProps: {
      camera,
      image,
      isPaused,
      onFadeStart() {
        if (shownScene?.key === sceneKey) return;
        camera.resetView(scene.initialYaw);
        setShownScene({ id: scene.id, key: sceneKey });
      },
      onFadeEnd: setOpaqueImage,
      // A corrupt file that stayed in the cache would fail every retry.
      onDecodeError: () => void media.discard({ key, size }, uri).finally(reportRendererFailure),
      onRendererError: reportRendererFailure,
    },
  };
}
