import { createPanoramaCamera } from './camera';

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation(callback => Number(setTimeout(callback, 20)));
  jest.spyOn(globalThis, 'cancelAnimationFrame').mockImplementation(id => clearTimeout(id));
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function startRotation() {
  const camera = createPanoramaCamera();
  camera.animateRotation({ yaw: 100, pitch: 0 });
  jest.advanceTimersByTime(300);
  return camera;
}

it('covers 63% of an animated rotation in 300 ms', () => {
  expect(startRotation().getView().yaw).toBeCloseTo(63.21);
});

it('stops requesting frames at the end of the rotation', () => {
  const camera = startRotation();
  jest.advanceTimersByTime(3000);
  expect(camera.getView().yaw).toBeCloseTo(100, 6);
  expect(jest.getTimerCount()).toBe(0);
});

it('adds a rotation to the one in progress', () => {
  const camera = startRotation();
  camera.animateRotation({ yaw: 30, pitch: 0 });
  jest.runAllTimers();
  expect(camera.getView().yaw).toBeCloseTo(130);
});

it('holds its view when the animation is stopped', () => {
  const camera = startRotation();
  camera.stopAnimation();
  jest.runAllTimers();
  expect(camera.getView().yaw).toBeCloseTo(63.21);
});

it('drops the inertia and the zoom on reset', () => {
  const camera = startRotation();
  camera.zoom(2);
  camera.resetView(-45);
  jest.runAllTimers();
  expect(camera.getView()).toEqual({ yaw: -45, pitch: 0, fieldOfView: 100 });
});
