import { createNamedScene } from '../../../../test/factories/editorRecords';
import { placeHotspot, removeScene } from './scenes';

const hall = createNamedScene('Hall', { hotspots: [{ toSceneId: 'Yard', yaw: 10, pitch: 0 }] });

it('moves the hotspot that already leads to the target', () => {
  expect(placeHotspot(hall, 'Yard', { yaw: -40.26, pitch: 5.01 })?.hotspots).toEqual([
    { toSceneId: 'Yard', yaw: -40.3, pitch: 5 },
  ]);
});

it('refuses a 21st hotspot', () => {
  const hotspots = Array.from({ length: 20 }, (_, index) => ({
    toSceneId: `${index}`,
    yaw: 0,
    pitch: 0,
  }));

  expect(placeHotspot({ ...hall, hotspots }, 'Yard', { yaw: 0, pitch: 0 })).toBeNull();
});

it('removes the hotspots that lead to a removed scene', () => {
  expect(removeScene([hall, createNamedScene('Yard')], 'Yard')).toMatchObject([
    { id: 'Hall', hotspots: [] },
  ]);
});
