import { fitCamera } from './camera';

const west = { lat: 0, lon: 70 };
const east = { lat: 0, lon: 75.625 };

it('centers the camera between the outermost positions', () => {
  const { center } = fitCamera([west, { lat: 0, lon: 71 }, east], { width: 256, height: 600 });

  expect(center).toEqual({ lat: expect.closeTo(0), lon: expect.closeTo(72.8125) });
});

it('zooms until the positions span the width', () => {
  expect(fitCamera([west, east], { width: 256, height: 600 }).zoom).toBeCloseTo(6);
});

it('zooms by the height when it is the tighter dimension', () => {
  const positions = [west, { lat: 5.616, lon: 70 }];

  expect(fitCamera(positions, { width: 600, height: 128 }).zoom).toBeCloseTo(5);
});

it('stops at the maximum zoom for a single position', () => {
  expect(fitCamera([west], { width: 256, height: 600 }).zoom).toBe(19);
});
