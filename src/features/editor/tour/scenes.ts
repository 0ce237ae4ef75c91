import { SceneInputSchema, TourCreateSchema } from '@/api/generated/schemas.gen';
import type { Scene } from '@/api/generated/types.gen';
import type { Direction } from '@/components/panorama/view';
import { EMPTY_TEXT } from '../form/translations';

export const MAX_SCENE_COUNT = TourCreateSchema.properties.scenes.maxItems;

const MAX_HOTSPOT_COUNT = SceneInputSchema.properties.hotspots.maxItems;

/** A tenth of a degree is about one pixel of a full-size panorama. */
export function roundAngle(degrees: number): number {
  return Number(degrees.toFixed(1));
}

export function createScene(id: string, panoramaKey: string): Scene {
  return { id, title: EMPTY_TEXT, panoramaKey, initialYaw: 0, hotspots: [] };
}

export function replaceScene(scenes: Scene[], newScene: Scene): Scene[] {
  return scenes.map(scene => (scene.id === newScene.id ? newScene : scene));
}

export function removeHotspot(scene: Scene, toSceneId: string): Scene {
  return { ...scene, hotspots: scene.hotspots.filter(hotspot => hotspot.toSceneId !== toSceneId) };
}

/** Removes the hotspots whose target is not among `scenes`. */
export function removeDanglingHotspots(scenes: Scene[]): Scene[] {
  const sceneIds = new Set(scenes.map(scene => scene.id));
  return scenes.map(scene => ({
    ...scene,
    hotspots: scene.hotspots.filter(({ toSceneId }) => sceneIds.has(toSceneId)),
  }));
}

/** Also removes the hotspots that lead to the scene. */
export function removeScene(scenes: Scene[], sceneId: string): Scene[] {
  return removeDanglingHotspots(scenes.filter(scene => scene.id !== sceneId));
}

/** Replaces the scene's hotspot to the same target. Returns null when the scene is full. */
export function placeHotspot(
  scene: Scene,
  toSceneId: string,
  { yaw, pitch }: Direction,
): Scene | null {
  const { hotspots } = removeHotspot(scene, toSceneId);
  if (hotspots.length >= MAX_HOTSPOT_COUNT) return null;
  return {
    ...scene,
    hotspots: [...hotspots, { toSceneId, yaw: roundAngle(yaw), pitch: roundAngle(pitch) }],
  };
}
