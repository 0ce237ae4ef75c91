import type { Scene } from '@/api/generated/types.gen';
import type { Direction } from '@/components/panorama/view';

export interface SceneLink extends Direction {
  target: Scene;
}

/** Returns `scene`'s hotspots with the scenes that they lead to. */
export function listSceneLinks(scene: Scene, scenes: Scene[]): SceneLink[] {
  return scene.hotspots.flatMap(({ toSceneId, yaw, pitch }) => {
    const target = scenes.find(({ id }) => id === toSceneId);
    return target ? [{ yaw, pitch, target }] : [];
  });
}
