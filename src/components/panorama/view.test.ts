import { createInitialView, getDragRotation, rotateView, zoomView } from './view';

const VIEW = { yaw: 0, pitch: 0, fieldOfView: 90 };

it('starts level at the given yaw', () => {
  expect(createInitialView(72.5)).toEqual({ yaw: 72.5, pitch: 0, fieldOfView: 100 });
});

it.each([
  { yaw: 170, rotation: 20, expected: -170 },
  { yaw: -170, rotation: -20, expected: 170 },
  { yaw: 90, rotation: 90, expected: -180 },
  { yaw: 10, rotation: -1080, expected: 10 },
])('wraps yaw $yaw plus $rotation to $expected', ({ yaw, rotation, expected }) => {
  expect(rotateView({ ...VIEW, yaw }, { yaw: rotation, pitch: 0 }).yaw).toBe(expected);
});

it.each([
  { pitch: 80, rotation: 30, expected: 90 },
  { pitch: -80, rotation: -30, expected: -90 },
  { pitch: 90, rotation: -10, expected: 80 },
])('limits pitch $pitch plus $rotation to $expected', ({ pitch, rotation, expected }) => {
  expect(rotateView({ ...VIEW, pitch }, { yaw: 0, pitch: rotation }).pitch).toBe(expected);
});

it.each([
  { scale: 2, expected: 53.13 },
  { scale: 100, expected: 35 },
  { scale: 0.1, expected: 120 },
  { scale: 0, expected: 120 },
])('zooms 90° by $scale to $expected°', ({ scale, expected }) => {
  expect(zoomView(VIEW, scale).fieldOfView).toBeCloseTo(expected);
});

it.each([
  { name: 'right turns left', fieldOfView: 90, offset: { x: 40, y: 0 }, yaw: -5.73, pitch: 0 },
  { name: 'down looks up', fieldOfView: 90, offset: { x: 0, y: 40 }, yaw: 0, pitch: 5.73 },
  {
    name: 'while zoomed in turns less',
    fieldOfView: 53.13,
    offset: { x: 40, y: 0 },
    yaw: -2.865,
    pitch: 0,
  },
])('dragging $name', ({ fieldOfView, offset, yaw, pitch }) => {
  const rotation = getDragRotation({ ...VIEW, fieldOfView }, { width: 400, height: 800 }, offset);
  expect(rotation).toEqual({ yaw: expect.closeTo(yaw), pitch: expect.closeTo(pitch) });
});
