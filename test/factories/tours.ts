import type { Scene, Tour } from '@/api/generated/types.gen';

export function createScene(id: string, title: string, overrides: Partial<Scene> = {}): Scene {
  return {
    id,
    title: { ru: title, ky: title, en: title },
    panoramaKey: id,
    initialYaw: 0,
    hotspots: [],
    ...overrides,
  };
}

/** The entrance has a hotspot straight ahead to the hall. No hotspot leads to the roof. */
export function createTour(overrides: Partial<Tour> = {}): Tour {
  return {
    id: 'tour-1',
    venueId: 'venue-1',
    venueName: { ru: 'Исторический музей', ky: 'Тарых музейи', en: 'History Museum' },
    scenes: [
      createScene('entrance', 'Entrance', { hotspots: [{ toSceneId: 'hall', yaw: 0, pitch: 0 }] }),
      createScene('hall', 'Main hall', {
        initialYaw: 90,
        hotspots: [{ toSceneId: 'entrance', yaw: -90, pitch: 0 }],
      }),
      createScene('roof', 'Roof'),
    ],
    ...overrides,
  };
}
