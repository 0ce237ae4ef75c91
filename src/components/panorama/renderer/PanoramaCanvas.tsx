import './emitWarningPolyfill';
import { Canvas, useFrame, useThree } from '@react-three/fiber';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { TextureLoader } from 'three';
import type { PanoramaCamera } from '../camera';
import { LayerStack } from './LayerStack';

/** The picture has no edges to smooth and no depth to test. */
const RENDERER_OPTIONS = { antialias: false, depth: false };

export interface PanoramaImage {
  /** Images with the same key show the same scene and turn together. */
  sceneKey: string;
  size: 'preview' | 'full';
  uri: string;
}

export interface PanoramaCanvasProps {
  camera: PanoramaCamera;
  /** While null or loading, the previous image stays. */
  image: PanoramaImage | null;
  isPaused: boolean;
  onFadeStart: () => void;
  onFadeEnd: (image: PanoramaImage) => void;
  onDecodeError: () => void;
  onRendererError: () => void;
}

/** Draws a frame only when the view or an image changes. Import it lazily: it evaluates three. */
export default function PanoramaCanvas(props: PanoramaCanvasProps): ReactNode {
  return (
    <Canvas frameloop={props.isPaused ? 'never' : 'demand'} gl={RENDERER_OPTIONS}>
      <Layers {...props} />
    </Canvas>
  );
}

function Layers({ camera, image, ...callbacks }: PanoramaCanvasProps): ReactNode {
  const renderer = useThree(state => state.gl);
  const scene = useThree(state => state.scene);
  const invalidate = useThree(state => state.invalidate);
  const [stack] = useState(() => new LayerStack());
  const onFadeStart = useEffectEvent(callbacks.onFadeStart);
  const onFadeEnd = useEffectEvent(callbacks.onFadeEnd);
  const onDecodeError = useEffectEvent(callbacks.onDecodeError);
  const onRendererError = useEffectEvent(callbacks.onRendererError);

  useEffect(() => {
    scene.add(stack.group);
    return () => stack.clear();
  }, [scene, stack]);

  useEffect(() => camera.subscribe(() => invalidate()), [camera, invalidate]);

  useEffect(() => {
    const listener = (): void => onRendererError();
    renderer.domElement.addEventListener('webglcontextlost', listener);
    return () => renderer.domElement.removeEventListener('webglcontextlost', listener);
  }, [renderer]);

  useEffect(() => {
    if (!image) return;
    let isCurrent = true;
    new TextureLoader().loadAsync(image.uri).then(
      texture => {
        if (!isCurrent) return;
        // expo-gl does not scale an oversized texture down, so such a phone keeps the preview.
        if (texture.image.width > renderer.capabilities.maxTextureSize) {
          onFadeEnd(image);
          return;
        }
        stack.pushImage(image.sceneKey, texture, () => onFadeEnd(image));
        onFadeStart();
        invalidate();
      },
      () => isCurrent && onDecodeError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [image, invalidate, renderer, stack]);

  useFrame(({ size }, elapsedSeconds) => {
    stack.advanceFrame(camera.getView(), size, elapsedSeconds * 1000);
    if (stack.isFading) invalidate();
  });

  return null;
}
