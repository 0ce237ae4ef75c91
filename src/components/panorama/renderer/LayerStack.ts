import { Group, type Texture } from 'three';
import { motion } from '@/theme/tokens';
import type { PanoramaView, Viewport } from '../view';
import { PanoramaLayer } from './PanoramaLayer';

/** An idle period or a texture upload precedes a fade's first frames, and must not skip the fade. */
const MAX_FRAME_MS = 50;

/** Fades each new image in over the earlier ones, and disposes those once they are covered. */
export class LayerStack {
  readonly group = new Group();
  private layers: PanoramaLayer[] = [];
  private onFadeEnd: (() => void) | null = null;

  get isFading(): boolean {
    return this.onFadeEnd !== null;
  }

  /** `onFadeEnd` is not called when another image is pushed before the fade ends. */
  pushImage(sceneKey: string, texture: Texture, onFadeEnd: () => void): void {
    const layer = new PanoramaLayer(sceneKey, texture);
    layer.mesh.renderOrder = (this.layers.at(-1)?.mesh.renderOrder ?? 0) + 1;
    this.layers.push(layer);
    this.group.add(layer.mesh);
    this.onFadeEnd = onFadeEnd;
  }

  advanceFrame(view: PanoramaView, viewport: Viewport, elapsedMs: number): void {
    const topLayer = this.layers.at(-1);
    if (!topLayer) return;
    for (const layer of this.layers) {
      if (layer.sceneKey === topLayer.sceneKey) layer.setView(view, viewport);
    }

    const { onFadeEnd } = this;
    if (!onFadeEnd) return;
    topLayer.opacity = Math.min(
      1,
      topLayer.opacity + Math.min(elapsedMs, MAX_FRAME_MS) / motion.sceneFadeMs,
    );
    if (topLayer.opacity < 1) return;
    this.layers.splice(0, this.layers.length - 1).forEach(layer => layer.dispose());
    this.onFadeEnd = null;
    onFadeEnd();
  }

  clear(): void {
    this.layers.splice(0).forEach(layer => layer.dispose());
    this.onFadeEnd = null;
  }
}
